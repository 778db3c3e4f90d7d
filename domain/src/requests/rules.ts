import type { Actor } from "../accounts/schemas";
import { DAY, plusTime, type Instant } from "../common/dates";
import type { Visibility } from "../common/fields";

export const activeStatuses = ["open", "in_progress", "waiting_client"] as const;
export const requestStatuses = [...activeStatuses, "resolved", "closed"] as const;
export type RequestStatus = (typeof requestStatuses)[number];

export const priorities = ["low", "normal", "high"] as const;
export type Priority = (typeof priorities)[number];

export const FIRST_REQUEST_NUMBER = 1001;
export const CLOSES_AFTER = 14 * DAY;

/** How a request is named on screen and on the phone. */
export const requestLabel = (number: number) => `#${number}`;

/** Still somebody's work. */
export const isActive = (status: RequestStatus) => status !== "resolved" && status !== "closed";

/** Any status leads to any other, except that only an admin reopens a closed request. */
export const canLeave = (actor: Actor, status: RequestStatus) =>
  status !== "closed" || actor.role === "admin";

export const closingTime = (request: { status: RequestStatus; resolvedAt: Instant | null }) =>
  request.status === "resolved" && request.resolvedAt
    ? plusTime(request.resolvedAt, CLOSES_AFTER)
    : null;

export const isOverdue = (
  { status, followUpAt }: { status: RequestStatus; followUpAt: Instant | null },
  now: Instant
) => isActive(status) && followUpAt !== null && followUpAt <= now;

export interface RequestAudience {
  visibility: Visibility;
  createdBy: string;
  assigneeId: string | null;
}

export const canChangeVisibility = (actor: Actor, { createdBy }: { createdBy: string }) =>
  actor.role === "admin" || actor.id === createdBy;

export const canSeeRequest = (actor: Actor, request: RequestAudience) =>
  request.visibility === "company" ||
  request.assigneeId === actor.id ||
  canChangeVisibility(actor, request);
