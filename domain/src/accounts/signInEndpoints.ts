import { z } from "zod";
import { endpoint } from "../common/endpoint";
import { client, currentPassword, email, twoStepCode } from "./fields";
import { meSchema } from "./schemas";

export const tokensSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string().optional(),
});

export const signedInSchema = meSchema.extend(tokensSchema.shape);

export type Tokens = z.output<typeof tokensSchema>;
export type SignedIn = z.output<typeof signedInSchema>;

export const signIn = endpoint({
  method: "POST",
  path: "/auth/login",
  summary: "Sign in with e-mail and password",
  body: z.object({
    email,
    password: currentPassword,
    code: twoStepCode.optional().describe("After a 401 code_required: the two-step code"),
    client,
  }),
  reply: signedInSchema,
});

export const refreshTokens = endpoint({
  method: "POST",
  path: "/auth/refresh",
  summary: "Swap a refresh token for new tokens",
  body: z.object({ refreshToken: z.string().max(200).optional(), client }),
  reply: tokensSchema,
});

export const signOut = endpoint({
  method: "POST",
  path: "/auth/logout",
  summary: "End this sign-in",
});

export const sendHeartbeat = endpoint({
  method: "POST",
  path: "/auth/heartbeat",
  summary: "Report that the user is still at work",
});

export const getMe = endpoint({
  method: "GET",
  path: "/me",
  summary: "The signed-in user and their company",
  reply: meSchema,
});

/** Marks a call that the app made by itself, which must not keep a sign-in alive. */
export const BACKGROUND_HEADER = "x-background";
