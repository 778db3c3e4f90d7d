import type { Me } from "@staydesk/domain/accounts/schemas";
import { notFound, Refusal } from "@staydesk/domain/refusal";
import type { Database } from "#infrastructure/database/database";
import { acrossCompanies } from "#infrastructure/database/scope";
import type { Caller, CompanyContext } from "../context";
import type { Platform } from "../platform";
import { companyView } from "./views";

export interface UserKey {
  companyId: string;
  userId: string;
}

/** An active user of an active company. */
export interface Member extends Caller {
  /** The company requires two-step sign-in, and this user has yet to set it up. */
  twoStepDue: boolean;
}

export const keyOf = (user: { id: string; companyId: string }): UserKey => ({
  companyId: user.companyId,
  userId: user.id,
});

/** Users with their company and identity, for the moments before the company is known. */
export const memberships = (db: Database) =>
  acrossCompanies(db)
    .selectFrom("users")
    .innerJoin("companies", "companies.id", "users.companyId")
    .leftJoin("identities", "identities.id", "users.identitySubject")
    .selectAll("companies")
    .select(["users.id as userId", "users.email", "fullName", "phone", "role", "totpSecret"])
    .select(["users.status as userStatus", "users.version as userVersion"])
    .select("users.createdAt as userCreatedAt");

type Membership = Awaited<ReturnType<ReturnType<typeof memberships>["execute"]>>[number];

/** The one rule for getting in and for staying in. */
export function admit(row: Membership): Member {
  if (row.userStatus !== "active" || row.status !== "active") {
    throw new Refusal("access_restricted");
  }
  const { userId, userStatus, userVersion, userCreatedAt, ...rest } = row;
  const { email, fullName, phone, role, totpSecret, ...company } = rest;
  return {
    company: companyView(company),
    twoStepDue: company.twoStepRequiredAt !== null && totpSecret === null,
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

export const membershipOf = (db: Database, { companyId, userId }: UserKey) =>
  memberships(db)
    .where("users.companyId", "=", companyId)
    .where("users.id", "=", userId)
    .executeTakeFirstOrThrow(() => new Refusal("access_restricted"));

export const admitUser = async (db: Database, key: UserKey) => admit(await membershipOf(db, key));

export const meOf = ({ settings }: Platform, { user, company, twoStepDue }: Member): Me => ({
  user,
  company,
  twoStepDue,
  sampleData: settings.sampleData,
});

export const findUserRow = ({ scope }: CompanyContext, id: string) =>
  scope.select("users").selectAll().where("id", "=", id).executeTakeFirstOrThrow(notFound);

/** Whom an admin may help back in. Not themselves, or their unattended screen would be a way in. */
export async function findOtherActiveUser(context: CompanyContext, id: string) {
  if (id === context.user?.id) throw new Refusal("own_account");
  const user = await findUserRow(context, id);
  if (user.status !== "active") throw new Refusal("invalid_state");
  return user;
}
