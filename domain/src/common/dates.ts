import { TZDate } from "@date-fns/tz/date";
import { tzOffset } from "@date-fns/tz/tzOffset";

/** `YYYY-MM-DD`. It belongs to no zone, and sorts and compares as text. */
export type CalendarDate = string;

/** ISO 8601 in UTC with milliseconds, so that it too sorts and compares as text. */
export type Instant = string;

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Days since 1970-01-01. Counting in UTC keeps clock changes out of stay arithmetic. */
export const toDayNumber = (date: CalendarDate): number => Date.parse(date) / DAY;

export const fromDayNumber = (day: number): CalendarDate =>
  new Date(day * DAY).toISOString().slice(0, 10);

export const plusDays = (date: CalendarDate, days: number): CalendarDate =>
  fromDayNumber(toDayNumber(date) + days);

export const daysBetween = (from: CalendarDate, to: CalendarDate): number =>
  toDayNumber(to) - toDayNumber(from);

export const plusTime = (instant: Instant, milliseconds: number): Instant =>
  new Date(Date.parse(instant) + milliseconds).toISOString();

/** The date that a wall calendar in `timezone` shows at `instant`. */
export const dayIn = (timezone: string, instant: Instant): CalendarDate =>
  plusTime(instant, tzOffset(timezone, new Date(instant)) * MINUTE).slice(0, 10);

/** The first instant at which `date` is over in `timezone`. */
export function endOfDayIn(timezone: string, date: CalendarDate): Instant {
  const day = new Date(date);
  const midnight = new TZDate(
    day.getUTCFullYear(),
    day.getUTCMonth(),
    day.getUTCDate() + 1,
    timezone
  );
  return new Date(midnight.getTime()).toISOString();
}

/** The earliest date that is still today somewhere: twelve hours behind UTC. */
export const earliestToday = (now: Instant): CalendarDate => plusTime(now, -12 * HOUR).slice(0, 10);
