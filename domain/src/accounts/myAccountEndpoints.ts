import { z } from "zod";
import { endpoint } from "../common/endpoint";
import { idParams } from "../common/fields";
import { currentPassword, fullName, newPassword, phone, twoStepCode } from "./fields";
import { meSchema } from "./schemas";

export const changeMyDetails = endpoint({
  method: "PATCH",
  path: "/me",
  summary: "Change your name or phone number",
  body: z.object({ fullName: fullName.optional(), phone: phone.nullish() }),
  reply: meSchema,
});

export const changePassword = endpoint({
  method: "POST",
  path: "/me/password",
  summary: "Change your password, ending your other sign-ins",
  body: z.object({ currentPassword, newPassword }),
});

const deviceSchema = z.object({
  id: z.string(),
  name: z.string().nullable().describe("Such as Firefox, Windows"),
  address: z.string().nullable(),
  startedAt: z.string(),
  lastActiveAt: z.string(),
  current: z.boolean(),
});

export type Device = z.output<typeof deviceSchema>;

export const getMySecurity = endpoint({
  method: "GET",
  path: "/me/security",
  summary: "How your account is protected, and where it is signed in",
  reply: z.object({
    hasPassword: z.boolean().describe("False if you joined through single sign-on"),
    twoStep: z.boolean(),
    twoStepRequired: z.boolean(),
    recoveryCodesLeft: z.number(),
    devices: z.array(deviceSchema),
  }),
});

export type MySecurity = z.output<typeof getMySecurity.reply>;

export const signOutDevice = endpoint({
  method: "DELETE",
  path: "/me/devices/:id",
  summary: "End one of your sign-ins",
  params: idParams,
});

const recoveryCodesSchema = z.object({ recoveryCodes: z.array(z.string()) });

export const startTwoStep = endpoint({
  method: "POST",
  path: "/me/two-step/start",
  summary: "Get a new secret for an authenticator app",
  body: z.object({ currentPassword: currentPassword.optional().describe("If you have one") }),
  reply: z.object({ secret: z.string(), uri: z.string() }),
});

export const confirmTwoStep = endpoint({
  method: "POST",
  path: "/me/two-step/confirm",
  summary: "Turn on two-step sign-in with the app's first code, ending your other sign-ins",
  body: z.object({ code: twoStepCode }),
  reply: recoveryCodesSchema,
});

export const renewRecoveryCodes = endpoint({
  method: "POST",
  path: "/me/two-step/recovery-codes",
  summary: "Replace your recovery codes",
  body: z.object({ code: twoStepCode }),
  reply: recoveryCodesSchema,
});

export const stopTwoStep = endpoint({
  method: "POST",
  path: "/me/two-step/stop",
  summary: "Turn off two-step sign-in",
  body: z.object({ code: twoStepCode }),
});

export type MyDetails = z.output<typeof changeMyDetails.body>;
export type TwoStepSecret = z.output<typeof startTwoStep.reply>;
