import { systemContext, type CompanyContext } from "../context";
import type { Platform } from "../platform";

/**
 * Serialises changes that count a company's rows, such as its admins or its holds.
 * Locks are taken in one order: company, hotel, record.
 */
export const lockCompany = ({ db, scope }: CompanyContext) =>
  db
    .updateTable("companies")
    .set((row) => ({ version: row.ref("version") }))
    .where("id", "=", scope.companyId)
    .execute();

/** A transaction that holds the company's lock, for a change that no signed-in user makes. */
export const inLockedCompany = <Result>(
  { db, clock }: Platform,
  companyId: string,
  change: (context: CompanyContext) => Promise<Result>
) =>
  db.transaction().execute(async (transaction) => {
    const context = systemContext(companyId, transaction, clock());
    await lockCompany(context);
    return change(context);
  });
