import { sql } from "kysely";
import { expect, onTestFinished, test } from "vitest";
import { openDatabase } from "#infrastructure/database/database";
import { migrate, migrations } from "#infrastructure/database/migrate";
import { readSettings } from "#infrastructure/settings";
import { staydesk } from "../support/command";
import { emptyDatabase } from "../support/database";

async function openEmpty() {
  const environment = await emptyDatabase();
  const db = openDatabase(readSettings(environment));
  onTestFinished(() => db.destroy());
  return { db, environment };
}

const tablesOf = async (db) =>
  (await db.withoutPlugins().introspection.getTables()).sort((a, b) =>
    a.name.localeCompare(b.name)
  );

/** Gives each empty table a row. All ids are alike, so a row fits once its parents are filled. */
async function fillEveryTable(pluggedDb) {
  const db = pluggedDb.withoutPlugins();
  let waiting = await tablesOf(db);
  while (waiting.length > 0) {
    const refused = [];
    for (const table of waiting) {
      if (await db.selectFrom(table.name).selectAll().executeTakeFirst()) continue;
      const needed = table.columns.filter((column) => !column.isNullable);
      const row = needed.map(({ name, dataType }) => [name, /int/i.test(dataType) ? 1 : "1"]);
      const insert = db.insertInto(table.name).values(Object.fromEntries(row));
      await insert.execute().catch((error) => refused.push({ ...table, error }));
    }
    if (refused.length === waiting.length) throw refused[0].error;
    waiting = refused;
  }
}

test("upgrading filled tables, step by step, keeps their rows and ends in a fresh schema", async () => {
  const [{ db }, fresh] = [await openEmpty(), await openEmpty()];
  await migrate(fresh.db);
  const steps = Object.entries(migrations);

  for (let count = 1; count <= steps.length; count++) {
    const filled = await tablesOf(db);
    await migrate(db, Object.fromEntries(steps.slice(0, count)));
    for (const { name } of filled) {
      expect(await db.selectFrom(name).selectAll().execute(), name).toHaveLength(1);
    }
    await fillEveryTable(db);
  }

  expect(await tablesOf(db)).toEqual(await tablesOf(fresh.db));
});

test("a database from a newer release is refused", async () => {
  const { db, environment } = await openEmpty();
  await migrate(db);
  await sql`insert into kysely_migration values ('9999_next', '2099-01-01T00:00:00Z')`.execute(db);

  const { code, stderr } = await staydesk({ environment }, "company", "list");
  expect([code, stderr]).toEqual([1, expect.stringContaining("newer release")]);
});
