import { RESET_LIFETIME } from "@staydesk/domain/accounts/signInLimits";
import { plusTime } from "@staydesk/domain/common/dates";
import { systemContext, type CompanyContext } from "../context";
import type { Platform } from "../platform";
import { recordActivity } from "../records/activity";
import { changeIdentity, hashChosenPassword, holderOf, identityOf } from "./identities";
import { deliverLink, linkExpired, openLink, type Link } from "./links";
import { inLockedCompany, lockCompany } from "./lockCompany";
import { admitUser, findOtherActiveUser, keyOf } from "./members";
import { spendToken } from "./oneTimeTokens";
import { passwordAttempt } from "./signIn/proofs";
import { endSignIns } from "./signIns";
import { countAttempt, forgetFailures } from "./throttle";

/** The old password keeps working until the link is used. */
export async function resetLinkFor(context: CompanyContext, userId: string): Promise<Link> {
  await lockCompany(context);
  const { companyId } = await findOtherActiveUser(context, userId);
  return { kind: "reset", companyId, userId, expiresAt: plusTime(context.now, RESET_LIFETIME) };
}

/** Whoever asks learns nothing: every address costs one commit, and the mail leaves later. */
export async function requestReset(platform: Platform, email: string, address: string) {
  const { settings, clock } = platform;
  await platform.db.transaction().execute(async (db) => {
    await countAttempt(db, clock(), { secret: "reset mail", account: email, address });
    const { companyId, userId, status } = (await holderOf(db, email)) ?? {};
    if (!companyId || !userId || status !== "active") return;

    const context = systemContext(companyId, db, clock());
    if (settings.smtpUrl) await deliverLink(context, settings, await resetLinkFor(context, userId));
    await recordActivity(context, { action: "account.reset_requested", actorId: userId, address });
  });
}

export const openReset = async (platform: Platform, token: string, address: string) =>
  admitUser(platform.db, await openLink(platform, "reset", token, address));

/** Signs nobody in, so that a reset cannot skip the second step. */
export async function resetWithLink(
  platform: Platform,
  { token, password }: { token: string; password: string },
  address: string
) {
  const { user, company } = await openReset(platform, token, address);
  const ownWords = [user.email, user.fullName, company.legalName];
  const passwordHash = await hashChosenPassword("password", password, ownWords);

  await inLockedCompany(platform, company.id, async (context) => {
    if (!(await spendToken(context, "reset", token))) throw linkExpired();
    await changeIdentity(context.db, (await identityOf(context, user.id)).id, { passwordHash });
    await endSignIns(context, user.id);
    await recordActivity(context, { action: "account.password_reset", actorId: user.id, address });
  });
  const attempt = await passwordAttempt(platform.db, user.email, { ...keyOf(user), address });
  await forgetFailures(platform.db, attempt);
}
