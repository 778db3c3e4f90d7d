import { foldedWords } from "@staydesk/domain/common/text";
import { sql, type Expression, type SqlBool } from "kysely";
import { isAnyOf } from "#infrastructure/database/dialects";
import type { CompanyScope } from "#infrastructure/database/scope";
import type { RecordKind } from "#infrastructure/database/tables/records";
import type { CompanyContext } from "../context";

/** Longer words are indexed by their start, and told apart by the record's own text. */
const INDEXED_LENGTH = 24;

/** Past this many matches, walking the list in order fills a page sooner than fetching them all. */
const FEW_MATCHES = 2000;

const SAMPLE = { size: 500, hits: 5 };

const LAST_CHARACTER = "\u{10ffff}";

const indexed = (word: string) => [...word].slice(0, INDEXED_LENGTH).join("");
const indexedWords = (searchText: string) => new Set(searchText.match(/\S+/g)?.map(indexed));

/** What a record keeps in its `searchText` column. */
export const searchTextOf = (...texts: string[]): string =>
  [...new Set(foldedWords(texts.join(" ")))].join(" ");

/** Brings the word index in line with a record's `searchText`. */
export async function indexWords(
  scope: CompanyScope,
  { kind, recordId }: { kind: string; recordId: string },
  searchText: string,
  previousText = ""
) {
  const [words, previous] = [indexedWords(searchText), indexedWords(previousText)];
  const gone = [...previous].filter((word) => !words.has(word));
  const added = [...words].filter((word) => !previous.has(word));
  if (gone.length > 0) {
    await scope
      .delete("searchWords")
      .where((row) => row.and({ kind, recordId }))
      .where("word", "in", gone)
      .execute();
  }
  if (added.length > 0) {
    await scope.insert("searchWords", ...added.map((word) => ({ kind, word, recordId }))).execute();
  }
}

const recordsWithPrefix = (scope: CompanyScope, kind: string, word: string) =>
  scope
    .select("searchWords")
    .select("recordId")
    .where("kind", "=", kind)
    .where("word", ">=", indexed(word))
    .where("word", "<", indexed(word) + LAST_CHARACTER);

/**
 * A folded word holds only letters and digits, so it cannot act as a wildcard. PostgreSQL expects a
 * bare LIKE to match almost nothing, and would sort the whole table instead of walking an index.
 */
export const hasWordBeginning = (column: string, word: string) =>
  sql<SqlBool>`coalesce((' ' || ${sql.ref(column)}) like ${`% ${word}%`}, false)`;

type SearchedTable = `${RecordKind}s`;

/** Whether the newest records match so often that walking the list would soon fill a page. */
async function isFrequent(
  { db, scope }: CompanyContext,
  table: SearchedTable,
  match: Expression<SqlBool>
) {
  const newest = scope.select(table).select("searchText").orderBy("id", "desc").limit(SAMPLE.size);
  const { rows } = await sql`select 1 from ${newest} as ${sql.table(table)}
    where ${match} limit ${SAMPLE.hits}`.execute(db);
  return rows.length === SAMPLE.hits;
}

/** A condition on records of a kind: each typed word begins a word of their `searchText`. */
export async function matchingWords(
  context: CompanyContext,
  kind: RecordKind,
  typed: string
): Promise<Expression<SqlBool>> {
  const table: SearchedTable = `${kind}s`;
  const words = [...new Set(foldedWords(typed))].sort((a, b) => b.length - a.length);
  if (words.length === 0) return sql`true`;
  const conditions = words.map((word) => hasWordBeginning(`${table}.searchText`, word));
  const match = sql<SqlBool>`(${sql.join(conditions, sql` and `)})`;

  const lists = words.map((word) => recordsWithPrefix(context.scope, kind, word));
  for (const list of lists) {
    const isCommon = await list.limit(1).offset(FEW_MATCHES).executeTakeFirst();
    if (!isCommon) return sql`(${sql.ref(`${table}.id`)} in ${list} and ${match})`;
  }
  if (words.length === 1 || (await isFrequent(context, table, match))) return match;

  // Common words can seldom meet, as a common first name and a common surname do.
  const inAll = await lists.reduce((both, list) => both.intersect(list)).execute();
  const ids = inAll.map(({ recordId }) => recordId);
  return sql`(${isAnyOf(context.db, `${table}.id`, ids)} and ${match})`;
}
