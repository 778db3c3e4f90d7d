import { stayTotal } from "@staydesk/domain/catalog/pricing";
import type { Stay } from "@staydesk/domain/catalog/stay";
import { toDayNumber } from "@staydesk/domain/common/dates";
import type { MinorUnits } from "@staydesk/domain/common/money";
import { WEEK, type HotelOffers, type IndexedOffer, type Week } from "./week";

/** The part of a stay that falls in one week. */
interface Leg {
  week: Week;
  skipped: number;
  nights: number;
}

/** The first night of each week that a stay touches. */
export function weeksOf({ checkIn, checkOut }: Stay): number[] {
  const first = Math.floor(toDayNumber(checkIn) / WEEK);
  const last = Math.floor((toDayNumber(checkOut) - 1) / WEEK);
  return Array.from({ length: last - first + 1 }, (_, index) => (first + index) * WEEK);
}

/** Prices one stay from the weeks that it touches. */
export class StayRates {
  private readonly legs: Leg[];

  constructor(
    private readonly stay: Stay,
    weeks: Week[]
  ) {
    this.legs = weeks.map((week) => {
      const skipped = Math.max(0, toDayNumber(stay.checkIn) - week.firstNight);
      const end = Math.min(WEEK, toDayNumber(stay.checkOut) - week.firstNight);
      return { week, skipped, nights: end - skipped };
    });
  }

  /** Calls `visit` for each of the hotel's offers that can sell the whole stay. */
  eachOffer(hotel: HotelOffers, visit: (offer: IndexedOffer, total: MinorUnits) => void) {
    const starts = this.legs.map(({ week }) => week.startOf(hotel)!);
    for (let index = 0; index < hotel.offers.length; index++) {
      const total = this.total(starts, index);
      if (total !== undefined) visit(hotel.offers[index]!, total);
    }
  }

  private total(starts: number[], offerIndex: number): MinorUnits | undefined {
    let total = 0;
    for (let leg = 0; leg < this.legs.length; leg++) {
      const { week, skipped, nights } = this.legs[leg]!;
      const part = stayTotal(week, starts[leg]! + offerIndex * WEEK + skipped, nights, this.stay);
      if (part === undefined) return undefined;
      total += part;
    }
    return total;
  }
}
