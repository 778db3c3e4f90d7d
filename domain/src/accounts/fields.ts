import { z } from "zod";
import { line, requiredLine } from "../common/fields";
import { roles } from "./schemas";

export const MIN_PASSWORD_LENGTH = 15;
const MAX_PASSWORD_LENGTH = 128;

export const email = requiredLine(254, "Enter a company e-mail")
  .toLowerCase()
  .pipe(z.email("Enter an e-mail address such as name@agency.com"));

export const currentPassword = z
  .string("Enter your password")
  .min(1, "Enter your password")
  .max(1000, "This password is too long");

const lengthOf = (text: string) => Array.from(text).length;

export const newPassword = z
  .string("Choose a password")
  .refine(
    (text) => lengthOf(text) >= MIN_PASSWORD_LENGTH,
    `Use at least ${MIN_PASSWORD_LENGTH} characters`
  )
  .refine(
    (text) => lengthOf(text) <= MAX_PASSWORD_LENGTH,
    `Use at most ${MAX_PASSWORD_LENGTH} characters`
  );

/** From an authenticator app, or a recovery code. */
export const twoStepCode = requiredLine(40, "Enter the code");

export const fullName = requiredLine(120, "Enter your name");

export const phone = line(30).regex(
  /^(\+?[\d ()./-]{4,})?$/,
  "Enter a phone number such as +33 1 23 45 67 89"
);

export const role = z.enum(roles, "Choose a role");

/** The secret part of a link, or a code that is swapped for tokens. */
export const oneTimeToken = z.string().min(1).max(200);

/** Browsers get the refresh token as an HttpOnly cookie instead of in the reply. */
export const client = z.enum(["web", "phone"]).optional();
