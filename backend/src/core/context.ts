import type { Company, User } from "@staydesk/domain/accounts/schemas";
import type { Instant } from "@staydesk/domain/common/dates";
import type { Database } from "#infrastructure/database/database";
import { CompanyScope } from "#infrastructure/database/scope";

/** Work inside one company, by a user or, when `user` is null, by the system or the operator. */
export interface CompanyContext {
  /** In a change, its transaction. */
  db: Database;
  scope: CompanyScope;
  now: Instant;
  user: User | null;
}

export interface Caller {
  user: User;
  company: Company;
}

/** What every use case of a signed-in user starts from. */
export type Context = CompanyContext & Caller;

export const contextOf = <Who extends Caller>(caller: Who, db: Database, now: Instant) => ({
  ...caller,
  db,
  now,
  scope: new CompanyScope(db, caller.company.id),
});

export const systemContext = (companyId: string, db: Database, now: Instant): CompanyContext => ({
  db,
  now,
  scope: new CompanyScope(db, companyId),
  user: null,
});
