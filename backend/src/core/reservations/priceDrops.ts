import { setImmediate as yieldToRequests } from "node:timers/promises";
import type { Instant } from "@staydesk/domain/common/dates";
import { toAmount } from "@staydesk/domain/common/money";
import { fold } from "@staydesk/domain/common/text";
import type { PriceDrop } from "@staydesk/domain/reservations/schemas";
import { expressionBuilder } from "kysely";
import type { Database, Tables } from "#infrastructure/database/database";
import { CompanyScope } from "#infrastructure/database/scope";
import type { ReservationRow } from "#infrastructure/database/tables/reservations";
import { priceOffers } from "../catalog/priceOffers";
import type { Context } from "../context";
import type { Platform } from "../platform";
import { reservationVisibleTo } from "./visibility";

// A job stores each reservation's drop with the hotel version that it saw. Once the hotel has
// changed, readers ignore what is stored and price the stay themselves, so no drop is ever stale.

/** How many outdated reservations a count prices itself. The rest join it when the job has run. */
const PRICED_PER_COUNT = 40;
const STORED_PER_TRANSACTION = 25;

const row = expressionBuilder<Tables, "reservations" | "hotels">();

const isOutdated = row("checkedHotelVersion", "<>", row.ref("hotels.version"));

const withHotels = (scope: CompanyScope) =>
  scope.select("reservations").innerJoin("hotels", "hotels.id", "reservations.hotelId");

const freeToCancel = (scope: CompanyScope, now: Instant) =>
  withHotels(scope)
    .select("reservations.id")
    .where("freeCancelEndsAt", ">", now)
    .where("dueAt", ">", now);

async function findPriceDrop(db: Database, stay: ReservationRow): Promise<PriceDrop | null> {
  const { hotelId, currency, totalPrice, freeCancelUntil: promised } = stay;
  const offers = await priceOffers(db, { hotelId }, stay, stay);
  for (const { freeCancelUntil, total, ...offer } of offers.sort((a, b) => a.total - b.total)) {
    const isSameRoom = fold(offer.roomType) === fold(stay.roomType) && offer.board === stay.board;
    if (!isSameRoom || offer.currency !== currency || total >= totalPrice) continue;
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

export async function currentPriceDrop(
  { db, now }: Context,
  stay: ReservationRow & { hotelVersion: number }
): Promise<PriceDrop | null> {
  if (![stay.freeCancelEndsAt, stay.dueAt].every((end) => end && end > now)) return null;
  if (stay.checkedHotelVersion !== stay.hotelVersion) return findPriceDrop(db, stay);
  return stay.priceDrop && JSON.parse(stay.priceDrop);
}

/** A condition on reservations: a cheaper offer exists now. */
export async function havingPriceDrop({ db, scope, user, now }: Context) {
  const watched = freeToCancel(scope, now).where(reservationVisibleTo(user));
  const likeliestFirst = watched
    .where(isOutdated)
    .orderBy(row("priceDrop", "is", null))
    .orderBy("freeCancelEndsAt")
    .limit(PRICED_PER_COUNT);
  const outdated = await scope
    .select("reservations")
    .selectAll()
    .where("id", "in", likeliestFirst)
    .execute();
  const drops = await Promise.all(outdated.map((stay) => findPriceDrop(db, stay)));
  const justFound = outdated.filter((_, index) => drops[index]).map((stay) => stay.id);

  const stored = row("priceDrop", "is not", null).and(row.not(isOutdated));
  const dropped =
    justFound.length > 0 ? row.or([stored, row("reservations.id", "in", justFound)]) : stored;
  return row("reservations.id", "in", watched.where(dropped));
}

async function storePriceDrops(db: Database, companyId: string, ids: string[]) {
  const stays = await withHotels(new CompanyScope(db, companyId))
    .selectAll("reservations")
    .select("hotels.version as hotelVersion")
    .where("reservations.id", "in", ids)
    .orderBy("reservations.id")
    .execute();
  const drops = await Promise.all(stays.map((stay) => findPriceDrop(db, stay)));

  await db.transaction().execute(async (transaction) => {
    for (const [index, stay] of stays.entries()) {
      const priceDrop = drops[index] ? JSON.stringify(drops[index]) : null;
      await new CompanyScope(transaction, companyId)
        .update("reservations")
        .set({ priceDrop, checkedHotelVersion: stay.hotelVersion })
        .where("id", "=", stay.id)
        .execute();
    }
  });
}

/** Looks again at every reservation that cancels free and whose hotel has changed. */
export async function checkPrices({ db, clock }: Pick<Platform, "db" | "clock">) {
  for (const company of await db.selectFrom("companies").select("id").execute()) {
    const outdated = await freeToCancel(new CompanyScope(db, company.id), clock())
      .where(isOutdated)
      .execute();
    const ids = outdated.map(({ id }) => id);
    while (ids.length > 0) {
      await storePriceDrops(db, company.id, ids.splice(0, STORED_PER_TRANSACTION));
      await yieldToRequests();
    }
  }
}
