import { freeCancelUntil, stayTotal } from "@staydesk/domain/catalog/pricing";
import type { Board } from "@staydesk/domain/catalog/schemas";
import { nightCount, type Stay } from "@staydesk/domain/catalog/stay";
import { toDayNumber, type CalendarDate } from "@staydesk/domain/common/dates";
import type { MinorUnits } from "@staydesk/domain/common/money";
import type { Database } from "#infrastructure/database/database";
import type { TakenRooms } from "./stock";

export interface PricedOffer {
  id: string;
  hotelId: string;
  supplier: string;
  roomType: string;
  board: Board;
  currency: string;
  /** Null if the offer is not refundable. */
  freeCancelUntil: CalendarDate | null;
  /** Per room, night by night. */
  rates: MinorUnits[];
  total: MinorUnits;
  roomsLeft: number;
}

function ownRoomsOn(offerId: string, night: number, own?: TakenRooms) {
  if (own?.offerId !== offerId) return 0;
  return night >= toDayNumber(own.checkIn) && night < toDayNumber(own.checkOut) ? own.rooms : 0;
}

/**
 * The offers that can sell the whole stay, read from the nightly rows, which are the truth.
 * `own` are rooms that the asker already has, and which therefore count as available.
 */
export async function priceOffers(
  db: Database,
  which: { hotelId: string } | { id: string },
  stay: Stay,
  own?: TakenRooms
): Promise<PricedOffer[]> {
  const offers = await db
    .selectFrom("offers")
    .selectAll()
    .where((offer) => offer.and(which))
    .execute();
  if (offers.length === 0) return [];

  const rows = await db
    .selectFrom("nightlyRates")
    .select(["offerKey", "night", "rate", "granted", "sold", "maxAdults", "freeCancelDays"])
    .where(
      "offerKey",
      "in",
      offers.map((offer) => offer.key)
    )
    .where("night", ">=", toDayNumber(stay.checkIn))
    .where("night", "<", toDayNumber(stay.checkOut))
    .orderBy("offerKey")
    .orderBy("night")
    .execute();

  return offers.flatMap(({ key, refundable, ...offer }) => {
    const nights = rows.filter((row) => row.offerKey === key);
    const columns = {
      rate: nights.map((row) => row.rate),
      maxAdults: nights.map((row) => row.maxAdults),
      roomsLeft: nights.map(
        (row) => Math.max(0, row.granted - row.sold) + ownRoomsOn(offer.id, row.night, own)
      ),
    };
    const total = stayTotal(columns, 0, nightCount(stay), stay);
    if (total === undefined) return [];
    const cancelDays = nights.map((row) => row.freeCancelDays);
    return {
      ...offer,
      freeCancelUntil: refundable ? freeCancelUntil(stay.checkIn, cancelDays) : null,
      rates: columns.rate,
      total,
      roomsLeft: Math.min(...columns.roomsLeft),
    };
  });
}
