import { toAmount } from "@staydesk/domain/common/money";
import type { PriceDrop, ReservationSummary } from "@staydesk/domain/reservations/schemas";
import type { InferResult } from "kysely";
import type { Context } from "../context";
import { visibleReservations } from "./visibility";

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
    .selectAll("reservations")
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

export function summaryView(row: SummaryRow, priceDrop: PriceDrop | null): ReservationSummary {
  const { hotelId, name, city, countryCode, stars, currency, cancellationCharge } = row;
  return {
    ...row,
    hotel: { id: hotelId, name, city, countryCode, stars },
    refundable: row.freeCancelUntil !== null,
    totalPrice: toAmount(row.totalPrice, currency),
    sellingPrice: toAmount(row.sellingPrice, currency),
    cancellationCharge: cancellationCharge === null ? null : toAmount(cancellationCharge, currency),
    holdExpiresAt: row.status === "pending" ? row.dueAt : null,
    noShow: row.noShow === 1,
    priceDrop,
  };
}
