import type { SignedIn } from "@staydesk/domain/accounts/signInEndpoints";
import type { Database } from "#infrastructure/database/database";
import { newId } from "#infrastructure/ids";
import { randomToken, sha256 } from "#infrastructure/secrets";
import { contextOf } from "../../context";
import type { Platform } from "../../platform";
import { recordActivity } from "../../records/activity";
import { admitUser, meOf, type UserKey } from "../members";

/** Where a call came from. */
export interface Visitor {
  address: string;
  device: string | null;
}

/** The end of every way in. `db` is the transaction in which the user proved who they are. */
export async function startSignIn(
  platform: Platform,
  db: Database,
  { companyId, userId }: UserKey,
  { method, ...visitor }: Visitor & { method: "Password" | "Invite" | "Single sign-on" }
): Promise<SignedIn> {
  const now = platform.clock();
  const member = await admitUser(db, { companyId, userId });
  const id = newId();
  const refreshToken = randomToken();
  await db
    .insertInto("signIns")
    .values({ id, companyId, userId, ...visitor, startedAt: now, lastActiveAt: now })
    .execute();
  await db
    .insertInto("refreshTokens")
    .values({ hash: sha256(refreshToken), signInId: id })
    .execute();
  await recordActivity(contextOf(member, db, now), {
    action: "access.signed_in",
    detail: method,
    address: visitor.address,
  });
  const accessToken = await platform.accessTokens.issue(id, now);
  return { ...meOf(platform, member), accessToken, refreshToken };
}
