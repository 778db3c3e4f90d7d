import type { RequestSummary } from "@staydesk/domain/requests/schemas";
import type { InferResult } from "kysely";
import type { Context } from "../context";
import { visibleReservations } from "../reservations/visibility";
import type { visibleRequests } from "./visibility";

/** Adds what a row of the queue shows to a query of requests. */
export const withSummary = (context: Context, requests: ReturnType<typeof visibleRequests>) =>
  requests
    // A left join keeps the planner walking requests in order, so that a page can stop early.
    .leftJoin("users", (join) =>
      join.onRef("users.companyId", "=", "requests.companyId").onRef("users.id", "=", "assigneeId")
    )
    .select(["requests.id", "number", "clientName", "subject", "priority", "requests.status"])
    .select(["visibility", "assigneeId", "fullName as assigneeName", "followUpAt", "overdue"])
    .select(["requests.companyId", "clientContact", "description", "urgency", "createdBy"])
    .select(["requests.version", "requests.createdAt", "updatedAt"])
    .select((row) => [
      visibleReservations(context)
        .select("reservations.id")
        .where("reservations.id", "=", row.ref("requests.reservationId"))
        .as("reservationId"),
      context.scope
        .select("notices")
        .select("unread")
        .where((notice) => notice.and({ userId: context.user.id, unread: 1 }))
        .where("subjectId", "=", row.ref("requests.id"))
        .limit(1)
        .as("unread"),
    ]);

export type SummaryRow = InferResult<ReturnType<typeof withSummary>>[number];

export const summaryView = (row: SummaryRow): RequestSummary => ({
  ...row,
  overdue: row.overdue === 1,
  unread: row.unread === 1,
});
