import { calendarDate, id } from "@staydesk/domain/common/fields";
import type { Page, PageQuery } from "@staydesk/domain/common/paging";
import type { ReservationFilters } from "@staydesk/domain/reservations/inputs";
import type { ReservationSummary } from "@staydesk/domain/reservations/schemas";
import { expressionBuilder, sql, type Expression, type SqlBool } from "kysely";
import { z } from "zod";
import type { Tables } from "#infrastructure/database/database";
import { isAnyOf } from "#infrastructure/database/dialects";
import { fetchPage, newestFirst, type Order } from "#infrastructure/database/paging";
import type { Context } from "../context";
import { matchingWords } from "../records/wordSearch";
import { needingAttention } from "./attention";
import { currentPriceDrop } from "./priceDrops";
import { reservationSummaries, summaryView } from "./views";
import { withinScope } from "./visibility";

const row = expressionBuilder<Tables, "reservations">();

const byCheckIn: Order<"checkIn" | "reservations.id", { checkIn: string; id: string }> = {
  columns: ["checkIn", "reservations.id"],
  direction: "asc",
  position: z.tuple([calendarDate, id]),
  positionOf: (stay) => [stay.checkIn, stay.id],
};

const orders = { newest: newestFirst("reservations.id"), checkIn: byCheckIn };

async function matching(context: Context, { status, from, to, q, attention }: ReservationFilters) {
  const conditions: Expression<SqlBool>[] = [];
  if (status) conditions.push(row("reservations.status", "=", status));
  if (from) conditions.push(row("checkIn", ">=", from));
  if (to) conditions.push(row("checkIn", "<=", to));
  if (attention) conditions.push(await needingAttention(context, attention));
  if (q) conditions.push(await matchingWords(context, "reservation", q));
  return row.and(conditions);
}

/** `|| ''` hides the key's order, or a planner would walk every newer row to save this small sort. */
function newestIds({ db, scope }: Context, condition: Expression<SqlBool>, page: PageQuery) {
  const unordered = sql<string>`id || ''`.as("id");
  const matches = scope.select("reservations").select(unordered).where(condition).as("matches");
  return fetchPage(db.selectFrom(matches).select("id"), newestFirst("id"), page);
}

export async function summaryRowPage(context: Context, wanted: ReservationFilters & PageQuery) {
  const { scope, sort, cursor, from, to, attention } = wanted;
  const condition = await matching(context, wanted);
  const pageWhere = (filter: Expression<SqlBool>) =>
    fetchPage(
      reservationSummaries(context).where(withinScope(context.user, scope)).where(filter),
      orders[sort],
      wanted
    );
  const isByDate = from || to || attention;
  if (sort !== "newest" || !isByDate) return pageWhere(condition);

  // No index has both the dates and this order, so ids are sorted and only the newest rows are read:
  // a few more than a page, since the user may not see them all, and more again if that was too few.
  for (let limit = Math.ceil(1.5 * wanted.limit); ; limit *= 6) {
    const newest = await newestIds(context, condition, { cursor, limit });
    const ids = newest.items.map((it) => it.id);
    const page = await pageWhere(isAnyOf(context.db, "reservations.id", ids));
    if (page.nextCursor || !newest.nextCursor) return page;
  }
}

export async function reservationPage(
  context: Context,
  wanted: ReservationFilters & PageQuery
): Promise<Page<ReservationSummary>> {
  const { items, nextCursor } = await summaryRowPage(context, wanted);
  const views = items.map(async (it) => summaryView(it, await currentPriceDrop(context, it)));
  return { items: await Promise.all(views), nextCursor };
}
