import { MINUTE, type Instant } from "@staydesk/domain/common/dates";
import { i18n } from "@/i18n/i18n";

/** `23 h 59 min`, rounded down so that it never promises time that is not there. */
export function timeLeftText(until: Instant, now: Instant) {
  const left = Math.max(1, Math.floor((Date.parse(until) - Date.parse(now)) / MINUTE));
  const time = { hours: Math.floor(left / 60), minutes: left % 60 };
  return i18n.t(time.hours ? "reservations.hold.hours" : "reservations.hold.minutes", time);
}
