import type { Tokens } from "@staydesk/domain/accounts/signInEndpoints";
import { REFRESH_GRACE } from "@staydesk/domain/accounts/signInLimits";
import { plusTime } from "@staydesk/domain/common/dates";
import { Refusal } from "@staydesk/domain/refusal";
import { sha256 } from "#infrastructure/secrets";
import { contextOf } from "../../context";
import type { Platform } from "../../platform";
import { recordActivity } from "../../records/activity";
import { liveSignIn } from "../authenticate";
import { endSignIn } from "../signIns";

/** Replaces a refresh token. An old one that comes back was copied, so its sign-in ends. */
export async function rotateTokens(
  { db: pool, clock, accessTokens }: Platform,
  presented: string,
  address: string
): Promise<Tokens> {
  const now = clock();
  const refreshToken = accessTokens.successorOf(presented);

  const signInId = await pool.transaction().execute(async (db) => {
    const old = await db
      .updateTable("refreshTokens")
      .set(({ fn, val }) => ({ replacedAt: fn.coalesce("replacedAt", val(now)) }))
      .where("hash", "=", sha256(presented))
      .returningAll()
      .executeTakeFirstOrThrow(() => new Refusal("access_restricted"));
    const { member } = await liveSignIn(db, old.signInId, now);
    const successor = await db
      .insertInto("refreshTokens")
      .values({ hash: sha256(refreshToken), signInId: old.signInId })
      .onConflict((conflict) => conflict.column("hash").doUpdateSet({ signInId: old.signInId }))
      .returning("replacedAt")
      .executeTakeFirstOrThrow();
    const isInGrace = now < plusTime(old.replacedAt ?? now, REFRESH_GRACE);
    if (isInGrace && !successor.replacedAt) return old.signInId;

    const context = contextOf(member, db, now);
    await endSignIn(context, old.signInId);
    await recordActivity(context, { action: "access.token_reused", address });
    return undefined;
  });

  if (!signInId) throw new Refusal("token_expired");
  return { accessToken: await accessTokens.issue(signInId, now), refreshToken };
}
