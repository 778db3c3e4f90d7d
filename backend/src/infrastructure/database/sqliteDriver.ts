import { setTimeout as sleep } from "node:timers/promises";
import type Sqlite from "better-sqlite3";
import {
  CompiledQuery,
  SqliteDriver,
  type DatabaseConnection,
  type QueryResult,
  type SqliteStatement,
} from "kysely";
import { LRUCache } from "lru-cache";
import { columnNames } from "./columnNames";
import { rowMaker } from "./rowMaker";

export const LOCK_WAIT_MS = 3000;
/** A load leaves gaps of only a few milliseconds, which a writer that backed off would keep missing. */
const EAGER_WAIT_MS = 1000;

const isBusy = (error: unknown) =>
  String((error as { code?: string }).code).startsWith("SQLITE_BUSY");

/** Rows come as arrays, since the library takes twice as long to make objects of them as we do. */
function statementOf(file: Sqlite.Database, text: string): SqliteStatement {
  const statement = file.prepare<[readonly unknown[]], unknown[]>(text);
  if (!statement.reader) return statement;

  let [width, toRow] = [0, rowMaker([])];
  function all(parameters: readonly unknown[]) {
    const rows = statement.raw().all(parameters);
    // A migration by another process can add columns to `select *`.
    if (rows[0] && rows[0].length !== width) {
      width = rows[0].length;
      toRow = rowMaker(statement.columns().map(({ name }) => columnNames.inCode(name)));
    }
    return rows.map(toRow);
  }
  return {
    reader: true,
    all,
    run: (parameters) => statement.run(parameters),
    iterate: (parameters) => all(parameters).values(),
  };
}

/** Kysely's driver, made fit for a file that other processes write to as well. */
export class SharedFileDriver extends SqliteDriver {
  constructor(private readonly file: Sqlite.Database) {
    const statements = new LRUCache<string, SqliteStatement>({
      max: 500,
      memoMethod: (text) => statementOf(file, text),
    });
    super({ database: { prepare: (text) => statements.memo(text), close: () => file.close() } });
    // SQLite's own wait for a lock would stop the whole process, and every search with it.
    file.pragma("busy_timeout = 0");
  }

  override async acquireConnection(): Promise<DatabaseConnection> {
    const connection = await super.acquireConnection();
    return {
      executeQuery: (query) => this.onceUnlocked(connection, query),
      streamQuery: (query) => connection.streamQuery(query),
    };
  }

  /** A transaction that began as a reader would fail at once under a second writer. */
  override async beginTransaction(connection: DatabaseConnection) {
    await connection.executeQuery(CompiledQuery.raw("begin immediate"));
  }

  /** SQLite rolls back by itself on a full disk; a second rollback would hide that cause. */
  override async rollbackTransaction(connection: DatabaseConnection) {
    if (this.file.inTransaction) await super.rollbackTransaction(connection);
  }

  /** Between tries the connection goes to other queries, which can read while this one waits. */
  private async onceUnlocked<Row>(
    connection: DatabaseConnection,
    query: CompiledQuery
  ): Promise<QueryResult<Row>> {
    const start = performance.now();
    for (;;) {
      const mayWait = !this.file.inTransaction;
      try {
        return await connection.executeQuery<Row>(query);
      } catch (error) {
        const waited = performance.now() - start;
        if (!mayWait || !isBusy(error) || waited > LOCK_WAIT_MS) throw error;
        await super.releaseConnection();
        await sleep(waited < EAGER_WAIT_MS ? 1 : 25);
        await super.acquireConnection();
      }
    }
  }
}
