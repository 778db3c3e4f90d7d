import { existsSync, renameSync, rmSync, writeFileSync } from "node:fs";
import { copyFile, mkdir, open } from "node:fs/promises";
import { dirname } from "node:path";
import Sqlite from "better-sqlite3";
import { migrations, NewerDatabaseError } from "./migrate";

// For SQLite. PostgreSQL has pg_dump.

const PRIVATE = 0o600;

function using<Result>(file: Sqlite.Database, work: (file: Sqlite.Database) => Result) {
  try {
    return work(file);
  } finally {
    file.close();
  }
}

/** `target` appears whole and on disk, or not at all. */
async function writeWhole(target: string, write: (draft: string) => unknown) {
  const draft = `${target}.partial`;
  await mkdir(dirname(target), { recursive: true, mode: 0o700 });
  try {
    writeFileSync(draft, "", { mode: PRIVATE });
    await write(draft);
    const handle = await open(draft, "r+");
    await handle.chmod(PRIVATE);
    await handle.sync().finally(() => handle.close());
    renameSync(draft, target);
  } finally {
    for (const suffix of ["", "-wal", "-shm"]) rmSync(draft + suffix, { force: true });
  }
}

/** Copies one consistent snapshot, without holding up a server's writes. */
export const backUp = (database: string, target: string) =>
  writeWhole(target, (draft) =>
    using(new Sqlite(database, { fileMustExist: true }), (file) =>
      file.prepare("vacuum into ?").run(draft)
    )
  );

function appliedMigrations(path: string) {
  try {
    return using(new Sqlite(path), (file) =>
      file.pragma("integrity_check", { simple: true }) === "ok"
        ? file.prepare<[], string>("select name from kysely_migration").pluck().all()
        : []
    );
  } catch (error) {
    if (error instanceof Sqlite.SqliteError) return [];
    throw error;
  }
}

/** Leaving WAL mode needs the file to ourselves, and folds the log into it. */
function isInUse(database: string) {
  try {
    using(new Sqlite(database, { timeout: 0 }), (file) => file.pragma("journal_mode = delete"));
    return false;
  } catch (error) {
    // Any other failure is damage, which is the very reason to restore.
    return error instanceof Sqlite.SqliteError && error.code.startsWith("SQLITE_BUSY");
  }
}

/** Puts a checked copy of `backup` in place. A database that was there moves to `keepAs`. */
export const restore = (backup: string, database: string, keepAs: string) =>
  writeWhole(database, async (draft) => {
    await copyFile(backup, draft);
    const applied = appliedMigrations(draft);
    if (applied.length === 0) throw new Error(`${backup} is damaged, or is not a Staydesk backup.`);
    if (!applied.every((name) => name in migrations)) throw new NewerDatabaseError();
    if (existsSync(database) && isInUse(database)) {
      throw new Error("The database is in use. Stop the server, then restore.");
    }
    for (const suffix of ["", "-wal", "-shm"]) {
      if (existsSync(database + suffix)) renameSync(database + suffix, keepAs + suffix);
    }
  });
