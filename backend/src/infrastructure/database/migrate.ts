import { Migrator, type Migration } from "kysely";
import type { Database } from "./database";
import { engineOf } from "./dialects";
import { createAccounts } from "./migrations/0001_accounts";
import { createRecords } from "./migrations/0002_records";
import { createCatalog } from "./migrations/0003_catalog";
import { createReservations } from "./migrations/0004_reservations";
import { createRequests } from "./migrations/0005_requests";
import { createWorkflow } from "./migrations/0006_workflow";
import { Schema } from "./schema";
import { fixStatistics } from "./sqliteStatistics";

const step = (up: (schema: Schema) => Promise<void>): Migration => ({
  async up(db) {
    await up(new Schema(db));
    if (engineOf(db) === "sqlite") await fixStatistics(db);
  },
});

/** A released migration never changes. Add the next one at the end. */
export const migrations: Record<string, Migration> = {
  "0001_accounts": step(createAccounts),
  "0002_records": step(createRecords),
  "0003_catalog": step(createCatalog),
  "0004_reservations": step(createReservations),
  "0005_requests": step(createRequests),
  "0006_workflow": step(createWorkflow),
};

export class NewerDatabaseError extends Error {
  constructor() {
    super("This database was written by a newer release of Staydesk. Upgrade Staydesk to open it.");
  }
}

export async function migrate(db: Database, known = migrations) {
  const migrator = new Migrator({ db, provider: { getMigrations: async () => known } });
  const { error } = await migrator.migrateToLatest();
  if (!error) return;
  const hasUnknownStep = String(error).includes("previously executed migration");
  throw hasUnknownStep ? new NewerDatabaseError() : error;
}
