import { stayTotal } from "@staydesk/domain/catalog/pricing";
import type { Party, Stay } from "@staydesk/domain/catalog/stay";
import { toDayNumber } from "@staydesk/domain/common/dates";
import type { MinorUnits } from "@staydesk/domain/common/money";
import type { HotelOffers } from "./listedHotel";
import { WEEK, type Week } from "./week";

/** Prices one stay from the weeks that it touches. */
export class StayRates {
  private readonly party: Party;
  /** The part of the stay in each week. */
  private readonly legs: { week: Week; skipped: number; nights: number }[];
  private sums = new Float64Array();

  constructor({ checkIn, checkOut, rooms, adults }: Stay, weeks: Week[]) {
    this.party = { rooms, adults };
    this.legs = weeks.map((week) => {
      const skipped = Math.max(0, toDayNumber(checkIn) - week.firstNight);
      const end = Math.min(WEEK, toDayNumber(checkOut) - week.firstNight);
      return { week, skipped, nights: end - skipped };
    });
  }

  /** Each offer's total, or NaN if it cannot sell every night. The next call reuses the list. */
  totals(hotel: HotelOffers): ArrayLike<MinorUnits> {
    const offers = hotel.kinds.length;
    if (this.sums.length < offers) this.sums = new Float64Array(offers);
    const { sums, party } = this;
    for (let offer = 0; offer < offers; offer++) sums[offer] = 0;

    for (const { week, skipped, nights } of this.legs) {
      const page = week.pageOf(hotel);
      const first = week.startOf(hotel) + skipped;
      for (let offer = 0; offer < offers; offer++) {
        sums[offer]! += stayTotal(page, first + offer * WEEK, nights, party) ?? NaN;
      }
    }
    return sums;
  }

  /** How many days before check-in an offer's free cancellation ends, by its strictest night. */
  freeCancelDays(hotel: HotelOffers, offer: number): number {
    let strictest = 0;
    for (const { week, skipped, nights } of this.legs) {
      const { freeCancelDays } = week.pageOf(hotel);
      const first = week.startOf(hotel) + offer * WEEK + skipped;
      for (let cell = first; cell < first + nights; cell++) {
        strictest = Math.max(strictest, freeCancelDays[cell]!);
      }
    }
    return strictest;
  }
}
