import { setImmediate as yieldToRequests } from "node:timers/promises";
import type { Instant } from "@staydesk/domain/common/dates";
import { toAmount } from "@staydesk/domain/common/money";
import { fold } from "@staydesk/domain/common/text";
import type { PriceDrop } from "@staydesk/domain/reservations/schemas";
import { expressionBuilder, type Expression, type SqlBool } from "kysely";
import { chunksOf } from "#infrastructure/chunksOf";
import type { Database, Tables } from "#infrastructure/database/database";
import { isAnyOf } from "#infrastructure/database/dialects";
import { prepared } from "#infrastructure/database/prepared";
import { acrossCompanies, CompanyScope } from "#infrastructure/database/scope";
import type { ReservationRow } from "#infrastructure/database/tables/reservations";
import { priceOffers } from "../catalog/priceOffers";
import type { Context } from "../context";
import type { Platform } from "../platform";
import { visibleReservations } from "./visibility";

// A job stores each reservation's drop and marks its hotel as checked. Any change to the hotel clears
// the mark, and readers then price its stays themselves, so no drop is ever stale or missing.

/** SQLite holds up the whole process while it reads, so other calls get a turn between steps. */
const STAYS_PER_STEP = 25;
const HOTELS_PER_COMMIT = 50;

const row = expressionBuilder<Tables, "reservations">();

const WATCHED = [
  ...(["id", "companyId", "hotelId", "offerId", "checkIn", "checkOut", "rooms", "adults"] as const),
  ...(["roomType", "board", "currency", "totalPrice", "freeCancelUntil", "priceDrop"] as const),
];
type WatchedStay = Pick<ReservationRow, (typeof WATCHED)[number]>;

const cancelsFreeAt = (now: Instant) => row("freeCancelEndsAt", ">", now).and("dueAt", ">", now);

const uncheckedHotels = prepared((db) =>
  db.selectFrom("hotels").select(["id", "version"]).where("checkedAt", "is", null).orderBy("id")
);

const idsOf = (rows: { id: string }[]) => rows.map(({ id }) => id);

async function findPriceDrop(db: Database, stay: WatchedStay): Promise<PriceDrop | null> {
  const { hotelId, currency, totalPrice, freeCancelUntil: promised } = stay;
  const offers = await priceOffers(db, { hotelId, refundableIn: stay }, stay, stay);
  for (const { freeCancelUntil, total, ...offer } of offers.sort((a, b) => a.total - b.total)) {
    if (total >= totalPrice || fold(offer.roomType) !== fold(stay.roomType)) continue;
    if (!freeCancelUntil || !promised || freeCancelUntil < promised) continue;
    return {
      offerId: offer.id,
      supplier: offer.supplier,
      total: toAmount(total, currency),
      saving: toAmount(totalPrice - total, currency),
      freeCancelUntil,
    };
  }
  return null;
}

async function findPriceDrops(db: Database, stays: WatchedStay[]) {
  const drops = [];
  for (const some of chunksOf(stays, STAYS_PER_STEP)) {
    drops.push(...(await Promise.all(some.map((stay) => findPriceDrop(db, stay)))));
    await yieldToRequests();
  }
  return drops;
}

export async function currentPriceDrop(
  { db, now }: Context,
  stay: WatchedStay &
    Pick<ReservationRow, "freeCancelEndsAt" | "dueAt"> & { checkedAt: Instant | null }
): Promise<PriceDrop | null> {
  if (![stay.freeCancelEndsAt, stay.dueAt].every((end) => end && end > now)) return null;
  if (!stay.checkedAt) return findPriceDrop(db, stay);
  return stay.priceDrop && JSON.parse(stay.priceDrop);
}

/** A condition on reservations: a cheaper offer exists now. */
export async function havingPriceDrop(context: Context): Promise<Expression<SqlBool>> {
  const { db, scope, now } = context;
  const isStored = cancelsFreeAt(now).and("priceDrop", "is not", null);
  const unchecked = idsOf(await uncheckedHotels(db));
  if (unchecked.length === 0) return isStored;

  const isUnchecked = isAnyOf(db, "hotelId", unchecked);
  const stays = await visibleReservations(context)
    .select(WATCHED)
    .where(cancelsFreeAt(now).and(isUnchecked))
    .execute();
  const drops = await findPriceDrops(db, stays);
  const justFound = idsOf(stays.filter((_, index) => drops[index]));

  const idsWhere = (condition: Expression<SqlBool>) =>
    scope.select("reservations").select("id").where(condition);
  const stillTrue = idsWhere(isStored.and(row.not(isUnchecked)));
  return row("reservations.id", "in", stillTrue.unionAll(idsWhere(isAnyOf(db, "id", justFound))));
}

/** False if the hotel has changed since that version. It stays locked, so it cannot change now. */
async function markChecked(db: Database, hotel: { id: string; version: number }, now: Instant) {
  const { numUpdatedRows } = await db
    .updateTable("hotels")
    .set({ checkedAt: now })
    .where("id", "=", hotel.id)
    .where("version", "=", hotel.version)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

/** Looks again at every reservation that cancels free and whose hotel has changed. */
export async function checkPrices({ db, clock }: Pick<Platform, "db" | "clock">) {
  for (const hotels of chunksOf(await uncheckedHotels(db), HOTELS_PER_COMMIT)) {
    const stays = await acrossCompanies(db)
      .selectFrom("reservations")
      .select(WATCHED)
      .where(isAnyOf(db, "hotelId", idsOf(hotels)))
      .where(cancelsFreeAt(clock()))
      .execute();
    const drops = await findPriceDrops(db, stays);

    await db.transaction().execute(async (transaction) => {
      const checked = new Set<string>();
      for (const hotel of hotels) {
        if (await markChecked(transaction, hotel, clock())) checked.add(hotel.id);
      }
      for (const [index, stay] of stays.entries()) {
        const priceDrop = drops[index] ? JSON.stringify(drops[index]) : null;
        if (!checked.has(stay.hotelId) || priceDrop === stay.priceDrop) continue;
        await new CompanyScope(transaction, stay.companyId)
          .update("reservations")
          .set({ priceDrop })
          .where("id", "=", stay.id)
          .execute();
      }
    });
    await yieldToRequests();
  }
}
