import { roleDetails } from "@staydesk/domain/accounts/activities";
import type { CompanyStatus } from "@staydesk/domain/accounts/schemas";
import type { Invitation } from "@staydesk/domain/accounts/userEndpoints";
import type { ActivityAction } from "@staydesk/domain/activity";
import { acrossCompanies } from "#infrastructure/database/scope";
import { systemContext, type CompanyContext } from "../context";
import type { Platform } from "../platform";
import { recordActivity } from "../records/activity";
import { createCompany, type NewCompany } from "./companies";
import { changeIdentity, holderOf } from "./identities";
import { revealLink, type Link } from "./links";
import { inLockedCompany } from "./lockCompany";
import { findUserRow } from "./members";
import { resetLinkFor } from "./recovery";
import { keepAnAdmin } from "./team/changes";
import { invite } from "./team/invites";
import { deactivate } from "./team/users";
import { clearTwoStepOf } from "./twoStep";

// What the platform's operator does to a company. Each action enters that company's trail.

/** The operator is always shown a link, whether or not it is mailed as well. */
export interface ShownLink extends Link {
  url: string;
}

const show = async (
  platform: Platform,
  context: CompanyContext,
  link: Link
): Promise<ShownLink> => ({
  ...link,
  url: await revealLink(context, platform.settings, link),
});

export async function findCompany({ db }: Pick<Platform, "db">, id: string) {
  return db
    .selectFrom("companies")
    .selectAll()
    .where("id", "=", id)
    .executeTakeFirstOrThrow(() => new Error(`No company has the id ${id}`));
}

/** One transaction holds the company's lock, the change and its entry in the trail. */
export async function asOperator<Result>(
  platform: Platform,
  { companyId, userId, action }: { companyId: string; userId?: string; action: ActivityAction },
  change: (context: CompanyContext) => Promise<Result>
): Promise<Result> {
  await findCompany(platform, companyId);
  return inLockedCompany(platform, companyId, async (context) => {
    const result = await change(context);
    await recordActivity(context, { action, subjectId: userId });
    return result;
  });
}

async function inviteByLink(platform: Platform, context: CompanyContext, who: Invitation) {
  const link = await invite(context, who);
  const entry = { subjectId: link.userId, detail: roleDetails[who.role] };
  await recordActivity(context, { action: "user.invited", ...entry });
  return show(platform, context, link);
}

export const onboardCompany = (platform: Platform, profile: NewCompany, adminEmail: string) =>
  platform.db.transaction().execute(async (db) => {
    const { id } = await createCompany({ db, clock: platform.clock }, profile);
    const context = systemContext(id, db, platform.clock());
    await recordActivity(context, { action: "company.created" });
    return inviteByLink(platform, context, { email: adminEmail, role: "admin" });
  });

export async function inviteAsOperator(platform: Platform, companyId: string, who: Invitation) {
  await findCompany(platform, companyId);
  return inLockedCompany(platform, companyId, (context) => inviteByLink(platform, context, who));
}

export const listCompanies = ({ db }: Platform) =>
  acrossCompanies(db)
    .selectFrom("companies")
    .select(["id", "legalName", "country", "defaultCurrency", "status", "createdAt"])
    .select(({ selectFrom }) =>
      selectFrom("users")
        .select(({ fn }) => fn.countAll<number>().as("count"))
        .whereRef("users.companyId", "=", "companies.id")
        .where("users.status", "=", "active")
        .as("activeUsers")
    )
    .orderBy("id")
    .execute();

export function setCompanyStatus(platform: Platform, companyId: string, status: CompanyStatus) {
  const action = status === "active" ? "company.activated" : "company.suspended";
  return asOperator(platform, { companyId, action }, ({ db }) =>
    db.updateTable("companies").set({ status }).where("id", "=", companyId).execute()
  );
}

async function activeUserAt({ db }: Platform, email: string) {
  const holder = await holderOf(db, email);
  if (!holder?.companyId || !holder.userId || holder.status !== "active") {
    throw new Error(`No active user has the address ${email}`);
  }
  return { companyId: holder.companyId, userId: holder.userId, identityId: holder.id };
}

export async function resetAsOperator(platform: Platform, email: string) {
  const user = await activeUserAt(platform, email);
  return asOperator(platform, { ...user, action: "user.reset_issued" }, async (context) =>
    show(platform, context, await resetLinkFor(context, user.userId))
  );
}

export async function clearTwoStepAsOperator(platform: Platform, email: string) {
  const user = await activeUserAt(platform, email);
  await asOperator(platform, { ...user, action: "user.two_step_cleared" }, (context) =>
    clearTwoStepOf(context, user.userId)
  );
}

/** Frees an address to join another company. A suspended company may lose its last admin so. */
export async function releaseAddress(platform: Platform, email: string) {
  const user = await activeUserAt(platform, email);
  await asOperator(platform, { ...user, action: "user.address_released" }, async (context) => {
    const company = await findCompany(context, user.companyId);
    if (company.status === "active") {
      await keepAnAdmin(context, await findUserRow(context, user.userId));
    }
    await deactivate(context, user.userId);
    await changeIdentity(context.db, user.identityId, { email: null });
  });
}
