import { boardNames, type Offer } from "@staydesk/domain/catalog/schemas";
import { nightCount, type Party, type StayDates } from "@staydesk/domain/catalog/stay";
import { MINUTE, type Instant } from "@staydesk/domain/common/dates";
import { i18n, translateMessage } from "@/i18n/i18n";

export const joined = (...parts: (string | false)[]) => parts.filter(Boolean).join(" · ");

export const nightsText = (stay: StayDates) => i18n.t("common.nights", { count: nightCount(stay) });

export const partyText = ({ rooms, adults }: Party) =>
  i18n.t("reservations.party", {
    count: rooms,
    adults: i18n.t("common.adults", { count: adults }),
  });

export const roomText = ({ roomType, board }: Pick<Offer, "roomType" | "board">) =>
  joined(roomType, translateMessage(boardNames[board]));

/** `23 h 59 min`, rounded down so that it never promises time that is not there. */
export function timeLeftText(until: Instant, now: Instant) {
  const left = Math.max(1, Math.floor((Date.parse(until) - Date.parse(now)) / MINUTE));
  const time = { hours: Math.floor(left / 60), minutes: left % 60 };
  return i18n.t(time.hours ? "reservations.hold.hours" : "reservations.hold.minutes", time);
}
