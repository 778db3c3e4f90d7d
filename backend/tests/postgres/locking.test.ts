import { sql } from "kysely";
import { expect, test } from "vitest";
import { lockHotel } from "#core/catalog/hotels";
import { FROM_SOURCE } from "../../bench/harness/serverProcess";
import { namesOf, startCatalog } from "../catalog/support";
import { PROCESS_TEST, raceForRooms, spawnTwoServers, startLiveAgency } from "../faults/support";

test("without the hotel's lock, the race for five rooms oversells", PROCESS_TEST, async () => {
  const agency = await startLiveAgency();
  const sabotage = new URL("withoutHotelLock.ts", import.meta.url).href;
  const command = FROM_SOURCE.toSpliced(-1, 0, "--import", sabotage);
  const servers = await spawnTwoServers(agency.server.environment, command);

  // Holding the stock makes six confirms see five rooms before any of them takes one.
  const { db } = agency.server;
  const holder = await db.startTransaction().execute();
  await holder.selectFrom("nightlyRates").select("night").forUpdate().execute();
  const race = raceForRooms(agency, servers);
  const waiting = sql`select pid from pg_stat_activity where datname = current_database()
    and wait_event_type = 'Lock' and query like 'update "nightly_rates"%'`;
  try {
    const count = async () => (await waiting.execute(db)).rows.length;
    await expect.poll(count, { timeout: 60_000 }).toBeGreaterThan(5);
  } finally {
    await holder.commit().execute();
  }

  expect((await race).confirmed).toBeGreaterThan(5);
});

test("search sees a change that commits after a later one", async () => {
  const { server, agent, sell } = await startCatalog();
  const [a, b] = [await sell({ name: "A" }), await sell({ name: "B" })];
  async function startRenaming({ id }, name) {
    const transaction = await server.db.startTransaction().execute();
    await lockHotel(transaction, id);
    await transaction.updateTable("hotels").set({ name }).where("id", "=", id).execute();
    return () => transaction.commit().execute();
  }
  const commitEarlier = await startRenaming(a, "A renamed");
  const commitLater = await startRenaming(b, "B renamed");

  expect(await namesOf(agent)).toEqual(["A", "B"]);
  await commitLater();
  expect(await namesOf(agent)).toEqual(["A", "B renamed"]);
  await commitEarlier();
  expect(await namesOf(agent)).toEqual(["A renamed", "B renamed"]);
});

test("search stays exact on hotels restored with another cluster's stamps", async () => {
  const { server, sell } = await startCatalog();
  await sell({ name: "A" });
  await server.db
    .updateTable("hotels")
    .set({ version: 2 ** 50 })
    .execute();
  const restarted = await startCatalog({ env: server.environment });

  expect(await namesOf(restarted.agent)).toEqual(["A"]);
  await sell({ name: "B" });
  expect(await namesOf(restarted.agent)).toEqual(["A", "B"]);
});

test("a connection's kept plans do not outlive a migration", async () => {
  const { server, agent } = await startCatalog();
  expect((await agent.get("/me")).status).toBe(200);
  await server.db.schema.alterTable("companies").addColumn("later", "text").execute();

  // Each connection that kept the old plan may refuse one call.
  const statuses = [];
  while (statuses.length < 12) statuses.push((await agent.get("/me")).status);
  expect([503, 200]).toEqual(expect.arrayContaining([...new Set(statuses)]));
  expect(statuses.at(-1)).toBe(200);
});
