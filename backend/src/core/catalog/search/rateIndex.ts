import { setImmediate as yieldToRequests } from "node:timers/promises";
import type { Stay } from "@staydesk/domain/catalog/stay";
import { LRUCache } from "lru-cache";
import type { Database } from "#infrastructure/database/database";
import type { ListedHotel } from "./destinations";
import { oneAtATime } from "#infrastructure/oneAtATime";
import { fillWeeks, readOffers } from "./readRates";
import { StayRates, weeksOf } from "./stayRates";
import { Week, type HotelOffers } from "./week";

/** Holds a year of about 6,500 hotels with eight offers each. */
const MAX_BYTES = 160 * 2 ** 20;

/** SQLite holds up the whole process while it reads, so one query covers only this many. */
const HOTELS_PER_QUERY = 100;

/** `offers[i]` are those of `hotels[i]`. Both arguments are good only during the call. */
type Reader<Result> = (offers: HotelOffers[], rates: StayRates) => Result;

/**
 * Nightly rates in memory, filled as searches need them. Everything carries the version of its
 * hotel, so a change makes the next search read that hotel again, and only for its own weeks.
 */
export class RateIndex {
  private readonly offers = new Map<string, HotelOffers>();
  private readonly weeks: LRUCache<number, Week>;
  private readonly inTurn = oneAtATime();

  constructor(
    private readonly db: Database,
    maxBytes = MAX_BYTES
  ) {
    this.weeks = new LRUCache({ maxSize: maxBytes, sizeCalculation: (week) => week.bytes });
  }

  /** A search that finds all it needs in memory does not wait for those that are loading. */
  async read<Result>(hotels: ListedHotel[], stay: Stay, reader: Reader<Result>): Promise<Result> {
    const weeks = this.weeksFor(stay);
    const offers = hotels.map((hotel) => this.currentOffers(hotel));
    if (offers.every((hotel): hotel is HotelOffers => !!hotel && isLoaded(hotel, weeks))) {
      return reader(offers, new StayRates(stay, weeks));
    }
    return this.inTurn(async () => {
      const weeks = this.weeksFor(stay);
      const offers = await this.loadOffers(hotels);
      await this.loadNights(offers, weeks);
      return reader(offers, new StayRates(stay, weeks));
    });
  }

  private weeksFor(stay: Stay) {
    return weeksOf(stay).map((night) => this.weeks.get(night) ?? new Week(night));
  }

  private currentOffers({ id, version }: ListedHotel) {
    const known = this.offers.get(id);
    return known?.version === version ? known : undefined;
  }

  private async loadOffers(hotels: ListedHotel[]): Promise<HotelOffers[]> {
    // Versions are noted before the read, so what is read is at least as new as its label.
    const outdated = hotels.filter((hotel) => !this.currentOffers(hotel));
    const versions = new Map(outdated.map(({ id, version }) => [id, version]));
    if (versions.size > 0) {
      for (const [id, offers] of await readOffers(this.db, [...versions.keys()])) {
        const place = this.offers.get(id)?.place ?? this.offers.size;
        this.offers.set(id, { place, version: versions.get(id)!, offers });
      }
    }
    return hotels.map(({ id }) => this.offers.get(id)!);
  }

  private async loadNights(hotels: HotelOffers[], weeks: Week[]) {
    const missing = hotels.filter((hotel) => !isLoaded(hotel, weeks));
    for (let first = 0; first < missing.length; first += HOTELS_PER_QUERY) {
      if (first > 0) await yieldToRequests();
      const batch = missing.slice(first, first + HOTELS_PER_QUERY);
      const lacks = (week: Week) => batch.some((hotel) => week.startOf(hotel) === undefined);
      const span = weeks.slice(weeks.findIndex(lacks), weeks.findLastIndex(lacks) + 1);
      await fillWeeks(this.db, batch, span);
    }
    for (const week of weeks) {
      // The cache measures a value only when it is new to it.
      this.weeks.delete(week.firstNight);
      this.weeks.set(week.firstNight, week);
    }
  }
}

const isLoaded = (hotel: HotelOffers, weeks: Week[]) =>
  weeks.every((week) => week.startOf(hotel) !== undefined);
