import type { Profile, Security } from "@staydesk/domain/accounts/companyEndpoints";
import type { Company } from "@staydesk/domain/accounts/schemas";
import { toBasisPoints } from "@staydesk/domain/common/markup";
import { Refusal } from "@staydesk/domain/refusal";
import type { CompanyRecord } from "#infrastructure/database/tables/accounts";
import { newId } from "#infrastructure/ids";
import type { Context } from "../context";
import type { Platform } from "../platform";
import { identityOf } from "./identities";
import { companyView } from "./views";

export type NewCompany = Pick<CompanyRecord, "legalName" | "country" | "defaultCurrency"> &
  Partial<Pick<CompanyRecord, "taxId" | "billingAddress" | "defaultMarkup">>;

export async function createCompany(
  { db, clock }: Pick<Platform, "db" | "clock">,
  profile: NewCompany
): Promise<Company> {
  const row = await db
    .insertInto("companies")
    .values({
      id: newId(),
      taxId: "",
      billingAddress: "",
      defaultMarkup: 0,
      ...profile,
      status: "active",
      version: 1,
      createdAt: clock(),
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  return companyView(row);
}

export async function changeProfile(
  { db, company }: Context,
  { version, defaultMarkup, ...profile }: Partial<Profile> & { version: number }
): Promise<Company> {
  const markup = defaultMarkup === undefined ? undefined : toBasisPoints(defaultMarkup);
  const row = await db
    .updateTable("companies")
    .set((it) => ({ ...profile, defaultMarkup: markup, version: it("version", "+", 1) }))
    .where("id", "=", company.id)
    .where("version", "=", version)
    .returningAll()
    .executeTakeFirstOrThrow(() => new Refusal("version_conflict"));
  return companyView(row);
}

export async function securityOf({ db, company }: Context): Promise<Security> {
  const rows = await db
    .selectFrom("companies")
    .leftJoin("providers", "providers.companyId", "companies.id")
    .leftJoin("providerDomains", "providerDomains.companyId", "companies.id")
    .select(["twoStepRequiredAt", "issuer", "domain"])
    .where("companies.id", "=", company.id)
    .orderBy("domain")
    .execute();
  const { twoStepRequiredAt, issuer } = rows[0] ?? {};
  const domains = rows.flatMap(({ domain }) => domain ?? []);
  return {
    requireTwoStep: Boolean(twoStepRequiredAt),
    provider: issuer ? { issuer, domains } : null,
  };
}

export async function requireTwoStep(context: Context, required: boolean) {
  const { db, company, user, now } = context;
  if (required && !(await identityOf(context, user.id)).totpSecret) {
    throw new Refusal("own_two_step_first");
  }
  await db
    .updateTable("companies")
    .set({ twoStepRequiredAt: required ? now : null })
    .where("id", "=", company.id)
    .execute();
}
