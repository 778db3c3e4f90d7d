import { SECOND, type Instant } from "@staydesk/domain/common/dates";
import { fold } from "@staydesk/domain/common/text";
import { urgencyOf } from "@staydesk/domain/requests/queue";
import { closingTime, isActive, isOverdue } from "@staydesk/domain/requests/rules";
import { toFlag } from "#infrastructure/database/tables/columns";
import type { RequestRow } from "#infrastructure/database/tables/requests";
import { searchTextOf } from "../records/wordSearch";

type Derived = "clientKey" | "searchText" | "overdue" | "urgency" | "secondsToResolve" | "dueAt";

export type RequestFacts = Omit<RequestRow, Derived | "companyId">;

/** A name without a letter or a digit folds to nothing, and so stands for itself. */
export const clientKeyOf = (clientName: string) => fold(clientName) || clientName;

const secondsBetween = (from: Instant, to: Instant) =>
  Math.round((Date.parse(to) - Date.parse(from)) / SECOND);

/** What follows from a request's facts, stored so that the queue can be read off its indexes. */
export function derivedColumns(request: RequestFacts, now: Instant): Pick<RequestRow, Derived> {
  const { number, clientName, subject, status, followUpAt, resolvedAt, createdAt } = request;
  const overdue = isOverdue(request, now);
  return {
    clientKey: clientKeyOf(clientName),
    searchText: searchTextOf(String(number), clientName, request.clientContact, subject),
    overdue: toFlag(overdue),
    urgency: urgencyOf({ ...request, overdue }),
    secondsToResolve: resolvedAt ? secondsBetween(createdAt, resolvedAt) : null,
    dueAt: isActive(status) && !overdue ? followUpAt : closingTime(request),
  };
}
