import type { ResultsQuery } from "@staydesk/domain/catalog/endpoints";
import { CHECK_IN_PASSED } from "@staydesk/domain/catalog/stay";
import {
  dayIn,
  daysBetween,
  earliestToday,
  plusDays,
  type CalendarDate,
  type Instant,
} from "@staydesk/domain/common/dates";
import { invalidField } from "@staydesk/domain/refusal";
import type { Context } from "../../context";
import type { Platform } from "../../platform";
import { HotelDirectory } from "./hotelDirectory";
import type { ListedHotel } from "./listedHotel";
import { Matcher } from "./matcher";
import { RateIndex } from "./rateIndex";
import { pageInOrder, resultOrder } from "./resultOrder";

/** How far off check-in is by a hotel's own calendar, worked out once for each time zone. */
function daysUntil(checkIn: CalendarDate, now: Instant) {
  const byZone: Record<string, number> = {};
  return ({ timezone }: ListedHotel) =>
    (byZone[timezone] ??= daysBetween(dayIn(timezone, now), checkIn));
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
    const { checkIn, stars = 1, sort } = query;
    if (checkIn < earliestToday(now)) throw invalidField("checkIn", CHECK_IN_PASSED);
    const isAheadEverywhere = checkIn >= plusDays(earliestToday(now), 2);
    const daysAhead = daysUntil(checkIn, now);
    const found = (await this.directory.current()).hotelsAt(query);
    const hotels = found.filter(
      (hotel) => hotel.stars >= stars && (isAheadEverywhere || daysAhead(hotel) >= 0)
    );

    return this.index.read(hotels, query, (rates) => {
      const matcher = new Matcher(rates, query, daysAhead, company.defaultCurrency);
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
