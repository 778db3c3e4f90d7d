import type { TwoStepSecret } from "@staydesk/domain/accounts/myAccountEndpoints";
import { invalidField, Refusal, refusals } from "@staydesk/domain/refusal";
import type { CompanyContext, Context } from "../context";
import type { Platform } from "../platform";
import type { SignedInCaller } from "./authenticate";
import { securityOf } from "./companies";
import { changeIdentity, identityOf } from "./identities";
import { findOtherActiveUser, keyOf } from "./members";
import { proveCode } from "./signIn/proofs";
import {
  dropRecoveryCodes,
  newTotpSecret,
  replaceRecoveryCodes,
  stepOf,
} from "./signIn/twoStepCodes";
import { endSignIns } from "./signIns";

const wrongCode = () => invalidField("code", refusals.invalid_code.message);

/** The secret waits until a first code shows that the authenticator app has it. */
export async function offerSecret(context: Context): Promise<TwoStepSecret> {
  const { id, totpSecret } = await identityOf(context, context.user.id);
  if (totpSecret) throw new Refusal("invalid_state");
  const offer = newTotpSecret(context.user.email);
  await changeIdentity(context.db, id, { totpPendingSecret: offer.secret });
  return offer;
}

export async function turnOnTwoStep(context: Context & SignedInCaller, code: string) {
  const { db, user, now, signInId } = context;
  const { id, totpPendingSecret } = await identityOf(context, user.id);
  if (!totpPendingSecret) throw new Refusal("invalid_state");
  const totpLastStep = stepOf(totpPendingSecret, code, now);
  if (totpLastStep === undefined) throw wrongCode();

  await db
    .updateTable("identities")
    .set({ totpSecret: totpPendingSecret, totpPendingSecret: null, totpLastStep })
    .where("id", "=", id)
    .where("totpPendingSecret", "=", totpPendingSecret)
    .returning("id")
    .executeTakeFirstOrThrow(() => new Refusal("invalid_state"));
  await endSignIns(context, user.id, { except: signInId });
  return replaceRecoveryCodes(db, id);
}

/** Changing the second step takes a code, so that an unattended screen is not enough. */
export async function confirmWithCode(
  platform: Platform,
  context: Context,
  { code, address }: { code: string; address: string }
) {
  const identity = await identityOf(context, context.user.id);
  if (!identity.totpSecret) throw new Refusal("invalid_state");
  const isRight = await proveCode(platform, identity, { ...keyOf(context.user), code, address });
  if (!isRight) throw wrongCode();
  return identity.id;
}

async function removeTwoStep({ db }: CompanyContext, identityId: string) {
  await changeIdentity(db, identityId, { totpSecret: null, totpPendingSecret: null });
  await dropRecoveryCodes(db, identityId);
}

export async function turnOffTwoStep(context: Context, identityId: string) {
  if ((await securityOf(context)).requireTwoStep) throw new Refusal("two_step_required");
  await removeTwoStep(context, identityId);
}

/** For someone who lost their phone, which may still be signed in. */
export async function clearTwoStepOf(context: CompanyContext, userId: string) {
  await findOtherActiveUser(context, userId);
  await removeTwoStep(context, (await identityOf(context, userId)).id);
  await endSignIns(context, userId);
}
