import { DAY, HOUR, MINUTE, type CalendarDate, type Instant } from "@staydesk/domain/common/dates";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { i18n } from "@/i18n/i18n";

/** The day that the device's calendar shows at `date`. */
export const toCalendarDate = (date: Date): CalendarDate => format(date, "yyyy-MM-dd");

export const deviceToday = (): CalendarDate => toCalendarDate(new Date());

// `parseISO` reads a bare date as local midnight, where `new Date` would read it as UTC.
const formatted = (pattern: string) => (date: CalendarDate | Instant) =>
  format(parseISO(date), pattern);

/** `10 Mar 2027` */
export const formatDate = formatted("d MMM yyyy");
/** `10 Mar` */
export const formatShortDate = formatted("d MMM");
/** `Wed 10 Mar` */
export const formatDay = formatted("EEE d MMM");
/** `Wed 10 Mar 2027` */
export const formatFullDate = formatted("EEE d MMM yyyy");
/** `Wed` */
export const formatWeekday = formatted("EEE");
/** `March 2027`, also from `2027-03`. */
export const formatMonth = formatted("MMMM yyyy");
/** `14:05`, in the device's zone. */
export const formatTime = formatted("HH:mm");
/** `10 Mar 2027, 14:05`, in the device's zone. */
export const formatDateTime = formatted("d MMM yyyy, HH:mm");

/** `10–12 Mar 2027`, naming the month and the year once where both dates share them. */
export function formatDateRange(from: CalendarDate, to: CalendarDate): string {
  if (from.slice(0, 7) === to.slice(0, 7)) return `${Number(from.slice(8))}–${formatDate(to)}`;
  const sameYear = from.slice(0, 4) === to.slice(0, 4);
  return `${sameYear ? formatShortDate(from) : formatDate(from)} – ${formatDate(to)}`;
}

/** `5 min ago`, and the date after a week. */
export function formatAgo(instant: Instant, now = Date.now()): string {
  const age = now - Date.parse(instant);
  if (age < MINUTE) return i18n.t("common.ago.now");
  if (age < HOUR) return i18n.t("common.ago.minutes", { count: Math.floor(age / MINUTE) });
  if (age < DAY) return i18n.t("common.ago.hours", { count: Math.floor(age / HOUR) });
  if (age < 7 * DAY) return i18n.t("common.ago.days", { count: Math.floor(age / DAY) });
  return formatDate(instant);
}
