import { countryName } from "@staydesk/domain/accounts/countries";
import { suggestDestinations, type Search } from "@staydesk/domain/catalog/endpoints";
import { searchText } from "@staydesk/domain/common/fields";
import { useTranslation } from "react-i18next";
import type { IconName } from "@/components/common/Icon";
import { useDebounced } from "@/hooks/useDebounced";
import { useQuery } from "@/hooks/useQuery";
import { joined, placeText } from "@/utils/stayText";

export type Destination = Pick<Search, "destination" | "countryCode" | "hotelId">;

export interface Suggestion {
  value: Destination;
  detail: string;
  icon: IconName;
}

const SHORTEST_TEXT = 2;
const MOST_SHOWN = 6;
const TYPING_PAUSE = 120;

/** Cities, then hotels, that match what is typed. A failure only means that there are none. */
export function useSuggestions(typed: string, wanted: boolean): Suggestion[] {
  const { t } = useTranslation();
  const q = useDebounced(typed.trim(), TYPING_PAUSE);
  const enabled = wanted && q.length >= SHORTEST_TEXT && searchText.safeParse(q).success;
  const { data } = useQuery(suggestDestinations, { query: { q } }, { enabled, keepPrevious: true });
  if (!data) return [];

  const cities = data.cities.map<Suggestion>(({ city, countryCode, hotelCount }) => ({
    value: { destination: city, countryCode },
    detail: joined(countryName(countryCode), t("search.hotels", { count: hotelCount })),
    icon: "location-outline",
  }));
  const hotels = data.hotels.map<Suggestion>((hotel) => ({
    value: { destination: hotel.name, hotelId: hotel.id },
    detail: joined(placeText(hotel), t("common.stars", { count: hotel.stars })),
    icon: "bed-outline",
  }));
  const roomForCities = Math.max(MOST_SHOWN / 2, MOST_SHOWN - hotels.length);
  return [...cities.slice(0, roomForCities), ...hotels].slice(0, MOST_SHOWN);
}
