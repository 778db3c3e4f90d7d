import { DAY } from "@staydesk/domain/common/dates";
import { expect, test } from "vitest";
import { migrations } from "#infrastructure/database/migrate";
import { reserve, roomsLeft } from "../support/bookings";
import { addOffer, setRates } from "../support/catalog";
import { emptyDatabase } from "../support/database";
import { PROCESS_TEST, raceForRooms, spawnTwoServers, startLiveAgency, STAY } from "./support";

test("two servers that start together on an empty database act as one", PROCESS_TEST, async () => {
  const environment = await emptyDatabase();
  const [one, two] = await spawnTwoServers(environment);
  const agency = await startLiveAgency({ env: environment });
  const { server, admin, agent, colleague, hotel, offer } = agency;
  const applied = await server.db.selectFrom("kysely_migration").select("name").execute();
  expect(applied.map(({ name }) => name).sort()).toEqual(Object.keys(migrations));

  const lowestAt = async (at) => (await at.as(agent).search()).body.items[0]?.lowest[0].total;
  for (const rate of [120, 90, 100]) {
    await setRates(server, offer, { from: STAY.checkIn, rates: [`${rate}`, `${rate}`] });
    expect([await lowestAt(one), await lowestAt(two)]).toEqual(Array(2).fill(`${2 * rate}.00`));
  }

  expect(await raceForRooms(agency, [one, two])).toEqual({ confirmed: 5, unavailable: 95 });
  expect([await lowestAt(one), await lowestAt(two)]).toEqual([undefined, undefined]);

  const other = await addOffer(server, hotel, { supplier: "Beta", from: STAY.checkIn });
  const twins = await Promise.all(
    [one, two, one, two].map((at) => at.as(agent).confirm(other, "key"))
  );
  expect(twins).toEqual(Array(4).fill({ ...twins[0], status: 201 }));
  expect(await roomsLeft(agent, other, STAY)).toBe(4);

  expect((await two.as(colleague).get("/me")).status).toBe(200);
  await one
    .as(admin)
    .call("PATCH", `/users/${colleague.id}`, { version: 1, status: "deactivated" });
  expect((await two.as(colleague).get("/me")).status).toBe(403);

  const guess = (at) => at.as().call("POST", "/auth/login", { email: agent.email, password: "no" });
  for (let tries = 0; tries < 5; tries++) expect((await guess(one)).status).toBe(401);
  expect((await guess(two)).status).toBe(429);
});

test("two servers catch up on a timed change, and make it once", PROCESS_TEST, async () => {
  const { server, agent, offer } = await startLiveAgency({ allotment: 20 });
  server.advance(-2 * DAY);
  const holds = [];
  while (holds.length < 20) holds.push(await reserve(agent, offer, { ...STAY, hold: true }));
  server.advance(2 * DAY);

  const servers = await spawnTwoServers(server.environment);
  await expect.poll(() => roomsLeft(agent, offer, STAY), { timeout: 60_000 }).toBe(20);
  await Promise.all(servers.map((it) => it.stop()));

  expect(await roomsLeft(agent, offer, STAY)).toBe(20);
  for (const { id } of holds) {
    const { history } = (await agent.get(`/reservations/${id}`)).body;
    expect(history.map((event) => event.toStatus)).toEqual(["pending", "cancelled"]);
  }
});
