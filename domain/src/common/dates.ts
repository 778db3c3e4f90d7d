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

/** An older phone may not know a zone, and then goes by UTC. The server knows all that it stores. */
const offsetAt = (timezone: string, instant: Instant) =>
  (tzOffset(timezone, new Date(instant)) || 0) * MINUTE;

/** The date that a wall calendar in `timezone` shows at `instant`. */
export const dayIn = (timezone: string, instant: Instant): CalendarDate =>
  plusTime(instant, offsetAt(timezone, instant)).slice(0, 10);

/**
 * The first instant at which `date` is over in `timezone`. Clocks may change that night, so it
 * tries the offset from before and from after. `TZDate` would let the process's own zone interfere.
 */
export function endOfDayIn(timezone: string, date: CalendarDate): Instant {
  const utcMidnight = plusTime(date, DAY);
  const midnightAtOffsetOf = (shift: number) =>
    plusTime(utcMidnight, -offsetAt(timezone, plusTime(utcMidnight, shift)));
  const [before, after] = [midnightAtOffsetOf(-DAY), midnightAtOffsetOf(DAY)];
  const [earlier, later] = before < after ? [before, after] : [after, before];
  return dayIn(timezone, earlier) > date ? earlier : later;
}

/** The earliest date that is still today somewhere: twelve hours behind UTC. */
export const earliestToday = (now: Instant): CalendarDate => plusTime(now, -12 * HOUR).slice(0, 10);
