import { calendarDate, id } from "@staydesk/domain/common/fields";
import type { Page, PageQuery } from "@staydesk/domain/common/paging";
import type { ReservationFilters } from "@staydesk/domain/reservations/inputs";
import type { ReservationSummary } from "@staydesk/domain/reservations/schemas";
import { z } from "zod";
import { fetchPage, newestFirst, type Order } from "#infrastructure/database/paging";
import type { Context } from "../context";
import { matchingWords } from "../records/wordSearch";
import { reservationSummaries, summaryView } from "./views";
import { isMine } from "./visibility";

const byCheckIn: Order<"checkIn" | "reservations.id", { checkIn: string; id: string }> = {
  columns: ["checkIn", "reservations.id"],
  direction: "asc",
  position: z.tuple([calendarDate, id]),
  positionOf: (row) => [row.checkIn, row.id],
};

const orders = { newest: newestFirst("reservations.id"), checkIn: byCheckIn };

export async function reservationPage(
  context: Context,
  { status, from, to, scope, q, sort, ...page }: ReservationFilters & PageQuery
): Promise<Page<ReservationSummary>> {
  let query = reservationSummaries(context);
  if (status) query = query.where("reservations.status", "=", status);
  if (from) query = query.where("checkIn", ">=", from);
  if (to) query = query.where("checkIn", "<=", to);
  if (scope === "mine") query = query.where(isMine(context.user));
  if (q) {
    const source = { kind: "reservation", table: "reservations" };
    query = query.where(await matchingWords(context.scope, source, q));
  }
  const { items, nextCursor } = await fetchPage(query, orders[sort], page);
  return { items: items.map(summaryView), nextCursor };
}
