import { z } from "zod";
import { endpoint } from "../common/endpoint";
import { requiredLine } from "../common/fields";
import { meSchema } from "./schemas";

export const email = requiredLine(254, "Enter your company e-mail")
  .toLowerCase()
  .pipe(z.email("Enter an e-mail address such as name@agency.com"));

/** Browsers get the refresh token as an HttpOnly cookie instead of in the reply. */
const client = z.enum(["web", "phone"]).optional();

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
  body: z.object({ email, password: z.string().min(1, "Enter your password").max(1000), client }),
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
