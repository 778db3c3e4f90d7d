import { plusTime, SECOND, type Instant } from "@staydesk/domain/common/dates";
import { Refusal } from "@staydesk/domain/refusal";
import type { Database } from "#infrastructure/database/database";
import { prepared } from "#infrastructure/database/prepared";
import type { Platform } from "../platform";
import { admit, memberships, type Member } from "./members";
import { isLive } from "./signIns";

/** Activity is written at most this often, so that a read rarely costs a commit. */
const ACTIVITY_STEP = 15 * SECOND;

export interface SignedInCaller extends Member {
  signInId: string;
}

const signInById = prepared((db, signInId: string) =>
  memberships(db)
    .innerJoin("signIns", (join) =>
      join
        .onRef("signIns.companyId", "=", "users.companyId")
        .onRef("signIns.userId", "=", "users.id")
    )
    .select(["startedAt", "lastActiveAt", "endedAt"])
    .where("signIns.id", "=", signInId)
);

/** A user who may no longer enter is told so (403), even if the sign-in has also ended (401). */
export async function liveSignIn(db: Database, signInId: string, now: Instant) {
  const [row] = await signInById(db, signInId);
  if (!row) throw new Refusal("token_expired");
  const { startedAt, lastActiveAt, endedAt, ...membership } = row;
  const member = admit(membership);
  if (!isLive(row, now)) throw new Refusal("token_expired");
  return { member, lastActiveAt };
}

/** The access check of every signed-in call. */
export async function authenticate(
  { db, clock, accessTokens }: Platform,
  accessToken: string,
  { isActivity }: { isActivity: boolean }
): Promise<SignedInCaller> {
  const now = clock();
  const signInId = await accessTokens.signInIdOf(accessToken, now);
  const { member, lastActiveAt } = await liveSignIn(db, signInId, now);
  if (isActivity && now >= plusTime(lastActiveAt, ACTIVITY_STEP)) {
    await db.updateTable("signIns").set({ lastActiveAt: now }).where("id", "=", signInId).execute();
  }
  return { ...member, signInId };
}
