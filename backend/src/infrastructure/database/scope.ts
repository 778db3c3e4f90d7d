import type {
  DeleteQueryBuilder,
  DeleteResult,
  Insertable,
  InsertQueryBuilder,
  InsertResult,
  Kysely,
  SelectQueryBuilder,
  UpdateQueryBuilder,
  UpdateResult,
} from "kysely";
import type { CompanyTables, Database, Tables } from "./database";

type CompanyTable = keyof CompanyTables;
type ChangeableTable = Exclude<CompanyTable, "activity" | "statusEvents">;
export type NewRow<Table extends CompanyTable> = Omit<Insertable<Tables[Table]>, "companyId">;

/** For work that has no company yet, or has all of them: sign-in, timed jobs, the operator. */
export const acrossCompanies = (db: Database) => db as unknown as Kysely<Tables>;

/** One company's rows. Every query that starts here is filtered by, or stamped with, its id. */
export class CompanyScope {
  // Kysely cannot infer through a generic table name, so the types are restored on the way out.
  private readonly db: Kysely<Record<string, { companyId: string }>>;

  constructor(
    db: Database,
    readonly companyId: string
  ) {
    this.db = db as never;
  }

  select<Table extends CompanyTable>(table: Table): SelectQueryBuilder<Tables, Table, {}> {
    const name: string = table;
    return this.db.selectFrom(name).where(`${name}.companyId`, "=", this.companyId) as never;
  }

  insert<Table extends CompanyTable>(
    table: Table,
    ...rows: NewRow<Table>[]
  ): InsertQueryBuilder<Tables, Table, InsertResult> {
    const stamped = rows.map((row) => ({ ...row, companyId: this.companyId }));
    return this.db.insertInto<string>(table).values(stamped) as never;
  }

  update<Table extends ChangeableTable>(
    table: Table
  ): UpdateQueryBuilder<Tables, Table, Table, UpdateResult> {
    const name: string = table;
    return this.db.updateTable(name).where(`${name}.companyId`, "=", this.companyId) as never;
  }

  delete<Table extends ChangeableTable>(
    table: Table
  ): DeleteQueryBuilder<Tables, Table, DeleteResult> {
    const name: string = table;
    return this.db.deleteFrom(name).where(`${name}.companyId`, "=", this.companyId) as never;
  }
}
