import { calendarDate, id } from "@staydesk/domain/common/fields";
import type { Page, PageQuery } from "@staydesk/domain/common/paging";
import type { ReservationFilters } from "@staydesk/domain/reservations/inputs";
import type { ReservationSummary } from "@staydesk/domain/reservations/schemas";
import { expressionBuilder, type Expression, type SqlBool } from "kysely";
import { z } from "zod";
import type { Tables } from "#infrastructure/database/database";
import { fetchPage, narrowToPage, newestFirst, type Order } from "#infrastructure/database/paging";
import type { Context } from "../context";
import { matchingWords } from "../records/wordSearch";
import { needingAttention } from "./attention";
import { currentPriceDrop } from "./priceDrops";
import { reservationSummaries, summaryView } from "./views";
import { visibleReservations, withinScope } from "./visibility";

const row = expressionBuilder<Tables, "reservations">();

const byCheckIn: Order<"checkIn" | "reservations.id", { checkIn: string; id: string }> = {
  columns: ["checkIn", "reservations.id"],
  direction: "asc",
  position: z.tuple([calendarDate, id]),
  positionOf: (stay) => [stay.checkIn, stay.id],
};

export const listOrders = { newest: newestFirst("reservations.id"), checkIn: byCheckIn };

async function matching(context: Context, filters: ReservationFilters) {
  const { status, from, to, scope, q, attention } = filters;
  const conditions: Expression<SqlBool>[] = [withinScope(context.user, scope)];
  if (status) conditions.push(row("reservations.status", "=", status));
  if (from) conditions.push(row("checkIn", ">=", from));
  if (to) conditions.push(row("checkIn", "<=", to));
  if (attention) conditions.push(await needingAttention(context, attention));
  if (q) {
    const source = { kind: "reservation", table: "reservations" };
    conditions.push(await matchingWords(context, source, q));
  }
  return row.and(conditions);
}

export const filteredReservations = async (context: Context, filters: ReservationFilters) =>
  reservationSummaries(context).where(await matching(context, filters));

/** Picks the page's ids first, mostly from an index alone, and reads only those rows whole. */
export async function summaryRowPage(context: Context, wanted: ReservationFilters & PageQuery) {
  const order = listOrders[wanted.sort];
  const ids = visibleReservations(context)
    .select("id")
    .where(await matching(context, wanted));
  const rows = reservationSummaries(context).where(
    "reservations.id",
    "in",
    narrowToPage(ids, order, wanted)
  );
  return fetchPage(rows, order, { limit: wanted.limit });
}

export async function reservationPage(
  context: Context,
  wanted: ReservationFilters & PageQuery
): Promise<Page<ReservationSummary>> {
  const { items, nextCursor } = await summaryRowPage(context, wanted);
  const views = items.map(async (it) => summaryView(it, await currentPriceDrop(context, it)));
  return { items: await Promise.all(views), nextCursor };
}
