import { writeFileSync } from "node:fs";
import { join } from "node:path";
import { describe, expect, test } from "vitest";
import { createCatalog } from "../../bench/data/catalog";
import { seededRandom } from "../../bench/harness/random";
import { reserve, STAY } from "../support/bookings";
import { emptyDatabase } from "../support/database";
import { namesOf, nightly, resultsOf, searchAs, startCatalog } from "./support";

describe("a row", () => {
  test("shows the lowest total and counts the suppliers that can sell the stay", async () => {
    const { agent, sell } = await startCatalog();
    const hotel = await sell(
      {},
      { supplier: "Alpha", rates: ["100.10", "100.20", "100.30"] },
      nightly("150", { supplier: "Alpha", roomType: "Suite" }),
      nightly("120", { supplier: "Beta" }),
      { supplier: "Gap", rates: ["1", null, "1"] },
      nightly("1", { supplier: "Few rooms", allotment: 2 }),
      nightly("1", { supplier: "Singles", maxAdults: 1 })
    );

    expect(await resultsOf(agent, { checkOut: "2027-03-13", rooms: 3 })).toEqual({
      total: 1,
      nextCursor: null,
      items: [
        {
          id: hotel.id,
          name: "Hôtel du Test",
          city: "Paris",
          countryCode: "FR",
          stars: 4,
          lowest: [{ currency: "EUR", total: "901.80" }],
          supplierCount: 2,
        },
      ],
    });
  });

  test("has one total for each currency, in its own digits, the company's first", async () => {
    const { agent, sell } = await startCatalog();
    await sell(
      {},
      nightly("42.755", { currency: "KWD" }),
      nightly("10000", { currency: "JPY" }),
      nightly("95000000.50", { currency: "IDR" }),
      nightly("500", { currency: "EUR" }),
      nightly("1", { currency: "CHF" })
    );

    const { items } = await resultsOf(agent, { checkOut: "2027-03-13", rooms: 2 });
    expect(items[0].lowest).toEqual([
      { currency: "EUR", total: "3000.00" },
      { currency: "CHF", total: "6.00" },
      { currency: "IDR", total: "570000003.00" },
      { currency: "JPY", total: "60000" },
      { currency: "KWD", total: "256.530" },
    ]);
  });

  test("does not need the check-out night", async () => {
    const { agent, sell } = await startCatalog();
    await sell({}, { from: "2027-05-05", rates: ["100", null, "100"] });

    expect(await namesOf(agent, { checkIn: "2027-05-05", checkOut: "2027-05-06" })).toHaveLength(1);
    expect(await namesOf(agent, { checkIn: "2027-05-05", checkOut: "2027-05-07" })).toEqual([]);
  });

  test("sells nine rooms from an allotment of any size", async () => {
    const { agent, sell } = await startCatalog();
    for (const allotment of [8, 9, 256]) await sell({ name: `${allotment}` }, { allotment });

    expect(await namesOf(agent, { rooms: 9, sort: "name" })).toEqual(["256", "9"]);
  });
});

test("stars are a minimum, and the other filters narrow the offers behind a row", async () => {
  const { agent, sell } = await startCatalog();
  await sell({ name: "Three", stars: 3 }, nightly("10", { refundable: false }));
  await sell(
    { name: "Four", stars: 4 },
    nightly("50", { refundable: false, board: "RO" }),
    nightly("80", { supplier: "Beta", board: "HB" })
  );

  expect(await namesOf(agent, { stars: 3 })).toEqual(["Three", "Four"]);
  expect(await namesOf(agent, { stars: 4 })).toEqual(["Four"]);
  expect(await namesOf(agent, { refundable: false })).toEqual(["Three", "Four"]);
  for (const filter of [{ refundable: true }, { board: "HB" }]) {
    expect((await resultsOf(agent, filter)).items).toMatchObject([
      { name: "Four", supplierCount: 1, lowest: [{ total: "160.00" }] },
    ]);
  }
});

test("the refundable filter leaves out an offer whose free cancellation has ended", async () => {
  const { agent, sell } = await startCatalog();
  for (const freeCancelDays of [9, 10, 256]) {
    await sell({ name: `${freeCancelDays} days` }, nightly("10", { freeCancelDays }));
  }

  expect(await namesOf(agent, {})).toHaveLength(3);
  expect(await namesOf(agent, { refundable: true })).toEqual(["9 days"]);
});

