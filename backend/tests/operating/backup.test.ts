import { readFileSync, statSync, writeFileSync } from "node:fs";
import { dirname, join } from "node:path";
import Sqlite from "better-sqlite3";
import { expect, test } from "vitest";
import { reserve, startAgency } from "../support/bookings";
import { staydesk } from "../support/command";
import { startServer } from "../support/server";

const ON_SQLITE = { DATABASE_URL: "" };

async function startBackedUp() {
  const agency = await startAgency({ env: ON_SQLITE, offer: { allotment: 100 } });
  const { DATA_DIR } = agency.server.environment;
  const file = join(DATA_DIR, "backups", "monday.db");
  const elsewhere = { environment: { DATA_DIR: join(DATA_DIR, "elsewhere") } };
  await staydesk(agency.server, "backup", file);
  return { ...agency, file, elsewhere };
}

test("a backup taken under load restores every reservation acknowledged before it", async () => {
  const { server, agent, offer, file, elsewhere } = await startBackedUp();
  const reserveTen = () => Promise.all(Array.from({ length: 10 }, () => reserve(agent, offer)));
  const acknowledged = await reserveTen();
  await Promise.all([reserveTen(), staydesk(server, "backup", file, "--force")]);

  expect(await staydesk(elsewhere, "restore", file)).toMatchObject({ code: 0 });

  const restored = await startServer({ env: { ...ON_SQLITE, ...elsewhere.environment } });
  const sameAgent = restored.withToken(await agent.token());
  const { body } = await sameAgent.get("/reservations");
  expect(body.items.map(({ id }) => id)).toEqual(
    expect.arrayContaining(acknowledged.map(({ id }) => id))
  );
  await reserve(sameAgent, offer);
  expect(statSync(file).mode & 0o077).toBe(0);
});

test("nothing is overwritten unasked, and nothing under a running server", async () => {
  const { server, file, elsewhere } = await startBackedUp();
  expect((await staydesk(server, "backup", file)).stderr).toContain("--force");
  expect((await staydesk(server, "restore", file, "--force")).stderr).toContain("Stop the server");

  await staydesk(elsewhere, "restore", file);
  expect((await staydesk(elsewhere, "restore", file)).stderr).toContain("--force");
  expect((await staydesk(elsewhere, "restore", file, "--force")).stdout).toContain(".replaced-");
});

test("a folder is not taken for a backup to replace", async () => {
  const { server, file } = await startBackedUp();
  expect((await staydesk(server, "backup", dirname(file))).stderr).toContain("is a folder");
});

test("a damaged backup, or one from a newer release, restores nothing", async () => {
  const { file, elsewhere } = await startBackedUp();
  new Sqlite(file).exec("insert into kysely_migration values ('9999_next', '2099')").close();
  expect((await staydesk(elsewhere, "restore", file)).stderr).toContain("newer release");

  writeFileSync(file, readFileSync(file).subarray(0, 20_000));
  expect((await staydesk(elsewhere, "restore", file)).stderr).toContain("damaged");
  expect((await staydesk(elsewhere, "backup", `${file}.2`)).stderr).toContain("no database");
});

test("on PostgreSQL, the commands point to its own tools", async () => {
  const environment = { DATABASE_URL: "postgres://localhost/unused" };
  const { code, stderr } = await staydesk({ environment }, "backup", "unused.db");
  expect([code, stderr]).toEqual([1, expect.stringContaining("pg_dump")]);
});
