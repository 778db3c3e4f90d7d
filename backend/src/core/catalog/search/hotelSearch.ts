import type { ResultsQuery } from "@staydesk/domain/catalog/endpoints";
import { byPrice, type Price } from "@staydesk/domain/catalog/ordering";
import type { HotelResult } from "@staydesk/domain/catalog/schemas";
import { CHECK_IN_PASSED } from "@staydesk/domain/catalog/stay";
import { dayIn, earliestToday, type Instant } from "@staydesk/domain/common/dates";
import { toAmount } from "@staydesk/domain/common/money";
import { invalidField } from "@staydesk/domain/refusal";
import type { Context } from "../../context";
import type { Platform } from "../../platform";
import type { ListedHotel } from "./destinations";
import { HotelDirectory } from "./hotelDirectory";
import { RateIndex } from "./rateIndex";
import { pageInOrder, resultOrder } from "./resultOrder";
import type { StayRates } from "./stayRates";
import type { HotelOffers, IndexedOffer } from "./week";

/** A hotel that can sell the stay, with the price that its row leads with. */
interface Match extends Price {
  hotel: ListedHotel;
  offers: HotelOffers;
}

interface Criteria {
  rates: StayRates;
  wanted(offer: IndexedOffer): boolean;
  comparePrices(a: Price, b: Price): number;
}

function hotelFilter({ checkIn, stars = 1 }: ResultsQuery, now: Instant) {
  const openZones = new Map<string, boolean>();
  return ({ timezone, stars: rating }: ListedHotel) => {
    if (!openZones.has(timezone)) openZones.set(timezone, checkIn >= dayIn(timezone, now));
    return rating >= stars && openZones.get(timezone);
  };
}

const offerFilter =
  ({ refundable, board }: ResultsQuery) =>
  (offer: IndexedOffer) =>
    (!refundable || offer.refundable) && (!board || offer.board === board);

function matchOf(hotel: ListedHotel, offers: HotelOffers, criteria: Criteria) {
  let best: Match | undefined;
  criteria.rates.eachOffer(offers, (offer, total) => {
    if (!criteria.wanted(offer)) return;
    const match = { hotel, offers, currency: offer.currency, total };
    if (!best || criteria.comparePrices(match, best) < 0) best = match;
  });
  return best;
}

/** Worked out only for the rows of the page. */
function resultOf({ hotel, offers }: Match, criteria: Criteria): HotelResult {
  const suppliers = new Set<string>();
  const lowest = new Map<string, Price>();
  criteria.rates.eachOffer(offers, (offer, total) => {
    if (!criteria.wanted(offer)) return;
    const { supplier, currency } = offer;
    suppliers.add(supplier);
    if (total < (lowest.get(currency)?.total ?? Infinity))
      lowest.set(currency, { currency, total });
  });
  return {
    ...hotel.summary,
    lowest: [...lowest.values()]
      .sort(criteria.comparePrices)
      .map(({ currency, total }) => ({ currency, total: toAmount(total, currency) })),
    supplierCount: suppliers.size,
  };
}

/** One for each server. It answers from memory, after one small query that keeps it exact. */
export class HotelSearch {
  private readonly directory: HotelDirectory;
  private readonly index: RateIndex;

  constructor({ db }: Platform, maxIndexBytes?: number) {
    this.directory = new HotelDirectory(db);
    this.index = new RateIndex(db, maxIndexBytes);
  }

  async suggest(typed: string) {
    return (await this.directory.current()).suggest(typed);
  }

  async results({ company, now }: Context, query: ResultsQuery) {
    if (query.checkIn < earliestToday(now)) throw invalidField("checkIn", CHECK_IN_PASSED);
    const hotels = (await this.directory.current()).hotelsAt(query).filter(hotelFilter(query, now));

    return this.index.read(hotels, query, (offers, rates) => {
      const currency = company.defaultCurrency;
      const criteria = { rates, wanted: offerFilter(query), comparePrices: byPrice(currency) };
      const matches = hotels
        .map((hotel, index) => matchOf(hotel, offers[index]!, criteria))
        .filter((match) => match !== undefined);
      const { items, nextCursor } = pageInOrder(matches, resultOrder(query.sort, currency), query);
      return {
        items: items.map((match) => resultOf(match, criteria)),
        nextCursor,
        total: matches.length,
      };
    });
  }
}
