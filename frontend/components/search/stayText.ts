import { nightCount, type Stay } from "@staydesk/domain/catalog/stay";
import { i18n } from "@/i18n/i18n";
import { formatDateRange } from "@/utils/dates";

/** `10–13 Mar 2027 · 3 nights · 2 rooms · 2 adults each` */
export function stayText(stay: Stay): string {
  const adults = i18n.t("common.adults", { count: stay.adults });
  return [
    formatDateRange(stay.checkIn, stay.checkOut),
    i18n.t("common.nights", { count: nightCount(stay) }),
    i18n.t("common.rooms", { count: stay.rooms }),
    stay.rooms > 1 ? i18n.t("search.adultsEach", { adults }) : adults,
  ].join(" · ");
}

export const placeText = ({ city, countryCode }: { city: string; countryCode: string }) =>
  `${city}, ${countryCode}`;
