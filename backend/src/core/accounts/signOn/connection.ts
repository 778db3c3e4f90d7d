import type { Database } from "#infrastructure/database/database";
import { discoverIssuer, type ProviderClient } from "#infrastructure/openId";
import type { Platform } from "../../platform";
import { asOperator, findCompany } from "../operator";

async function removeProvider(db: Database, companyId: string) {
  await db.deleteFrom("providerDomains").where("companyId", "=", companyId).execute();
  return db.deleteFrom("providers").where("companyId", "=", companyId).returningAll().execute();
}

/** Replaces the company's provider, once that has answered. Only the operator names a URL to call. */
export async function connectProvider(
  platform: Platform,
  companyId: string,
  { domains, ...client }: ProviderClient & { domains: string[] }
) {
  await findCompany(platform, companyId);
  const issuer = await discoverIssuer(client).catch((cause: Error) => {
    throw new Error(`No OpenID Connect provider answers at ${client.issuer}: ${cause.message}`);
  });
  const entry = { companyId, action: "company.provider_connected" } as const;
  await asOperator(platform, entry, async ({ db }) => {
    await removeProvider(db, companyId);
    await db
      .insertInto("providers")
      .values({ ...client, issuer, companyId })
      .execute();
    for (const domain of new Set(domains)) {
      await db
        .insertInto("providerDomains")
        .values({ domain, companyId })
        .onConflict((conflict) => conflict.doNothing())
        .returning("domain")
        .executeTakeFirstOrThrow(() => new Error(`${domain} belongs to another company`));
    }
  });
}

export const disconnectProvider = (platform: Platform, companyId: string) =>
  asOperator(platform, { companyId, action: "company.provider_disconnected" }, async ({ db }) => {
    const removed = await removeProvider(db, companyId);
    if (removed.length === 0) throw new Error("This company has no provider");
  });
