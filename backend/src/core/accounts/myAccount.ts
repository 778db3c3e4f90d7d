import type { MyDetails, MySecurity } from "@staydesk/domain/accounts/myAccountEndpoints";
import { invalidField } from "@staydesk/domain/refusal";
import { verifyPassword } from "#infrastructure/passwords";
import type { Context } from "../context";
import type { Platform } from "../platform";
import type { SignedInCaller } from "./authenticate";
import { securityOf } from "./companies";
import { changeIdentity, hashChosenPassword, identityOf, lockUnchanged } from "./identities";
import { keyOf } from "./members";
import { failureRecorder } from "./signIn/proofs";
import { devicesOf, endSignIns } from "./signIns";
import { updateUser } from "./team/users";
import { throttled } from "./throttle";

export const changeDetails = (context: Context, { fullName, phone }: MyDetails) =>
  updateUser(context, context.user.id, { fullName, phone: phone === "" ? null : phone });

export async function mySecurity(context: Context & SignedInCaller): Promise<MySecurity> {
  const { id, passwordHash, totpSecret } = await identityOf(context, context.user.id);
  const { count } = await context.db
    .selectFrom("recoveryCodes")
    .select(({ fn }) => fn.countAll<number>().as("count"))
    .where("identityId", "=", id)
    .executeTakeFirstOrThrow();
  return {
    hasPassword: passwordHash !== null,
    twoStep: totpSecret !== null,
    twoStepRequired: (await securityOf(context)).requireTwoStep,
    recoveryCodesLeft: count,
    devices: await devicesOf(context, context.signInId),
  };
}

interface Confirmation {
  currentPassword?: string;
  address: string;
}

async function requirePassword(
  platform: Platform,
  { user }: Context,
  passwordHash: string | null,
  { currentPassword = "", address }: Confirmation
) {
  const isRight = await throttled(
    platform,
    { secret: "password", account: user.id, address },
    () => verifyPassword(passwordHash, currentPassword),
    failureRecorder(platform, { ...keyOf(user), address }, "Wrong current password")
  );
  if (!isRight) throw invalidField("currentPassword", "This is not your current password");
}

/** Someone who joined through their company's provider has no password to be asked for. */
export async function confirmWithPassword(
  platform: Platform,
  context: Context,
  confirmation: Confirmation
) {
  const { passwordHash } = await identityOf(context, context.user.id);
  if (passwordHash) await requirePassword(platform, context, passwordHash, confirmation);
}

/** The slow half of changing a password, done before the transaction opens. */
export async function prepareNewPassword(
  platform: Platform,
  context: Context,
  { newPassword, ...confirmation }: Confirmation & { newPassword: string }
) {
  const { user, company } = context;
  const identity = await identityOf(context, user.id);
  await requirePassword(platform, context, identity.passwordHash, confirmation);
  const ownWords = [user.email, user.fullName, company.legalName];
  return { identity, passwordHash: await hashChosenPassword("newPassword", newPassword, ownWords) };
}

export async function replacePassword(
  context: Context & SignedInCaller,
  { identity, passwordHash }: Awaited<ReturnType<typeof prepareNewPassword>>
) {
  await lockUnchanged(context.db, identity);
  await changeIdentity(context.db, identity.id, { passwordHash });
  await endSignIns(context, context.user.id, { except: context.signInId });
}
