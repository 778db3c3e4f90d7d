import { sql, type CreateTableBuilder, type Kysely } from "kysely";
import { appendOnly, ddl, engineOf } from "./dialects";

/** A trailing `?` allows null. Instants and dates are ISO text, and flags are 0 or 1. */
type ColumnType = `${"text" | "integer" | "bigint"}${"" | "?"}` | "serial";

interface TableDefinition {
  columns: Record<string, ColumnType>;
  /** Default: `id`. */
  key?: string[];
  /** Column to the platform table whose `id` it holds, or to `table.column`. */
  references?: Record<string, string>;
  unique?: string[][];
  indexes?: string[][];
}

interface CompanyTableDefinition extends TableDefinition {
  /** Column to the company table whose `id` it holds. The key cannot point into another company. */
  links?: Record<string, string>;
}

type Builder = CreateTableBuilder<string, string>;

/** What a migration builds with. `db` is there for anything these methods do not cover. */
export class Schema {
  constructor(readonly db: Kysely<unknown>) {}

  async platformTable(
    name: string,
    definition: TableDefinition,
    extend = (table: Builder) => table
  ) {
    const { columns, key = ["id"], references = {}, unique = [], indexes = [] } = definition;
    const types = ddl[engineOf(this.db)];

    let table: Builder = this.db.schema.createTable(name);
    for (const [column, declared] of Object.entries(columns)) {
      const type = types[declared.replace("?", "") as keyof typeof types];
      table = table.addColumn(column, type, (it) => (declared.endsWith("?") ? it : it.notNull()));
    }
    for (const [column, target] of Object.entries(references)) {
      const [parent = target, id = "id"] = target.split(".");
      table = table.addForeignKeyConstraint(`${name}_${column}_fk`, [column], parent, [id]);
    }
    await extend(table.addPrimaryKeyConstraint(`${name}_pk`, key))
      .modifyEnd(Object.values(columns).includes("serial") ? types.serialTable : types.keyedTable)
      .execute();

    for (const indexed of unique) await this.index(name, indexed).unique().execute();
    for (const indexed of indexes) await this.index(name, indexed).execute();
  }

  /** Adds `company_id`, and puts it first in the key, in every link and in every index. */
  companyTable(name: string, definition: CompanyTableDefinition) {
    const { columns, key = ["id"], references, links = {}, unique, indexes } = definition;
    const scoped = (names: string[]) => ["company_id", ...names];
    return this.platformTable(
      name,
      {
        columns: { company_id: "text", ...columns },
        key: scoped(key),
        references: { company_id: "companies", ...references },
        unique: unique?.map(scoped),
        indexes: indexes?.map(scoped),
      },
      (table) =>
        Object.entries(links).reduce(
          (linked, [column, parent]) =>
            linked.addForeignKeyConstraint(
              `${name}_${column}_fk`,
              scoped([column]),
              parent,
              scoped(["id"])
            ),
          table
        )
    );
  }

  async makeAppendOnly(table: string) {
    for (const statement of appendOnly(engineOf(this.db), table)) {
      await sql.raw(statement).execute(this.db);
    }
  }

  index(table: string, columns: string[]) {
    const name = [table, "by", ...columns.filter((column) => column !== "company_id")].join("_");
    return this.db.schema.createIndex(name).on(table).columns(columns);
  }
}
