import { id } from "@staydesk/domain/common/fields";
import type { Page, PageQuery } from "@staydesk/domain/common/paging";
import type { RequestFilters } from "@staydesk/domain/requests/inputs";
import {
  ACTIVE_URGENCY_LIMIT,
  OVERDUE_URGENCY_LIMIT,
  type QueueSort,
  type QueueView,
} from "@staydesk/domain/requests/queue";
import type { RequestSummary } from "@staydesk/domain/requests/schemas";
import { expressionBuilder, type Expression, type SqlBool } from "kysely";
import { z } from "zod";
import type { Tables } from "#infrastructure/database/database";
import { fetchPage, type Order } from "#infrastructure/database/paging";
import type { Context } from "../context";
import { matchingWords } from "../records/wordSearch";
import { clientKeyOf } from "./columns";
import { summaryView, withSummary, type SummaryRow } from "./views";
import { visibleRequests } from "./visibility";

const row = expressionBuilder<Tables, "requests">();

export const isActiveRequest = row("urgency", "<", ACTIVE_URGENCY_LIMIT);

const viewConditions: Record<QueueView, (userId: string) => Expression<SqlBool>> = {
  mine: (userId) => row("assigneeId", "=", userId).and(isActiveRequest),
  unassigned: () => row("assigneeId", "is", null).and(isActiveRequest),
  overdue: () => row("urgency", "<", OVERDUE_URGENCY_LIMIT),
  waiting: () => row("requests.status", "=", "waiting_client"),
  all: () => row.lit(true),
};

const orders: Record<QueueSort, Order<"urgency" | "updatedAt" | "requests.id", SummaryRow>> = {
  urgency: {
    columns: ["urgency", "requests.id"],
    direction: "asc",
    position: z.tuple([z.int(), id]),
    positionOf: (request) => [request.urgency, request.id],
  },
  updated: {
    columns: ["updatedAt", "requests.id"],
    direction: "desc",
    position: z.tuple([z.iso.datetime(), id]),
    positionOf: (request) => [request.updatedAt, request.id],
  },
};

export async function requestPage(
  context: Context,
  { view, status, priority, assigneeId, client, q, sort, ...page }: RequestFilters & PageQuery
): Promise<Page<RequestSummary>> {
  let query = visibleRequests(context).where(viewConditions[view](context.user.id));
  if (status) query = query.where("requests.status", "=", status);
  if (priority) query = query.where("priority", "=", priority);
  if (assigneeId) query = query.where("assigneeId", "=", assigneeId);
  if (client) query = query.where("clientKey", "=", clientKeyOf(client));
  if (q) query = query.where(await matchingWords(context, "request", q));
  const { items, nextCursor } = await fetchPage(withSummary(context, query), orders[sort], page);
  return { items: items.map(summaryView), nextCursor };
}
