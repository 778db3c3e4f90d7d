import { SIGN_ON_CODE_LIFETIME } from "@staydesk/domain/accounts/signInLimits";
import type { SignedIn } from "@staydesk/domain/accounts/signInEndpoints";
import type { SignOnRequest } from "@staydesk/domain/accounts/signOnEndpoints";
import { MINUTE, plusTime } from "@staydesk/domain/common/dates";
import { Refusal } from "@staydesk/domain/refusal";
import type { Database } from "#infrastructure/database/database";
import { sha256 } from "#infrastructure/secrets";
import { systemContext } from "../../context";
import type { Platform } from "../../platform";
import { identityOf, lockUnchanged } from "../identities";
import type { UserKey } from "../members";
import { issueToken, readToken, spendToken } from "../oneTimeTokens";
import { proveCode, provePassword } from "../signIn/proofs";
import { startSignIn, type Visitor } from "../signIn/start";
import { throttled } from "../throttle";

/** How long the page waits for a provider's answer or for a two-step code. */
export const STEP_LIFETIME = 10 * MINUTE;

/** Where the page goes next: to another address, or on to ask for the two-step code. */
export type NextStep = { redirectTo: string } | { secondStep: string };

export const signOnExpired = () => new Refusal("sign_on_expired");

async function returnToApp(
  { clock }: Platform,
  db: Database,
  user: UserKey,
  { redirectUri, state, codeChallenge }: SignOnRequest
): Promise<NextStep> {
  const expiresAt = plusTime(clock(), SIGN_ON_CODE_LIFETIME);
  const code = await issueToken(db, "signOnCode", { ...user, codeChallenge }, expiresAt);
  return { redirectTo: `${redirectUri}?${new URLSearchParams({ code, state })}` };
}

/** What follows a right password, or a provider's word, for a user who may enter. */
export async function afterFirstStep(
  platform: Platform,
  db: Database,
  user: UserKey,
  request: SignOnRequest
): Promise<NextStep> {
  const now = platform.clock();
  const { totpSecret } = await identityOf(systemContext(user.companyId, db, now), user.userId);
  if (!totpSecret) return returnToApp(platform, db, user, request);
  const expiresAt = plusTime(now, STEP_LIFETIME);
  return { secondStep: await issueToken(db, "secondStep", { ...user, request }, expiresAt) };
}

export async function submitPassword(
  platform: Platform,
  request: SignOnRequest,
  attempt: { email: string; password: string; address: string }
): Promise<NextStep> {
  const { identity, ...user } = await provePassword(platform, attempt);
  return platform.db.transaction().execute(async (db) => {
    await lockUnchanged(db, identity);
    return afterFirstStep(platform, db, user, request);
  });
}

export async function submitCode(
  platform: Platform,
  { token, code, address }: { token: string; code: string; address: string }
): Promise<NextStep> {
  const now = platform.clock();
  const step = await readToken({ db: platform.db, now }, "secondStep", token);
  if (!step) throw signOnExpired();
  const { request, ...user } = step;
  const identity = await identityOf(systemContext(user.companyId, platform.db, now), user.userId);
  if (!(await proveCode(platform, identity, { ...user, code, address }))) {
    throw new Refusal("invalid_code");
  }
  return platform.db.transaction().execute(async (db) => {
    if (!(await spendToken({ db, now }, "secondStep", token))) throw signOnExpired();
    return returnToApp(platform, db, user, request);
  });
}

/** A wrong verifier spends the code too. */
export async function exchangeCode(
  platform: Platform,
  { code, codeVerifier }: { code: string; codeVerifier: string },
  visitor: Visitor
): Promise<SignedIn> {
  const signedIn = await throttled(platform, { secret: "link", address: visitor.address }, () =>
    platform.db.transaction().execute(async (db) => {
      const grant = await spendToken({ db, now: platform.clock() }, "signOnCode", code);
      if (grant?.codeChallenge !== sha256(codeVerifier)) return undefined;
      return startSignIn(platform, db, grant, { ...visitor, method: "Single sign-on" });
    })
  );
  if (!signedIn) throw signOnExpired();
  return signedIn;
}
