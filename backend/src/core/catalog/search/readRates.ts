import { sql } from "kysely";
import { chunksOf } from "#infrastructure/chunksOf";
import type { Database } from "#infrastructure/database/database";
import { commaList, isAnyOf } from "#infrastructure/database/dialects";
import type { HotelOffers, OfferKind } from "./listedHotel";
import { WEEK, type Week } from "./week";

/** PostgreSQL reads such shares side by side, on several connections. */
const OFFERS_PER_QUERY = 400;

// Writing and parsing a night's numbers costs more than finding them, so they travel in pairs.
const NIGHT_RADIX = 512;
const DAYS_RADIX = 512;
const ADULTS_RADIX = 32;

const knownKinds = new Map<string, OfferKind>();

/** Parsing also interns the short strings, so that comparing currencies is comparing pointers. */
function sharedKind(kind: OfferKind) {
  const key = `${kind.refundable} ${kind.board} ${kind.currency} ${kind.supplier}`;
  if (!knownKinds.has(key)) knownKinds.set(key, JSON.parse(JSON.stringify(kind)));
  return knownKinds.get(key)!;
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

const parsed = (list: string | null): number[] => JSON.parse(`[${list ?? ""}]`);

/** The nights on sale as three lists in step, which are far quicker to fetch than a row for each. */
async function readNights(db: Database, offerKeys: number[], from: number, until: number) {
  const offer = sql`cast(offer_key as bigint) * ${sql.lit(NIGHT_RADIX)}`;
  const offerAndNight = sql`${offer} + night - cast(${from} as integer)`;
  const rateAndDays = sql`rate * ${sql.lit(DAYS_RADIX)} + free_cancel_days`;
  const roomsAndAdults = sql`(granted - sold) * ${sql.lit(ADULTS_RADIX)} + max_adults`;
  const { places, terms, room } = await db
    .selectFrom("nightlyRates")
    .select(commaList(db, offerAndNight).as("places"))
    .select(commaList(db, rateAndDays).as("terms"))
    .select(commaList(db, roomsAndAdults).as("room"))
    .where(isAnyOf(db, "offerKey", offerKeys))
    .where("night", ">=", from)
    .where("night", "<", until)
    .whereRef("granted", ">", "sold")
    .executeTakeFirstOrThrow();
  return { places: parsed(places), terms: parsed(terms), room: parsed(room) };
}

/** Reads these hotels' nights into at most 73 consecutive weeks. No search can see a block half written. */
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
  for (const { places, terms, room } of lists) {
    for (let at = 0; at < places.length; at++) {
      const { hotel, index } = owners.get(Math.floor(places[at]! / NIGHT_RADIX))!;
      const night = places[at]! % NIGHT_RADIX;
      const week = weeks[Math.floor(night / WEEK)]!;
      const cell = week.startOf(hotel) + index * WEEK + (night % WEEK);
      const page = week.pageOf(hotel);
      page.setTerms(cell, Math.floor(terms[at]! / DAYS_RADIX), terms[at]! % DAYS_RADIX);
      page.setStock(cell, Math.floor(room[at]! / ADULTS_RADIX), room[at]! % ADULTS_RADIX);
    }
  }
}
