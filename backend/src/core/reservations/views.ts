import { toAmount } from "@staydesk/domain/common/money";
import type { PriceDrop, ReservationSummary } from "@staydesk/domain/reservations/schemas";
import type { InferResult } from "kysely";
import type { Context } from "../context";
import { visibleReservations } from "./visibility";

const SUMMARY_COLUMNS = (
  [
    ...(["id", "number", "companyId", "createdBy", "ownerId", "visibility", "status"] as const),
    ...(["hotelId", "offerId", "supplier", "roomType", "board", "rooms", "adults"] as const),
    ...(["checkIn", "checkOut", "freeCancelUntil", "freeCancelEndsAt", "dueAt", "noShow"] as const),
    ...(["currency", "totalPrice", "sellingPrice", "cancellationCharge", "priceDrop"] as const),
    ...(["leadGuest", "clientReference", "version", "createdAt", "updatedAt"] as const),
  ] as const
).map((column) => `reservations.${column}` as const);

/** The visible reservations, with what a row of the list shows. */
export const reservationSummaries = (context: Context) =>
  visibleReservations(context)
    // Left joins keep the planner walking reservations in order, so that a page can stop early.
    .leftJoin("hotels", "hotels.id", "reservations.hotelId")
    .leftJoin("users", (join) =>
      join
        .onRef("users.companyId", "=", "reservations.companyId")
        .onRef("users.id", "=", "reservations.ownerId")
    )
    .select(SUMMARY_COLUMNS)
    .select(["hotels.name", "city", "countryCode", "stars", "checkedAt"])
    .select("users.fullName as ownerName")
    .$narrowType<{
      name: string;
      city: string;
      countryCode: string;
      stars: number;
      ownerName: string;
    }>();

export type SummaryRow = InferResult<ReturnType<typeof reservationSummaries>>[number];

/** Field by field: spreading so wide a row costs as much as reading it. */
export function summaryView(row: SummaryRow, priceDrop: PriceDrop | null): ReservationSummary {
  const { hotelId, name, city, countryCode, stars, currency, cancellationCharge } = row;
  return {
    id: row.id,
    number: row.number,
    companyId: row.companyId,
    createdBy: row.createdBy,
    ownerId: row.ownerId,
    ownerName: row.ownerName,
    visibility: row.visibility,
    status: row.status,
    hotelId,
    hotel: { id: hotelId, name, city, countryCode, stars },
    supplier: row.supplier,
    roomType: row.roomType,
    board: row.board,
    refundable: row.freeCancelUntil !== null,
    freeCancelUntil: row.freeCancelUntil,
    checkIn: row.checkIn,
    checkOut: row.checkOut,
    rooms: row.rooms,
    adults: row.adults,
    leadGuest: row.leadGuest,
    clientReference: row.clientReference,
    currency,
    totalPrice: toAmount(row.totalPrice, currency),
    sellingPrice: toAmount(row.sellingPrice, currency),
    cancellationCharge: cancellationCharge === null ? null : toAmount(cancellationCharge, currency),
    holdExpiresAt: row.status === "pending" ? row.dueAt : null,
    noShow: row.noShow === 1,
    priceDrop,
    version: row.version,
    createdAt: row.createdAt,
    updatedAt: row.updatedAt,
  };
}
