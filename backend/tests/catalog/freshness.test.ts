import { setImmediate as nextTurn } from "node:timers/promises";
import { expect, test } from "vitest";
import { lockHotel } from "#core/catalog/hotels";
import { reserve } from "../support/bookings";
import { addOffer, setRates } from "../support/catalog";
import { namesOf, nightly, resultsOf, startCatalog } from "./support";

const totalOf = async (user, query) => (await resultsOf(user, query)).items[0]?.lowest[0].total;

const changeHotel = (server, id, columns) =>
  server.db.transaction().execute(async (db) => {
    await lockHotel(db, id);
    await db.updateTable("hotels").set(columns).where("id", "=", id).execute();
  });

test("the next search sees a new rate, a new offer, a sale and a cancellation", async () => {
  const { server, agent, sell } = await startCatalog();
  const hotel = await sell({});
  const laterWeek = { checkIn: "2027-03-18", checkOut: "2027-03-20" };
  expect([await totalOf(agent), await totalOf(agent, laterWeek)]).toEqual(["200.00", "200.00"]);

  await setRates(server, hotel.offers[0], nightly("110"));
  expect([await totalOf(agent), await totalOf(agent, laterWeek)]).toEqual(["220.00", "220.00"]);

  const lastRoom = await addOffer(server, hotel, { supplier: "Beta", allotment: 1 });
  expect(await totalOf(agent)).toBe("200.00");
  const { id, version } = await reserve(agent, lastRoom);
  expect([await totalOf(agent), await totalOf(agent, laterWeek)]).toEqual(["220.00", "200.00"]);
  await agent.post(`/reservations/${id}/cancel`, { version });
  expect(await totalOf(agent)).toBe("200.00");
});

test("the next search sees a hotel that was added, renamed or moved", async () => {
  const { server, agent, sell } = await startCatalog();
  expect(await namesOf(agent)).toEqual([]);
  const { id } = await sell({ name: "First" });
  expect(await namesOf(agent)).toEqual(["First"]);
  await sell({ name: "Second" });
  expect(await namesOf(agent)).toEqual(["First", "Second"]);

  await changeHotel(server, id, { name: "Third" });
  expect(await namesOf(agent)).toEqual(["Second", "Third"]);
  await changeHotel(server, id, { city: "Lyon" });
  expect(await namesOf(agent)).toEqual(["Second"]);
  expect(await namesOf(agent, { destination: "Lyon" })).toEqual(["Third"]);
});

test("no search is stale while others run and rates change", async () => {
  const { server, agent, colleague, sell } = await startCatalog();
  const { offers } = await sell({});
  const finished = new AbortController();
  const others = ["2027-03-12", "2027-03-15", "2027-03-20"].map(async (checkOut) => {
    while (!finished.signal.aborted) {
      await resultsOf(colleague, { checkOut });
      // Without a socket, a search on SQLite never leaves the event loop's turn.
      await nextTurn();
    }
  });

  const seen = [];
  const rates = Array.from({ length: 25 }, (_, index) => 101 + index);
  for (const rate of rates) {
    await setRates(server, offers[0], nightly(String(rate)));
    seen.push(await totalOf(agent));
  }
  finished.abort();
  await Promise.all(others);
  expect(seen).toEqual(rates.map((rate) => `${2 * rate}.00`));
});