describe("order", () => {
  const orders = {
    price: ["delta", "Bravo", "Écho", "Alpha", "Foxtrot", "Charlie"],
    stars: ["Alpha", "Charlie", "Bravo", "Écho", "Foxtrot", "delta"],
    name: ["Alpha", "Bravo", "Charlie", "delta", "Écho", "Foxtrot"],
  };

  test.each(Object.entries(orders))("by %s, on one page or several", async (sort, expected) => {
    const { agent, sell } = await startCatalog();
    await sell({ name: "Écho", stars: 3 }, nightly("90"));
    await sell({ name: "Charlie", stars: 5 }, nightly("1", { currency: "USD" }));
    await sell({ name: "Alpha", stars: 5 }, nightly("200"), nightly("2", { currency: "CHF" }));
    await sell({ name: "Foxtrot", stars: 3 }, nightly("300", { currency: "CHF" }));
    await sell({ name: "Bravo", stars: 3 }, nightly("90"));
    await sell({ name: "delta", stars: 1 }, nightly("9"));

    expect(await namesOf(agent, { sort })).toEqual(expected);
    const paged = [];
    let page;
    do {
      page = await resultsOf(agent, { sort, limit: 2, cursor: page?.nextCursor ?? "" });
      expect(page).toMatchObject({ total: 6, items: { length: 2 } });
      paged.push(...page.items.map((hotel) => hotel.name));
    } while (page.nextCursor);
    expect(paged).toEqual(expected);
  });

  test("skips no hotel when one on the page before sells out", async () => {
    const { agent, sell } = await startCatalog();
    const first = await sell({ name: "A" }, { allotment: 1 });
    for (const name of ["B", "C"]) await sell({ name });
    const { nextCursor } = await resultsOf(agent, { limit: 2 });

    await reserve(agent, first.offers[0]);
    expect(await namesOf(agent, { cursor: nextCursor })).toEqual(["C"]);
  });
});

test("results and offers carry the advisory of the hotel's country, where there is one", async () => {
  const ADVISORY_SOURCE = join((await emptyDatabase()).DATA_DIR, "advisories.json");
  const advisory = { score: 2.1, message: "Take the usual care" };
  writeFileSync(ADVISORY_SOURCE, JSON.stringify([{ countryCode: "FR", ...advisory }]));
  const { server, agent, sell } = await startCatalog({ env: { ADVISORY_SOURCE } });
  const { id } = await sell({ name: "A" });
  await sell({ name: "B", countryCode: "US" });
  await server.runJobs();

  expect((await resultsOf(agent)).items.map((hotel) => hotel.advisory)).toEqual([
    advisory,
    undefined,
  ]);
  expect((await agent.get(`/hotels/${id}/offers`, STAY)).body.hotel.advisory).toEqual(advisory);
});

test("today is the hotel's day, until check-in has passed everywhere", async () => {
  const { server, agent, sell } = await startCatalog({ now: "2027-03-11T03:00:00.000Z" });
  await sell({ name: "Grand West", city: "Los Angeles", timezone: "America/Los_Angeles" });
  await sell({ name: "Grand East" });
  expect(await namesOf(agent, { destination: "grand" })).toEqual(["Grand West"]);

  server.setTime("2027-03-11T11:59:59Z");
  expect(await namesOf(agent, { destination: "grand" })).toEqual([]);
  server.setTime("2027-03-11T12:00:00Z");
  expect(await searchAs(agent, { destination: "grand" })).toMatchObject({
    status: 400,
    body: { fields: { checkIn: "Check-in must be today or later" } },
  });
});

test("input is checked on both sides of each limit, and a fault names its field", async () => {
  const { agent } = await startCatalog();
  const limits = [
    ["checkOut", "2027-03-11", "2027-03-10"],
    ["checkOut", "2027-04-09", "2027-04-10"],
    ["checkIn", "2027-03-01", "2027-02-30"],
    ["rooms", 1, 0],
    ["rooms", 9, 10],
    ["adults", 4, 5],
    ["stars", 5, 6],
    ["limit", 200, 201],
    ["destination", "?", " "],
    ["sort", "name", "distance"],
    ["cursor", "", "forged"],
  ];
  for (const [field, accepted, refused] of limits) {
    expect((await searchAs(agent, { [field]: accepted })).status).toBe(200);
    const { status, body } = await searchAs(agent, { [field]: refused });
    expect([status, Object.keys(body.fields)]).toEqual([400, [field]]);
  }
});

test("a city too large for one page or one query of the index is priced whole", async () => {
  const { server, agent } = await startCatalog();
  const size = { hotels: 250, inLargeCity: 250, nights: 21 };
  const { hotels } = await createCatalog(server.db, size, "2027-03-02", seededRandom(1));

  for (const stay of [STAY, { ...STAY, checkIn: "2027-03-17", checkOut: "2027-03-22" }]) {
    const first = await resultsOf(agent, { ...stay, limit: 200 });
    const rest = await resultsOf(agent, { ...stay, limit: 200, cursor: first.nextCursor });
    const found = new Map([...first.items, ...rest.items].map((it) => [it.id, it.lowest[0]]));
    expect(found.size).toBe(first.total);
    for (const { id } of hotels.filter((_, index) => index % 10 === 9)) {
      const [{ currency, total }] = (await agent.get(`/hotels/${id}/offers`, stay)).body.offers;
      expect(found.get(id)).toEqual({ currency, total });
    }
  }
});
