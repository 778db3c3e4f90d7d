import { plusDays, type CalendarDate, type Instant } from "@staydesk/domain/common/dates";
import { nextMonday } from "date-fns/nextMonday";
import { parseISO } from "date-fns/parseISO";
import { toCalendarDate } from "./dates";

/** A follow-up falls due at the start of the working day of whoever set it. */
export const followUpOn = (day: CalendarDate): Instant => parseISO(`${day}T09:00`).toISOString();

export const dayOf = (instant: Instant): CalendarDate => toCalendarDate(parseISO(instant));

export const quickFollowUps = (today: CalendarDate) =>
  [
    { name: "tomorrow", day: plusDays(today, 1) },
    { name: "inThreeDays", day: plusDays(today, 3) },
    { name: "nextWeek", day: toCalendarDate(nextMonday(parseISO(today))) },
  ] as const;
