import { freeCancelUntil, stayTotal } from "@staydesk/domain/catalog/pricing";
import type { Board } from "@staydesk/domain/catalog/schemas";
import type { Stay } from "@staydesk/domain/catalog/stay";
import { toDayNumber, type CalendarDate } from "@staydesk/domain/common/dates";
import type { MinorUnits } from "@staydesk/domain/common/money";
import { sql } from "kysely";
import type { Database } from "#infrastructure/database/database";
import { prepared } from "#infrastructure/database/prepared";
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

type Night = [night: number, rate: MinorUnits, left: number, maxAdults: number, freeDays: number];

/** One round trip, and one row to an offer, with its nights as the inside of a JSON list. */
function offersWithNights(db: Database, from: number, until: number) {
  const night = sql`concat_ws(',', night, rate, granted - sold, max_adults, free_cancel_days)`;
  return db
    .selectFrom("offers")
    .select(["id", "hotelId", "supplier", "roomType", "board", "refundable", "currency"])
    .select((offer) =>
      offer
        .selectFrom("nightlyRates")
        .select(sql<string>`string_agg('[' || ${night} || ']', ',')`.as("nights"))
        .whereRef("offerKey", "=", "offers.key")
        .where("night", ">=", from)
        .where("night", "<", until)
        .as("nights")
    );
}

const offerById = prepared((db, from: number, until: number, id: string) =>
  offersWithNights(db, from, until).where("id", "=", id)
);

const offersOfHotel = prepared((db, from: number, until: number, hotelId: string) =>
  offersWithNights(db, from, until).where("hotelId", "=", hotelId)
);

const refundableOffers = prepared(
  (db, from: number, until: number, hotelId: string, board: Board, currency: string) =>
    offersWithNights(db, from, until).where((row) =>
      row.and({ hotelId, board, currency, refundable: 1 })
    )
);

type Which =
  { id: string } | { hotelId: string; refundableIn?: { board: Board; currency: string } };

function readOffers(db: Database, which: Which, from: number, until: number) {
  if ("id" in which) return offerById(db, from, until, which.id);
  const { hotelId, refundableIn: terms } = which;
  return terms
    ? refundableOffers(db, from, until, hotelId, terms.board, terms.currency)
    : offersOfHotel(db, from, until, hotelId);
}

/**
 * The offers that can sell the whole stay, read from the nightly rows, which are the truth.
 * `own` are rooms that the asker already has, and which therefore count as available.
 */
export async function priceOffers(
  db: Database,
  which: Which,
  stay: Stay,
  own?: TakenRooms
): Promise<PricedOffer[]> {
  const [from, until] = [toDayNumber(stay.checkIn), toDayNumber(stay.checkOut)];
  const offers = await readOffers(db, which, from, until);

  return offers.flatMap(({ nights: listed, refundable, ...offer }) => {
    const nights = (JSON.parse(`[${listed ?? ""}]`) as Night[]).sort(([a], [b]) => a - b);
    const columns = {
      rate: nights.map(([, rate]) => rate),
      roomsLeft: nights.map(
        ([night, , left]) => Math.max(0, left) + ownRoomsOn(offer.id, night, own)
      ),
      maxAdults: nights.map(([, , , maxAdults]) => maxAdults),
    };
    const total = stayTotal(columns, 0, until - from, stay);
    if (total === undefined) return [];
    const freeDays = nights.map(([, , , , days]) => days);
    return {
      ...offer,
      freeCancelUntil: refundable ? freeCancelUntil(stay.checkIn, freeDays) : null,
      rates: columns.rate,
      total,
      roomsLeft: Math.min(...columns.roomsLeft),
    };
  });
}
