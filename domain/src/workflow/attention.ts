import { z } from "zod";
import { DAY, HOUR } from "../common/dates";

export const DEADLINE_WARNING = 3 * DAY;
export const HOLD_WARNING = 3 * HOUR;
export const ARRIVAL_DAYS = 7;

/** Each count is also a value of the list's `attention` filter. */
export const attentionCountsSchema = z.object({
  holds: z.number().describe("Holds, which all expire within a day"),
  deadlines: z.number().describe("Free cancellation ends within 3 days"),
  arrivals: z.number().describe("Check-in is today or in the next 6 days, at the hotel"),
  priceDrops: z.number().describe("Free to cancel, and now cheaper"),
});

export type AttentionCounts = z.output<typeof attentionCountsSchema>;
