import { plusDays, type CalendarDate } from "@staydesk/domain/common/dates";
import { addMonths } from "date-fns/addMonths";
import { parseISO } from "date-fns/parseISO";
import { toCalendarDate } from "./dates";

/** The same day in another month, or that month's last day if it is shorter. */
export const plusMonths = (date: CalendarDate, months: number): CalendarDate =>
  toCalendarDate(addMonths(parseISO(date), months));

export const monthOf = (date: CalendarDate) => date.slice(0, 7);

export const mondayOf = (date: CalendarDate): CalendarDate =>
  plusDays(date, -((new Date(date).getUTCDay() + 6) % 7));

/** Six weeks from Monday, which cover any month, so that a calendar keeps its height. */
export function weeksAround(date: CalendarDate): CalendarDate[][] {
  const first = mondayOf(`${monthOf(date)}-01`);
  return Array.from({ length: 6 }, (_, week) =>
    Array.from({ length: 7 }, (_, day) => plusDays(first, week * 7 + day))
  );
}
