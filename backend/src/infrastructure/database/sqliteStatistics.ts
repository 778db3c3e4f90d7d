import { sql, type Kysely } from "kysely";

// Left alone, SQLite's planner believes that a company has ten rows, and scans them all. ANALYZE
// would tie its plans to whatever data there was when it last ran. These fixed statistics describe
// a large company instead, so that every database, a test's empty one too, gets the same plans.

const TABLE_ROWS = 1_000_000;
const PARTIAL_INDEX_ROWS = TABLE_ROWS / 10;
const distinctValues = (column: string) => (column === "company_id" ? 10 : 100);

interface Index {
  table: string;
  name: string;
  columns: string;
  isUnique: number;
  isPartial: number;
}

/** The rows in the index, then those that share a value in its first column, its first two, … */
function statisticsOf({ columns, isUnique, isPartial }: Index) {
  const rows = [isPartial ? PARTIAL_INDEX_ROWS : TABLE_ROWS];
  for (const column of columns.split(",")) {
    rows.push(Math.ceil(rows.at(-1)! / distinctValues(column)));
  }
  return `${(isUnique ? rows.with(-1, 1) : rows).join(" ")} noskipscan`;
}

/** Follows every change to the schema. */
export async function fixStatistics(db: Kysely<unknown>) {
  const { rows: indexes } = await sql<Index>`
    select tables.name as "table", "unique" as is_unique, partial as is_partial,
      iif(origin = 'pk' and wr, tables.name, indexes.name) as name,
      (select group_concat(name order by seqno) from pragma_index_info(indexes.name)) as columns
    from pragma_table_list as tables, pragma_index_list(tables.name) as indexes`.execute(db);
  const rows = indexes.map((index) => sql`(${index.table}, ${index.name}, ${statisticsOf(index)})`);

  // This analyses nothing. It creates the table of statistics, and the second time reads it.
  const reload = sql`analyze sqlite_schema`;
  await reload.execute(db);
  await sql`delete from sqlite_stat1`.execute(db);
  await sql`insert into sqlite_stat1 values ${sql.join(rows)}`.execute(db);
  await reload.execute(db);
}
