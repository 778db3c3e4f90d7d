import type { Instant } from "../common/dates";
import { isActive, type Priority, type RequestStatus } from "./rules";

export const queueViews = ["all", "mine", "unassigned", "overdue", "waiting"] as const;
export type QueueView = (typeof queueViews)[number];

export const queueSorts = ["urgency", "updated"] as const;
export type QueueSort = (typeof queueSorts)[number];

export interface Queued {
  status: RequestStatus;
  priority: Priority;
  assigneeId: string | null;
  overdue: boolean;
  followUpAt: Instant | null;
  resolvedAt: Instant | null;
  createdAt: Instant;
}

/** The views that list a request. "mine" is its assignee's. */
export function viewsOf({ status, assigneeId, overdue }: Queued): QueueView[] {
  const views: QueueView[] = ["all"];
  if (isActive(status)) views.push(assigneeId ? "mine" : "unassigned");
  if (overdue) views.push("overdue");
  if (status === "waiting_client") views.push("waiting");
  return views;
}

/** Wider than any time in milliseconds, so that a time orders requests only within a tier. */
const TIER = 1e13;
const PRIORITY_TIERS: Record<Priority, number> = { high: 0, normal: 1, low: 2 };
const TIERS = { overdue: 0, working: 3, waiting: 6, resolved: 9, closed: 10 };

export const OVERDUE_URGENCY_LIMIT = TIERS.working * TIER;
export const ACTIVE_URGENCY_LIMIT = TIERS.resolved * TIER;

/**
 * A request's place in the queue, lowest first: overdue, then ours to act on, then waiting on the
 * client, each by priority and then by follow-up or age. Finished ones follow, latest first.
 */
export function urgencyOf(request: Queued): number {
  const { status, priority, overdue, followUpAt, resolvedAt, createdAt } = request;
  if (status === "resolved" || status === "closed") {
    return (TIERS[status] + 1) * TIER - Date.parse(resolvedAt ?? createdAt);
  }
  const stage = overdue ? "overdue" : status === "waiting_client" ? "waiting" : "working";
  return (TIERS[stage] + PRIORITY_TIERS[priority]) * TIER + Date.parse(followUpAt ?? createdAt);
}
