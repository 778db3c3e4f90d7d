import type { ResultsQuery } from "@staydesk/domain/catalog/endpoints";
import { CHECK_IN_PASSED } from "@staydesk/domain/catalog/stay";
import { dayIn, earliestToday, plusDays, type Instant } from "@staydesk/domain/common/dates";
import { invalidField } from "@staydesk/domain/refusal";
import type { Context } from "../../context";
import type { Platform } from "../../platform";
import { HotelDirectory } from "./hotelDirectory";
import type { ListedHotel } from "./listedHotel";
import { Matcher } from "./matcher";
import { RateIndex } from "./rateIndex";
import { pageInOrder, resultOrder } from "./resultOrder";

/** The hotels where check-in is today or later, by their own calendars. */
function stillAhead(hotels: ListedHotel[], { checkIn }: ResultsQuery, now: Instant) {
  const isAheadEverywhere = checkIn >= plusDays(earliestToday(now), 2);
  if (isAheadEverywhere) return hotels;
  const zones = [...new Set(hotels.map((hotel) => hotel.timezone))];
  const open = new Set(zones.filter((zone) => checkIn >= dayIn(zone, now)));
  return hotels.filter((hotel) => open.has(hotel.timezone));
}

/** One for each server. It answers from memory, after one small query that keeps it exact. */
export class HotelSearch {
  private readonly directory: HotelDirectory;
  private readonly index: RateIndex;

  constructor(platform: Platform, maxIndexBytes?: number) {
    this.directory = new HotelDirectory(platform.db);
    this.index = new RateIndex(platform, maxIndexBytes);
    // A head start for the first search, which tries again if this fails.
    this.directory.current().catch(() => {});
  }

  async suggest(typed: string) {
    return (await this.directory.current()).suggest(typed);
  }

  async results({ company, now }: Context, query: ResultsQuery) {
    if (query.checkIn < earliestToday(now)) throw invalidField("checkIn", CHECK_IN_PASSED);
    const { stars = 1, sort } = query;
    const found = (await this.directory.current()).hotelsAt(query);
    const hotels = stillAhead(found, query, now).filter((hotel) => hotel.stars >= stars);

    return this.index.read(hotels, query, (rates) => {
      const matcher = new Matcher(rates, query, company.defaultCurrency);
      const matches = hotels
        .map((hotel) => matcher.matchOf(hotel))
        .filter((it) => it !== undefined);
      const page = pageInOrder(matches, resultOrder(sort, company.defaultCurrency), query);
      return {
        items: page.items.map(({ hotel }) => matcher.resultOf(hotel)),
        nextCursor: page.nextCursor,
        total: matches.length,
      };
    });
  }
}
