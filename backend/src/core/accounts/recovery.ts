import { RESET_LIFETIME } from "@staydesk/domain/accounts/signInLimits";
import { plusTime } from "@staydesk/domain/common/dates";
import { Refusal } from "@staydesk/domain/refusal";
import { systemContext, type CompanyContext } from "../context";
import type { Platform } from "../platform";
import { recordActivity } from "../records/activity";
import { changeIdentity, hashChosenPassword, holderOf, identityOf } from "./identities";
import { deliverLink, linkExpired, openLink, type Delivery } from "./links";
import { lockCompany } from "./lockCompany";
import { admitUser, findUserRow } from "./members";
import { spendToken } from "./oneTimeTokens";
import { passwordAttempt } from "./signIn/proofs";
import { endSignIns } from "./signIns";
import { countAttempt, forgetFailures } from "./throttle";

/** The old password keeps working until the link is used. */
export async function issueReset(context: CompanyContext, delivery: Delivery, userId: string) {
  // Otherwise an admin's unattended screen could set a password without knowing the old one.
  if (userId === context.user?.id) throw new Refusal("own_account");
  await lockCompany(context);
  const { status, companyId } = await findUserRow(context, userId);
  if (status !== "active") throw new Refusal("invalid_state");
  const expiresAt = plusTime(context.now, RESET_LIFETIME);
  return deliverLink(context, delivery, { kind: "reset", companyId, userId, expiresAt });
}

/** Whoever asks learns nothing: every address costs one commit, and the mail leaves later. */
export async function requestReset(platform: Platform, email: string, address: string) {
  const { settings, clock } = platform;
  await platform.db.transaction().execute(async (db) => {
    await countAttempt(db, clock(), { secret: "reset mail", account: email, address });
    const { companyId, userId, status } = (await holderOf(db, email)) ?? {};
    if (!companyId || !userId || status !== "active") return;

    const context = systemContext(companyId, db, clock());
    if (settings.smtpUrl) await issueReset(context, settings, userId);
    await recordActivity(context, { action: "account.reset_requested", actorId: userId, address });
  });
}

/** Signs nobody in, so that a reset cannot skip the second step. */
export async function resetWithLink(
  platform: Platform,
  { token, password }: { token: string; password: string },
  address: string
) {
  const holder = await openLink(platform, "reset", token, address);
  const { user, company } = await admitUser(platform.db, holder);
  const ownWords = [user.email, user.fullName, company.legalName];
  const passwordHash = await hashChosenPassword("password", password, ownWords);

  await platform.db.transaction().execute(async (db) => {
    const context = systemContext(company.id, db, platform.clock());
    await lockCompany(context);
    if (!(await spendToken(context, "reset", token))) throw linkExpired();
    await changeIdentity(db, (await identityOf(context, user.id)).id, { passwordHash });
    await endSignIns(context, user.id);
    await recordActivity(context, { action: "account.password_reset", actorId: user.id, address });
  });
  const attempt = await passwordAttempt(platform.db, user.email, { ...holder, address });
  await forgetFailures(platform.db, attempt);
}
