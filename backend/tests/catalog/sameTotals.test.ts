import { plusDays } from "@staydesk/domain/common/dates";
import { toAmount, unitsOf } from "@staydesk/domain/common/money";
import fc from "fast-check";
import { expect, test } from "vitest";
import { HotelSearch } from "#core/catalog/search/hotelSearch";
import { reserve } from "../support/bookings";
import { START } from "../support/server";
import { resultsOf, startCatalog } from "./support";

const FIRST_NIGHT = "2027-03-10";
const NIGHTS_PRICED = 34;

const night = fc.option(fc.integer({ min: 1, max: 9_000_000 }), { freq: 40 });

const offer = fc.record({
  supplier: fc.constantFrom("Alpha", "Beta", "Gamma"),
  currency: fc.constantFrom("EUR", "JPY", "KWD"),
  units: fc.array(night, { minLength: NIGHTS_PRICED, maxLength: NIGHTS_PRICED }),
  allotment: fc.integer({ min: 1, max: 12 }),
  maxAdults: fc.integer({ min: 2, max: 4 }),
});

const stay = fc.record({
  first: fc.nat(8),
  nights: fc.oneof(fc.integer({ min: 1, max: 8 }), fc.integer({ min: 1, max: 30 })),
  rooms: fc.integer({ min: 1, max: 5 }),
  adults: fc.integer({ min: 1, max: 3 }),
});

/** The rule in the plainest form, apart from the product's code. */
function expectedUnits({ units, left, maxAdults }, { first, nights, rooms, adults }) {
  const rates = units.slice(first, first + nights);
  const enough = left.slice(first, first + nights).every((count) => count >= rooms);
  if (rates.length < nights || rates.includes(null) || !enough || maxAdults < adults) return null;
  return rates.reduce((sum, rate) => sum + rate) * rooms;
}

const lowestOf = (offers) =>
  ["EUR", "JPY", "KWD"].flatMap((currency) => {
    const totals = offers.filter((it) => it.currency === currency).map((it) => it.total);
    return totals.length > 0 ? { currency, total: toAmount(Math.min(...totals), currency) } : [];
  });

test("search, offers and confirm agree with each other and with the rule", async () => {
  const { agent, sell } = await startCatalog();
  let confirmed = 0;

  async function check(generated, stays) {
    const hotel = await sell(
      {},
      ...generated.map((it, index) => ({
        ...it,
        roomType: `Room ${index}`,
        rates: it.units.map((units) => units && toAmount(units, it.currency)),
      }))
    );
    const model = generated.map((it, index) => ({
      ...it,
      id: hotel.offers[index].id,
      left: Array(NIGHTS_PRICED).fill(it.allotment),
    }));

    for (const wanted of stays) {
      const { first, nights, rooms, adults } = wanted;
      const checkIn = plusDays(FIRST_NIGHT, first);
      const query = { checkIn, checkOut: plusDays(checkIn, nights), rooms, adults };
      const onSale = model
        .map((it) => ({ ...it, total: expectedUnits(it, wanted) }))
        .filter(({ total }) => total !== null);

      const { offers } = (await agent.get(`/hotels/${hotel.id}/offers`, query)).body;
      expect(new Map(offers.map((it) => [it.id, unitsOf(it.total, it.currency)]))).toEqual(
        new Map(onSale.map((it) => [it.id, it.total]))
      );
      const { items } = await resultsOf(agent, { ...query, hotelId: hotel.id });
      const supplierCount = new Set(onSale.map((it) => it.supplier)).size;
      expect(items).toMatchObject(
        supplierCount ? [{ lowest: lowestOf(onSale), supplierCount }] : []
      );
      if (supplierCount === 0) continue;

      const expectedTotal = items[0].lowest[0].total;
      const reservation = await reserve(agent, offers[0], { ...query, expectedTotal });
      expect(reservation.totalPrice).toBe(expectedTotal);
      const { left } = model.find(({ id }) => id === offers[0].id);
      for (let index = first; index < first + nights; index++) left[index] -= rooms;
      confirmed++;
    }
  }

  const some = (item, maxLength) => fc.array(item, { minLength: 2, maxLength });
  await fc.assert(fc.asyncProperty(some(offer, 4), some(stay, 8), check), { seed: 7, numRuns: 20 });
  expect(confirmed).toBeGreaterThan(40);
});

test("an index too small to keep anything gives the same results", async () => {
  const { server, agent, sell } = await startCatalog();
  for (let number = 1; number <= 3; number++)
    await sell({}, { rates: Array(30).fill(`${number}`) });
  const query = { destination: "Paris", checkIn: FIRST_NIGHT, checkOut: "2027-04-09" };
  const forgetful = new HotelSearch(server.platform, 1);

  const context = { company: { defaultCurrency: "EUR" }, now: START };
  const defaults = { rooms: 1, adults: 2, sort: "price", limit: 50 };
  const expected = await resultsOf(agent, query);
  expect(expected.total).toBe(3);
  for (let round = 0; round < 2; round++) {
    expect(await forgetful.results(context, { ...query, ...defaults })).toEqual(expected);
  }
});
