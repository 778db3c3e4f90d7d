import { z } from "zod";
import { endpoint } from "../common/endpoint";
import { client, oneTimeToken } from "./fields";
import { signedInSchema } from "./signInEndpoints";

/** The server's own sign-in page, under `/api`. It takes `signOnRequestSchema` as its query. */
export const SIGN_ON_PAGE = "/auth/sso";

/** The only places that the page sends a code to. */
export const signOnReturns = { web: "/sso", phone: "staydesk://sso" } as const;

export const signOnRequestSchema = z.object({
  redirectUri: z.enum(signOnReturns),
  state: z.string().regex(/^[\w.~-]{16,128}$/),
  codeChallenge: z
    .string()
    .regex(/^[\w-]{43}$/)
    .describe("PKCE, by S256"),
});

export type SignOnRequest = z.output<typeof signOnRequestSchema>;

export const exchangeSignOnCode = endpoint({
  method: "POST",
  path: "/auth/sso/exchange",
  summary: "Swap the sign-in page's one-time code for tokens",
  body: z.object({
    code: oneTimeToken,
    codeVerifier: z.string().regex(/^[\w.~-]{43,128}$/, "Use 43 to 128 URL-safe characters"),
    client,
  }),
  reply: signedInSchema,
});
