import { countryName } from "@staydesk/domain/accounts/countries";
import { cancelsFree } from "@staydesk/domain/catalog/pricing";
import { boardNames, type Board, type Hotel, type Offer } from "@staydesk/domain/catalog/schemas";
import { nightCount, type Party, type Stay, type StayDates } from "@staydesk/domain/catalog/stay";
import type { CalendarDate } from "@staydesk/domain/common/dates";
import { formatAmount } from "@staydesk/domain/common/money";
import { i18n, translateMessage } from "@/i18n/i18n";
import { formatDateRange, formatShortDate } from "./dates";

export const joined = (...parts: (string | false)[]) => parts.filter(Boolean).join(" · ");

/** `Paris, France` */
export const placeText = ({ city, countryCode }: Pick<Hotel, "city" | "countryCode">) =>
  `${city}, ${countryName(countryCode)}`;

export const nightsText = (stay: StayDates) => i18n.t("common.nights", { count: nightCount(stay) });

/** `2 rooms · 2 adults each` */
export const partyText = ({ rooms, adults }: Party) =>
  i18n.t("common.party", { count: rooms, adults: i18n.t("common.adults", { count: adults }) });

/** `10–13 Mar 2027 · 3 nights · 2 rooms · 2 adults each` */
export const stayText = (stay: Stay) =>
  joined(formatDateRange(stay.checkIn, stay.checkOut), nightsText(stay), partyText(stay));

export const boardText = (board: Board) => translateMessage(boardNames[board]);

export const roomText = ({ roomType, board }: Pick<Offer, "roomType" | "board">) =>
  joined(roomType, boardText(board));

/** What cancelling costs on the hotel's `today`, as an icon, a tone and a sentence. */
export function describeCancellation(
  terms: Pick<Offer, "freeCancelUntil">,
  today: CalendarDate,
  format = formatShortDate
) {
  const charged = { icon: "lock-closed-outline", tone: "warning" } as const;
  if (!terms.freeCancelUntil) return { ...charged, text: i18n.t("common.cancellation.never") };
  const date = format(terms.freeCancelUntil);
  if (!cancelsFree(terms, today)) {
    return { ...charged, text: i18n.t("common.cancellation.ended", { date }) };
  }
  const text = i18n.t("common.cancellation.free", { date });
  return { icon: "checkmark-circle-outline", tone: "success", text } as const;
}

/** `42.29 a night`, or `42.29 a room a night` where there are several. */
export const nightlyText = (rate: string, rooms: number) =>
  i18n.t("search.perNight", { count: rooms, price: formatAmount(rate) });
