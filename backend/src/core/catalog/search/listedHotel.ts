import { byText } from "@staydesk/domain/catalog/ordering";
import type { Board, HotelSummary } from "@staydesk/domain/catalog/schemas";
import { fold } from "@staydesk/domain/common/text";

/** Names sort by this much of their start, which keeps a cursor short. */
const SORTED_LENGTH = 100;

/** What a search asks of an offer. Offers that agree in all of it share one object. */
export interface OfferKind {
  supplier: string;
  board: Board;
  refundable: boolean;
  currency: string;
}

/** A hotel's offers as they were read at one time. */
export interface HotelOffers {
  /** Numbers the hotels in the order that searches first met them. */
  place: number;
  /** Numbers every reading, from 1. Nights are good only with the reading that they followed. */
  reading: number;
  /** The hotel's version just before. */
  version: number;
  keys: number[];
  kinds: OfferKind[];
}

export interface ListedHotel extends HotelSummary {
  timezone: string;
  sortName: string;
  foldedCity: string;
  foldedNameAndCity: string;
  /** Kept up by the directory. */
  version: number;
  /** Kept up by the rate index, once a search has met the hotel. */
  offers: HotelOffers;
}

type HotelRow = HotelSummary & Pick<ListedHotel, "timezone" | "version">;

export const UNREAD: HotelOffers = { place: -1, reading: 0, version: -1, keys: [], kinds: [] };

export function listedHotel(row: HotelRow, offers = UNREAD): ListedHotel {
  const { id, name, city, countryCode, stars, timezone, version } = row;
  const foldedName = fold(name);
  const foldedCity = fold(city);
  return {
    id,
    name,
    city,
    countryCode,
    stars,
    timezone,
    sortName: foldedName.slice(0, SORTED_LENGTH),
    foldedCity,
    foldedNameAndCity: `${foldedName} ${foldedCity}`,
    version,
    offers,
  };
}

export const summaryOf = ({ id, name, city, countryCode, stars }: HotelSummary): HotelSummary => ({
  id,
  name,
  city,
  countryCode,
  stars,
});

export const byName = (a: Pick<ListedHotel, "id" | "sortName">, b: typeof a) =>
  byText(a.sortName, b.sortName) || byText(a.id, b.id);
