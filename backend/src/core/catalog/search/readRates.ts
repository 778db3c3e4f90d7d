import { sql } from "kysely";
import { chunksOf } from "#infrastructure/chunksOf";
import type { Database } from "#infrastructure/database/database";
import { isAnyOf } from "#infrastructure/database/dialects";
import type { HotelOffers, OfferKind } from "./listedHotel";
import { WEEK, type Week } from "./week";

/** PostgreSQL reads such shares side by side, on several connections. */
const OFFERS_PER_QUERY = 400;
const NUMBERS_PER_NIGHT = 5;

const knownKinds = new Map<string, OfferKind>();

/** Parsing also interns the short strings, so that comparing currencies is comparing pointers. */
function sharedKind(kind: OfferKind) {
  const json = JSON.stringify(kind);
  if (!knownKinds.has(json)) knownKinds.set(json, JSON.parse(json));
  return knownKinds.get(json)!;
}

/** Each hotel's offers, by hotel id. */
export async function readOffers(db: Database, hotelIds: string[]) {
  const rows = await db
    .selectFrom("offers")
    .select(["hotelId", "key", "supplier", "board", "refundable", "currency"])
    .where(isAnyOf(db, "hotelId", hotelIds))
    .execute();

  const offers = new Map<string, Pick<HotelOffers, "keys" | "kinds">>();
  for (const id of hotelIds) offers.set(id, { keys: [], kinds: [] });
  for (const { hotelId, key, supplier, board, refundable, currency } of rows) {
    const { keys, kinds } = offers.get(hotelId)!;
    keys.push(key);
    kinds.push(sharedKind({ supplier, board, refundable: refundable === 1, currency }));
  }
  return offers;
}

/** The nights on sale as one flat list, which is far quicker to fetch than a row for each. */
async function readNights(db: Database, offerKeys: number[], from: number, until: number) {
  const night = sql`concat_ws(',', offer_key, night, rate, granted - sold, max_adults)`;
  const { numbers } = await db
    .selectFrom("nightlyRates")
    .select(sql<string | null>`string_agg(${night}, ',')`.as("numbers"))
    .where(isAnyOf(db, "offerKey", offerKeys))
    .where("night", ">=", from)
    .where("night", "<", until)
    .whereRef("granted", ">", "sold")
    .executeTakeFirstOrThrow();
  return JSON.parse(`[${numbers ?? ""}]`) as number[];
}

/** Reads these hotels' nights into consecutive weeks. No search can see a block half written. */
export async function fillWeeks(db: Database, hotels: HotelOffers[], weeks: Week[]) {
  const owners = new Map(
    hotels.flatMap((hotel) => hotel.keys.map((key, index) => [key, { hotel, index }]))
  );
  const from = weeks[0]!.firstNight;
  const lists = await Promise.all(
    chunksOf([...owners.keys()], OFFERS_PER_QUERY).map((keys) =>
      readNights(db, keys, from, from + weeks.length * WEEK)
    )
  );

  for (const week of weeks) for (const hotel of hotels) week.clearBlock(hotel);
  for (const numbers of lists) {
    for (let at = 0; at < numbers.length; at += NUMBERS_PER_NIGHT) {
      const { hotel, index } = owners.get(numbers[at]!)!;
      const night = numbers[at + 1]! - from;
      const week = weeks[Math.floor(night / WEEK)]!;
      const cell = week.startOf(hotel) + index * WEEK + (night % WEEK);
      week.pageOf(hotel).setNight(cell, numbers[at + 2]!, numbers[at + 3]!, numbers[at + 4]!);
    }
  }
}
