import { calendarDate, id } from "@staydesk/domain/common/fields";
import type { Page, PageQuery } from "@staydesk/domain/common/paging";
import type { ReservationFilters } from "@staydesk/domain/reservations/inputs";
import type { ReservationSummary } from "@staydesk/domain/reservations/schemas";
import { z } from "zod";
import { fetchPage, newestFirst, type Order } from "#infrastructure/database/paging";
import type { Context } from "../context";
import { matchingWords } from "../records/wordSearch";
import { checkingInBetween, needingAttention } from "./attention";
import { currentPriceDrop } from "./priceDrops";
import { reservationSummaries, summaryView } from "./views";
import { withinScope } from "./visibility";

const byCheckIn: Order<"checkIn" | "reservations.id", { checkIn: string; id: string }> = {
  columns: ["checkIn", "reservations.id"],
  direction: "asc",
  position: z.tuple([calendarDate, id]),
  positionOf: (row) => [row.checkIn, row.id],
};

export const listOrders = { newest: newestFirst("reservations.id"), checkIn: byCheckIn };

export async function filteredReservations(context: Context, filters: ReservationFilters) {
  const { status, from, to, scope, q, attention, sort } = filters;
  let query = reservationSummaries(context).where(withinScope(context.user, scope));
  if (status) query = query.where("reservations.status", "=", status);
  if (from && to && sort === "newest") {
    query = query.where(checkingInBetween(context, from, to));
  } else {
    if (from) query = query.where("checkIn", ">=", from);
    if (to) query = query.where("checkIn", "<=", to);
  }
  if (attention) query = query.where(await needingAttention(context, attention));
  if (q) {
    const source = { kind: "reservation", table: "reservations" };
    query = query.where(await matchingWords(context, source, q));
  }
  return query;
}

export async function reservationPage(
  context: Context,
  wanted: ReservationFilters & PageQuery
): Promise<Page<ReservationSummary>> {
  const query = await filteredReservations(context, wanted);
  const { items, nextCursor } = await fetchPage(query, listOrders[wanted.sort], wanted);
  const views = items.map(async (row) => summaryView(row, await currentPriceDrop(context, row)));
  return { items: await Promise.all(views), nextCursor };
}
