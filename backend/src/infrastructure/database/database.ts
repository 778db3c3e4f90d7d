import { join } from "node:path";
import { Kysely } from "kysely";
import type { Settings } from "../settings";
import { columnNames } from "./columnNames";
import { postgresDialect, sqliteDialect } from "./dialects";
import type { AccountCompanyTables, AccountPlatformTables } from "./tables/accounts";
import type { CatalogCompanyTables, CatalogPlatformTables } from "./tables/catalog";
import type { RecordTables } from "./tables/records";
import type { RequestTables } from "./tables/requests";
import type { ReservationTables } from "./tables/reservations";
import type { WorkflowTables } from "./tables/workflow";

export type PlatformTables = AccountPlatformTables & CatalogPlatformTables;

/** Each row belongs to one company. `Database` does not offer these tables; see `scope.ts`. */
export type CompanyTables = AccountCompanyTables &
  RecordTables &
  CatalogCompanyTables &
  ReservationTables &
  RequestTables &
  WorkflowTables;

export type Tables = PlatformTables & CompanyTables;

/** A connection pool, or a transaction on one. */
export type Database = Kysely<PlatformTables>;

export const sqlitePath = (dataDir: string) => join(dataDir, "staydesk.db");

export const openDatabase = (settings: Pick<Settings, "dataDir" | "databaseUrl">): Database =>
  new Kysely({
    dialect: settings.databaseUrl
      ? postgresDialect(settings.databaseUrl)
      : sqliteDialect(sqlitePath(settings.dataDir)),
    plugins: [columnNames],
  });
