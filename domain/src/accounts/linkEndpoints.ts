import { z } from "zod";
import { endpoint } from "../common/endpoint";
import { client, email, fullName, newPassword, oneTimeToken, role } from "./fields";
import { signedInSchema } from "./signInEndpoints";

/** The screens that links open. The token follows in the fragment, which no server log sees. */
export const linkPaths = { invite: "/invite", reset: "/reset" } as const;
export type LinkKind = keyof typeof linkPaths;

export const previewInvite = endpoint({
  method: "POST",
  path: "/auth/invites/preview",
  summary: "Read what an invite offers, without using it",
  body: z.object({ token: oneTimeToken }),
  reply: z.object({
    email: z.string(),
    role,
    companyName: z.string(),
    singleSignOn: z.boolean().describe("The company has its own provider for this address"),
  }),
});

export const acceptInvite = endpoint({
  method: "POST",
  path: "/auth/invites/accept",
  summary: "Join a company with an invite, and sign in",
  body: z.object({ token: oneTimeToken, fullName, password: newPassword, client }),
  reply: signedInSchema,
});

export const forgotPassword = endpoint({
  method: "POST",
  path: "/auth/password/forgot",
  summary: "Ask for a reset link. The reply is the same for every address",
  body: z.object({ email }),
  reply: z.object({ byMail: z.boolean().describe("False if this server sends no mail") }),
});

export const previewReset = endpoint({
  method: "POST",
  path: "/auth/password/preview",
  summary: "Read whose password a reset link sets, without using it",
  body: z.object({ token: oneTimeToken }),
  reply: z.object({ email: z.string() }),
});

export const resetPassword = endpoint({
  method: "POST",
  path: "/auth/password/reset",
  summary: "Set a new password with a reset link, ending every sign-in",
  body: z.object({ token: oneTimeToken, password: newPassword }),
});
