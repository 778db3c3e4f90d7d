import * as fields from "@staydesk/domain/accounts/fields";
import { SIGN_ON_PAGE, type SignOnRequest } from "@staydesk/domain/accounts/signOnEndpoints";
import { plusTime } from "@staydesk/domain/common/dates";
import { Refusal } from "@staydesk/domain/refusal";
import {
  accountFromCallback,
  authorizationUrl,
  type ProviderAccount,
} from "#infrastructure/openId";
import { randomToken } from "#infrastructure/secrets";
import type { Settings } from "#infrastructure/settings";
import type { CompanyContext } from "../../context";
import type { Platform } from "../../platform";
import { recordActivity } from "../../records/activity";
import { changeIdentity, identityOf } from "../identities";
import { inLockedCompany } from "../lockCompany";
import { admitUser } from "../members";
import { issueToken, spendToken } from "../oneTimeTokens";
import { providerFor } from "../providers";
import { join } from "../signIn/join";
import { afterFirstStep, signOnExpired, STEP_LIFETIME, type NextStep } from "./page";

export const callbackUrlOf = ({ publicUrl }: Settings) =>
  `${publicUrl}/api${SIGN_ON_PAGE}/callback`;

const providerFailure = (platform: Platform) => (err: unknown) => {
  platform.log.warn({ err }, "single sign-on provider failed");
  throw new Refusal("provider_failed");
};

/** Sends someone to their company's provider, if the domain of their address has one. */
export async function visitProvider(
  platform: Platform,
  request: SignOnRequest,
  email: string
): Promise<NextStep | undefined> {
  const { db, clock, settings } = platform;
  const provider = await providerFor(db, email);
  if (!provider) return undefined;
  const { companyId } = provider;
  const visit = { companyId, request, nonce: randomToken(), verifier: randomToken() };
  const state = await issueToken(db, "providerVisit", visit, plusTime(clock(), STEP_LIFETIME));
  const target = { callbackUrl: callbackUrlOf(settings), email };
  const url = authorizationUrl(provider, { ...visit, state }, target);
  return { redirectTo: await url.catch(providerFailure(platform)) };
}

/** A provider speaks only for its own company: an address in any other means nothing here. */
async function userFor(
  context: CompanyContext,
  account: ProviderAccount & { issuer: string; address: string }
): Promise<string | undefined> {
  const { scope, db, now } = context;
  const link = { providerIssuer: account.issuer, providerSubject: account.subject };
  const linked = await scope
    .select("users")
    .innerJoin("identities", "identities.id", "users.identitySubject")
    .select("users.id")
    .where((row) => row.and(link))
    .where("status", "!=", "invited")
    .executeTakeFirst();
  if (linked) return linked.id;

  const { data: email = "" } = fields.email.safeParse(account.email);
  const user = await scope
    .select("users")
    .selectAll()
    .where("email", "=", email)
    .executeTakeFirst();
  if (!user) return undefined;
  const { address } = account;
  if (user.status === "active") {
    const identity = await identityOf(context, user.id);
    // The provider has given this address to a different person since the link was made.
    if (identity.providerIssuer === account.issuer) return undefined;
    await changeIdentity(db, identity.id, link);
  } else if (user.inviteExpiresAt && now < user.inviteExpiresAt) {
    const { data: fullName = email } = fields.fullName.safeParse(account.name);
    await join(context, { userId: user.id, email, fullName, address }, link);
  } else {
    return undefined;
  }
  await recordActivity(context, { action: "account.provider_linked", actorId: user.id, address });
  return user.id;
}

export async function returnFromProvider(
  platform: Platform,
  query: URLSearchParams,
  address: string
): Promise<NextStep> {
  const state = query.get("state") ?? "";
  const visit = await spendToken({ ...platform, now: platform.clock() }, "providerVisit", state);
  if (!visit) throw signOnExpired();
  const { companyId, request } = visit;
  const provider = await platform.db
    .selectFrom("providers")
    .selectAll()
    .where("companyId", "=", companyId)
    .executeTakeFirstOrThrow(signOnExpired);
  const callback = new URL(`${callbackUrlOf(platform.settings)}?${query}`);
  const account = await accountFromCallback(provider, { ...visit, state }, callback).catch(
    providerFailure(platform)
  );

  return inLockedCompany(platform, companyId, async (context) => {
    const userId = await userFor(context, { ...account, issuer: provider.issuer, address });
    if (!userId) throw new Refusal("access_restricted");
    await admitUser(context.db, { companyId, userId });
    return afterFirstStep(platform, context.db, { companyId, userId }, request);
  });
}
