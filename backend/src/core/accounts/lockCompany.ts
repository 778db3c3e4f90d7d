import type { CompanyContext } from "../context";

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
