import type { Device } from "@staydesk/domain/accounts/myAccountEndpoints";
import { IDLE_LIMIT, SIGN_IN_LIMIT } from "@staydesk/domain/accounts/signInLimits";
import { plusTime, type Instant } from "@staydesk/domain/common/dates";
import { notFound } from "@staydesk/domain/refusal";
import type { Tables } from "#infrastructure/database/database";
import type { CompanyContext, Context } from "../context";

type Times = Pick<Tables["signIns"], "startedAt" | "lastActiveAt" | "endedAt">;

export const isLive = ({ startedAt, lastActiveAt, endedAt }: Times, now: Instant) =>
  !endedAt && now < plusTime(lastActiveAt, IDLE_LIMIT) && now < plusTime(startedAt, SIGN_IN_LIMIT);

const ending = ({ db, scope, now }: CompanyContext, userId: string) =>
  db
    .updateTable("signIns")
    .set({ endedAt: now })
    .where("companyId", "=", scope.companyId)
    .where("userId", "=", userId)
    .where("endedAt", "is", null);

export async function endSignIn(context: Context, signInId: string) {
  await ending(context, context.user.id)
    .where("id", "=", signInId)
    .returning("id")
    .executeTakeFirstOrThrow(notFound);
}

/** Also voids every link and code that could start a new sign-in. */
export async function endSignIns(context: CompanyContext, userId: string, { except = "" } = {}) {
  await ending(context, userId).where("id", "!=", except).execute();
  await context.db.deleteFrom("outbox").where("userId", "=", userId).execute();
  await context.db.deleteFrom("oneTimeTokens").where("userId", "=", userId).execute();
}

export async function devicesOf({ db, user, now }: Context, currentId: string): Promise<Device[]> {
  const rows = await db
    .selectFrom("signIns")
    .select(["id", "device as name", "address", "startedAt", "lastActiveAt", "endedAt"])
    .where("userId", "=", user.id)
    .where("lastActiveAt", ">", plusTime(now, -IDLE_LIMIT))
    .orderBy("id", "desc")
    .execute();
  return rows
    .filter((row) => isLive(row, now))
    .map(({ endedAt, ...device }) => ({ ...device, current: device.id === currentId }));
}
