import { IDLE_LIMIT, SIGN_IN_LIMIT } from "@staydesk/domain/accounts/signInLimits";
import { plusTime, SECOND } from "@staydesk/domain/common/dates";
import { Refusal } from "@staydesk/domain/refusal";
import { acrossCompanies } from "#infrastructure/database/scope";
import type { Caller } from "../context";
import type { Platform } from "../platform";
import { companyView } from "./views";

/** Activity is written at most this often, so that a read rarely costs a commit. */
const ACTIVITY_STEP = 15 * SECOND;

export interface SignedInCaller extends Caller {
  signInId: string;
}

/** The access check of every signed-in call. */
export async function authenticate(
  { db, clock, accessTokens }: Platform,
  accessToken: string,
  { isActivity }: { isActivity: boolean }
): Promise<SignedInCaller> {
  const now = clock();
  const signInId = await accessTokens.signInIdOf(accessToken, now);
  const row = await acrossCompanies(db)
    .selectFrom("signIns")
    .innerJoin("companies", "companies.id", "signIns.companyId")
    .innerJoin("users", (join) =>
      join.onRef("users.companyId", "=", "signIns.companyId").onRef("users.id", "=", "userId")
    )
    .selectAll("companies")
    .select([
      "startedAt",
      "lastActiveAt",
      "endedAt",
      "userId",
      "email",
      "fullName",
      "phone",
      "role",
    ])
    .select(["users.status as userStatus", "users.version as userVersion"])
    .select("users.createdAt as userCreatedAt")
    .where("signIns.id", "=", signInId)
    .executeTakeFirst();
  if (!row) throw new Refusal("token_expired");

  const { startedAt, lastActiveAt, endedAt, ...member } = row;
  const {
    userId,
    email,
    fullName,
    phone,
    role,
    userStatus,
    userVersion,
    userCreatedAt,
    ...company
  } = member;
  if (userStatus !== "active" || company.status !== "active")
    throw new Refusal("access_restricted");
  if (
    endedAt ||
    now >= plusTime(lastActiveAt, IDLE_LIMIT) ||
    now >= plusTime(startedAt, SIGN_IN_LIMIT)
  ) {
    throw new Refusal("token_expired");
  }
  if (isActivity && now >= plusTime(lastActiveAt, ACTIVITY_STEP)) {
    await db.updateTable("signIns").set({ lastActiveAt: now }).where("id", "=", signInId).execute();
  }

  return {
    signInId,
    company: companyView(company),
    user: {
      id: userId,
      companyId: company.id,
      email,
      fullName,
      phone,
      role,
      status: userStatus,
      version: userVersion,
      createdAt: userCreatedAt,
    },
  };
}
