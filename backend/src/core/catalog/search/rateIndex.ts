import { setImmediate as yieldToRequests } from "node:timers/promises";
import type { Stay, StayDates } from "@staydesk/domain/catalog/stay";
import { earliestToday, plusDays, toDayNumber } from "@staydesk/domain/common/dates";
import { LRUCache } from "lru-cache";
import { chunksOf } from "#infrastructure/chunksOf";
import { oneAtATime } from "#infrastructure/oneAtATime";
import type { Platform } from "../../platform";
import { UNREAD, type HotelOffers, type ListedHotel } from "./listedHotel";
import { fillWeeks, readOffers } from "./readRates";
import { StayRates } from "./stayRates";
import { WEEK, Week } from "./week";

/** Holds a year of some 7,000 hotels with eight offers each. */
const MAX_BYTES = 150 * 2 ** 20;

/** SQLite holds up the whole process while it reads, so other calls get a turn between steps. */
const HOTELS_PER_STEP = 200;

/** Where a search spans this many hotels, those that it had to read get the rest of their year. */
const READ_AHEAD = { fromHotels: 100, days: 366 };

const isCurrent = (hotel: ListedHotel) => hotel.offers.version === hotel.version;

const isIn = (weeks: Week[], hotel: HotelOffers) => weeks.every((week) => week.has(hotel));

/**
 * Nightly rates in memory, filled as searches need them. When a hotel's version changes, the next
 * search to meet it reads it again, for its own weeks alone. The least used weeks make room.
 */
export class RateIndex {
  private readonly weeks: LRUCache<number, Week>;
  private readonly toReadAhead = new Set<ListedHotel>();
  private readonly inTurn = oneAtATime();
  private places = 0;
  private readings = 0;

  constructor(
    private readonly platform: Pick<Platform, "db" | "clock">,
    maxBytes = MAX_BYTES
  ) {
    this.weeks = new LRUCache({ maxSize: maxBytes, sizeCalculation: (week) => week.bytes || 1 });
  }

  /**
   * Calls `price` at a moment when the hotels' `offers` and the rates agree. A search that finds all
   * it needs in memory does not wait for those that are loading.
   */
  async read<Result>(hotels: ListedHotel[], stay: Stay, price: (rates: StayRates) => Result) {
    const weeks = this.weeksOf(stay);
    const missing = hotels.filter((hotel) => !isCurrent(hotel) || !isIn(weeks, hotel.offers));
    if (missing.length === 0) return price(new StayRates(stay, weeks));

    const result = await this.inTurn(async () =>
      price(new StayRates(stay, await this.load(hotels, stay)))
    );
    if (hotels.length >= READ_AHEAD.fromHotels) void this.readAhead(missing);
    return result;
  }

  private weeksOf({ checkIn, checkOut }: StayDates): Week[] {
    const first = Math.floor(toDayNumber(checkIn) / WEEK);
    return Array.from({ length: Math.ceil(toDayNumber(checkOut) / WEEK) - first }, (_, index) => {
      const firstNight = (first + index) * WEEK;
      return this.weeks.get(firstNight) ?? new Week(firstNight);
    });
  }

  private async load(hotels: ListedHotel[], dates: StayDates): Promise<Week[]> {
    await this.loadOffers(hotels.filter((hotel) => !isCurrent(hotel)));

    const weeks = this.weeksOf(dates);
    const missing = hotels.map((hotel) => hotel.offers).filter((hotel) => !isIn(weeks, hotel));
    for (const [step, some] of chunksOf(missing, HOTELS_PER_STEP).entries()) {
      if (step > 0) await yieldToRequests();
      const lacks = (week: Week) => some.some((hotel) => !week.has(hotel));
      const span = weeks.slice(weeks.findIndex(lacks), weeks.findLastIndex(lacks) + 1);
      await fillWeeks(this.platform.db, some, span);
    }

    for (const week of weeks) {
      // The cache measures a value only when it is new to it.
      this.weeks.delete(week.firstNight);
      this.weeks.set(week.firstNight, week);
    }
    return weeks;
  }

  private async loadOffers(hotels: ListedHotel[]) {
    if (hotels.length === 0) return;
    // Noted before the read, so that what is read is at least as new as its label.
    const versions = hotels.map((hotel) => hotel.version);
    const offers = await readOffers(
      this.platform.db,
      hotels.map((hotel) => hotel.id)
    );
    for (const [index, hotel] of hotels.entries()) {
      const place = hotel.offers === UNREAD ? this.places++ : hotel.offers.place;
      const { keys, kinds } = offers.get(hotel.id)!;
      hotel.offers = { place, reading: ++this.readings, version: versions[index]!, keys, kinds };
    }
  }

  /** Stops before it would push out what searches have asked for. */
  private async readAhead(hotels: ListedHotel[]) {
    const isUnderWay = this.toReadAhead.size > 0;
    for (const hotel of hotels) this.toReadAhead.add(hotel);
    if (isUnderWay) return;

    const checkIn = earliestToday(this.platform.clock());
    const year = { checkIn, checkOut: plusDays(checkIn, READ_AHEAD.days) };
    try {
      for (const hotel of this.toReadAhead) {
        await yieldToRequests();
        if (this.weeks.calculatedSize > 0.75 * this.weeks.maxSize) break;
        await this.inTurn(() => this.load([hotel], year));
        this.toReadAhead.delete(hotel);
      }
    } catch {
      // Nobody is waiting. A search that needs these nights meets the fault, and reports it.
    }
    this.toReadAhead.clear();
  }
}
