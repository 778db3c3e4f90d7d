import Sqlite from "better-sqlite3";
import { sql } from "kysely";
import { expect, onTestFinished, test } from "vitest";
import { sqlitePath } from "#infrastructure/database/database";
import {
  expectExactBooks,
  PROCESS_TEST,
  spawnServer,
  startLiveAgency,
  STAY,
} from "../faults/support";
import { bookingOf } from "../support/bookings";

const UNAVAILABLE = { status: 503, body: { code: "service_unavailable" } };

test("while the file is locked, reads go on and a confirm gets a 503", PROCESS_TEST, async () => {
  const { server, agent, offer } = await startLiveAgency();
  const client = (await spawnServer(server.environment)).as(agent);
  const file = new Sqlite(sqlitePath(server.environment.DATA_DIR));
  onTestFinished(() => file.close());
  await client.get("/me");

  file.exec("begin immediate");
  const answered = [];
  const refused = client.confirm(offer, "key").finally(() => answered.push("confirm"));
  for (let reads = 0; reads < 3; reads++) {
    answered.push((await client.call("GET", "/health")).status);
  }
  expect(await refused).toMatchObject({ ...UNAVAILABLE, retryAfter: "5" });
  expect(answered).toEqual([200, 200, 200, "confirm"]);
  expect(await client.search()).toMatchObject({ status: 200, body: { total: 1 } });

  const retried = client.confirm(offer, "key");
  await client.get("/health");
  file.exec("rollback");
  const { status, body } = await retried;
  expect(status).toBe(201);
  await expectExactBooks(server, new Map([["key", body.id]]));
});

test("a full disk gives a 503 and loses nothing, and work resumes once there is room", async () => {
  const { server, agent, offer } = await startLiveAgency({ allotment: 1000 });
  const limitPages = (pages) => sql.raw(`pragma max_page_count = ${pages}`).execute(server.db);
  const acknowledged = new Map();
  async function confirm(key) {
    const body = bookingOf(offer, { ...STAY, clientReference: key });
    const reply = await agent.post("/reservations", body, { "idempotency-key": key });
    if (reply.status === 201) acknowledged.set(key, reply.body.id);
    return reply;
  }
  await confirm("first");

  // SQLite raises so low a limit to the file's present size.
  await limitPages(1);
  let [tries, reply] = [0];
  do reply = await confirm(`try ${++tries}`);
  while (reply.status === 201);
  expect(reply).toMatchObject(UNAVAILABLE);
  expect((await agent.get("/reservations")).body.items).toHaveLength(acknowledged.size);
  await expectExactBooks(server, acknowledged);

  await limitPages(1_000_000);
  expect((await confirm(`try ${tries}`)).status).toBe(201);
  await expectExactBooks(server, acknowledged);
});
