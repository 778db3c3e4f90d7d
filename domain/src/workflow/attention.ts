import { z } from "zod";
import { DAY, HOUR, plusTime, type Instant } from "../common/dates";

export const DEADLINE_WARNING = 3 * DAY;
const HOLD_WARNING = 3 * HOUR;
export const ARRIVAL_DAYS = 7;

export const holdReminder = (expiresAt: Instant) => plusTime(expiresAt, -HOLD_WARNING);

export const deadlineReminder = ({ freeCancelEndsAt }: { freeCancelEndsAt: Instant | null }) =>
  freeCancelEndsAt && plusTime(freeCancelEndsAt, -DEADLINE_WARNING);

/** Each count is also a value of the list's `attention` filter. */
export const attentionCountsSchema = z.object({
  holds: z.number().describe("Holds, which all expire within a day"),
  deadlines: z.number().describe("Free cancellation ends within 3 days"),
  arrivals: z.number().describe("Check-in is today or in the next 6 days, at the hotel"),
  priceDrops: z.number().describe("Free to cancel, and now cheaper"),
});

export type AttentionCounts = z.output<typeof attentionCountsSchema>;
