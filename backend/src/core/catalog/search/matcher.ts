import type { ResultsQuery } from "@staydesk/domain/catalog/endpoints";
import { byPrice, type Price } from "@staydesk/domain/catalog/ordering";
import type { HotelResult } from "@staydesk/domain/catalog/schemas";
import { toAmount } from "@staydesk/domain/common/money";
import type { HotelOffers, ListedHotel } from "./listedHotel";
import type { StayRates } from "./stayRates";

/** A hotel that can sell the stay, with the price that its row leads with. */
export interface Match extends Price {
  hotel: ListedHotel;
}

/** Holds hotels' offers against one search. */
export class Matcher {
  private readonly comparePrices: (a: Price, b: Price) => number;

  constructor(
    private readonly rates: StayRates,
    private readonly filters: Pick<ResultsQuery, "refundable" | "board">,
    preferredCurrency: string
  ) {
    this.comparePrices = byPrice(preferredCurrency);
  }

  /** Runs over every offer of a city, so it works out only what the order and the count need. */
  matches(hotels: ListedHotel[]): Match[] {
    const matches = [];
    for (const hotel of hotels) {
      const { offers } = hotel;
      let best: Match | undefined;
      for (let index = 0; index < offers.kinds.length; index++) {
        const total = this.total(offers, index);
        if (total === undefined) continue;
        const match = { hotel, currency: offers.kinds[index]!.currency, total };
        if (!best || this.comparePrices(match, best) < 0) best = match;
      }
      if (best) matches.push(best);
    }
    return matches;
  }

  resultOf({ id, name, city, countryCode, stars, offers }: ListedHotel): HotelResult {
    const onSale = offers.kinds
      .map(({ supplier, currency }, index) => ({
        supplier,
        currency,
        total: this.total(offers, index),
      }))
      .filter((offer): offer is Price & { supplier: string } => offer.total !== undefined)
      .sort(this.comparePrices);
    const lowest = onSale
      .filter(({ currency }, index) => index === 0 || currency !== onSale[index - 1]!.currency)
      .map(({ currency, total }) => ({ currency, total: toAmount(total, currency) }));
    const supplierCount = new Set(onSale.map((offer) => offer.supplier)).size;
    return { id, name, city, countryCode, stars, lowest, supplierCount };
  }

  private total(offers: HotelOffers, index: number) {
    const { refundable, board } = this.filters;
    const kind = offers.kinds[index]!;
    if ((refundable && !kind.refundable) || (board && board !== kind.board)) return undefined;
    return this.rates.total(offers, index);
  }
}
