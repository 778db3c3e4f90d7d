import { existsSync, statSync } from "node:fs";
import { resolve } from "node:path";
import type { Command } from "commander";
import { backUp, restore } from "#infrastructure/database/backups";
import { sqlitePath } from "#infrastructure/database/database";
import { readSettings } from "#infrastructure/settings";
import { print, type Shell } from "./shell";

const ON_POSTGRES = `PostgreSQL has its own tools for this:
  pg_dump --format=custom --file=staydesk.dump "$DATABASE_URL"
  pg_restore --no-owner --single-transaction --dbname="$DATABASE_URL" staydesk.dump`;

function databaseFile({ env }: Shell) {
  const { databaseUrl, dataDir } = readSettings(env);
  if (databaseUrl) throw new Error(ON_POSTGRES);
  return resolve(sqlitePath(dataDir));
}

export function addBackupCommands(program: Command, shell: Shell) {
  program
    .command("backup")
    .description("copy the database to a file, also while a server runs")
    .argument("<file>", "where to write it")
    .option("--force", "replace that file if it exists")
    .addHelpText("after", "\nExample:\n  staydesk backup /backups/staydesk-$(date +%F).db")
    .action(async (file: string, { force }: { force?: boolean }) => {
      const database = databaseFile(shell);
      if (!existsSync(database))
        throw new Error(`There is no database at ${database}. Check DATA_DIR.`);
      if (resolve(file) === database) throw new Error("That is the database itself.");
      const existing = statSync(file, { throwIfNoEntry: false });
      if (existing?.isDirectory()) throw new Error(`${file} is a folder. Name a file in it.`);
      if (existing && !force) throw new Error(`${file} exists. Add --force to replace it.`);
      await backUp(database, resolve(file));
      print(
        shell,
        `Backed up to ${file}. It holds personal data and signing keys: keep it private.`
      );
    });

  program
    .command("restore")
    .description("put a backup in place, while no server runs")
    .argument("<file>", "a file that backup wrote")
    .option("--force", "replace the present database, which is kept beside the new one")
    .addHelpText("after", "\nExample:\n  DATA_DIR=/var/lib/staydesk staydesk restore monday.db")
    .action(async (file: string, { force }: { force?: boolean }) => {
      const database = databaseFile(shell);
      if (!existsSync(file)) throw new Error(`There is no file at ${file}`);
      const replaces = existsSync(database);
      if (replaces && !force) throw new Error(`${database} exists. Add --force to replace it.`);
      const keepAs = `${database}.replaced-${shell.clock().replace(/\D/g, "")}`;
      await restore(file, database, keepAs);
      print(shell, `Restored ${file} to ${database}.`);
      if (replaces) print(shell, `The database that it replaced is now ${keepAs}.`);
    });
}
