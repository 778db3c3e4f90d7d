import { sql } from "kysely";
import type { Database } from "#infrastructure/database/database";
import { isAnyOf } from "#infrastructure/database/dialects";
import { WEEK, type HotelOffers, type IndexedOffer, type Week } from "./week";

/** Each hotel's offers, by hotel id. */
export async function readOffers(db: Database, hotelIds: string[]) {
  const rows = await db
    .selectFrom("offers")
    .select(["hotelId", "key", "supplier", "board", "refundable", "currency"])
    .where(isAnyOf(db, "hotelId", hotelIds))
    .execute();

  const offers = new Map(hotelIds.map((id): [string, IndexedOffer[]] => [id, []]));
  for (const { hotelId, key, supplier, board, refundable, currency } of rows) {
    offers.get(hotelId)!.push({ key, supplier, board, refundable: refundable === 1, currency });
  }
  return offers;
}

const NUMBERS_PER_NIGHT = 5;

/** The nights on sale, as one flat list. An object for each row would take five times as long. */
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

/** Reads these hotels' nights into consecutive weeks. No search can see a week half written. */
export async function fillWeeks(db: Database, hotels: HotelOffers[], weeks: Week[]) {
  const offerKeys = hotels.flatMap(({ offers }) => offers.map((offer) => offer.key));
  const from = weeks[0]!.firstNight;
  const numbers = await readNights(db, offerKeys, from, from + weeks.length * WEEK);

  const firstCells = new Map<number, number[]>();
  for (const hotel of hotels) {
    const starts = weeks.map((week) => week.clearBlock(hotel));
    for (const [index, { key }] of hotel.offers.entries()) {
      firstCells.set(
        key,
        starts.map((start) => start + index * WEEK)
      );
    }
  }
  for (let at = 0; at < numbers.length; at += NUMBERS_PER_NIGHT) {
    const night = numbers[at + 1]! - from;
    const week = Math.floor(night / WEEK);
    const cell = firstCells.get(numbers[at]!)![week]! + (night % WEEK);
    weeks[week]!.setNight(cell, numbers[at + 2]!, numbers[at + 3]!, numbers[at + 4]!);
  }
}
