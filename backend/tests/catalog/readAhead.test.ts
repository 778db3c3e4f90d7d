import { expect, test } from "vitest";
import { HotelSearch } from "#core/catalog/search/hotelSearch";
import { createCatalog } from "../../bench/data/catalog";
import { seededRandom } from "../../bench/harness/random";
import { STAY } from "../support/bookings";
import { START } from "../support/server";
import { resultsOf, startCatalog } from "./support";

const HOTELS = 100;
const NEXT_YEAR = { ...STAY, checkIn: "2028-02-20", checkOut: "2028-02-27" };

test("after one search of a large city, the rest of its year needs no reading", async () => {
  const { server, agent } = await startCatalog();
  const size = { hotels: HOTELS, inLargeCity: HOTELS, nights: 7 };
  await createCatalog(server.db, size, NEXT_YEAR.checkIn, seededRandom(1));
  const expected = await resultsOf(agent, NEXT_YEAR);
  expect(expected.total).toBe(HOTELS);

  let nightsRead = 0;
  const db = server.db.withPlugin({
    transformQuery: ({ node }) => node,
    async transformResult({ result }) {
      nightsRead += result.rows[0]?.places?.split(",").length ?? 0;
      return result;
    },
  });
  const search = new HotelSearch({ ...server.platform, db });
  const context = { company: { defaultCurrency: "EUR" }, now: START };
  const query = { destination: "Paris", sort: "price", limit: 50 };
  await search.results(context, { ...query, ...STAY });

  const onSale = server.db.selectFrom("nightlyRates").select("night").where("granted", ">", 0);
  await expect.poll(() => nightsRead, { timeout: 50_000 }).toBe((await onSale.execute()).length);
  await server.db.deleteFrom("nightlyRates").execute();
  expect(await search.results(context, { ...query, ...NEXT_YEAR })).toEqual(expected);
});
