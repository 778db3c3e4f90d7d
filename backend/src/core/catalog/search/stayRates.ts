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

  constructor({ checkIn, checkOut, rooms, adults }: Stay, weeks: Week[]) {
    this.party = { rooms, adults };
    this.legs = weeks.map((week) => {
      const skipped = Math.max(0, toDayNumber(checkIn) - week.firstNight);
      const end = Math.min(WEEK, toDayNumber(checkOut) - week.firstNight);
      return { week, skipped, nights: end - skipped };
    });
  }

  /** Undefined unless the offer can sell every night. */
  total(hotel: HotelOffers, offerIndex: number): MinorUnits | undefined {
    let total = 0;
    for (const { week, skipped, nights } of this.legs) {
      const part = stayTotal(week, week.firstCell(hotel, offerIndex) + skipped, nights, this.party);
      if (part === undefined) return undefined;
      total += part;
    }
    return total;
  }
}
