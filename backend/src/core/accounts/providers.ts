import type { Database } from "#infrastructure/database/database";

/** The provider that signs in people at this address's domain, if the operator has connected one. */
export const providerFor = (db: Database, email: string) =>
  db
    .selectFrom("providerDomains")
    .innerJoin("providers", "providers.companyId", "providerDomains.companyId")
    .selectAll("providers")
    .where("domain", "=", email.slice(email.lastIndexOf("@") + 1))
    .executeTakeFirst();
