import type { ResultsQuery } from "@staydesk/domain/catalog/endpoints";
import { byCurrency, type Price } from "@staydesk/domain/catalog/ordering";
import type { HotelResult } from "@staydesk/domain/catalog/schemas";
import { toAmount, type MinorUnits } from "@staydesk/domain/common/money";
import type { ListedHotel } from "./listedHotel";
import type { StayRates } from "./stayRates";

/** A hotel that can sell the stay, with the price that its row leads with. */
interface Match extends Price {
  hotel: ListedHotel;
}

/** Holds hotels' offers against one search. */
export class Matcher {
  private readonly compareCurrencies: (a: string, b: string) => number;

  constructor(
    private readonly rates: StayRates,
    private readonly filters: Pick<ResultsQuery, "refundable" | "board">,
    private readonly daysAhead: (hotel: ListedHotel) => number,
    preferredCurrency: string
  ) {
    this.compareCurrencies = byCurrency(preferredCurrency);
  }

  /** Runs for every hotel of a city, so it works out only what the order and the count need. */
  matchOf(hotel: ListedHotel): Match | undefined {
    const { kinds } = hotel.offers;
    const totals = this.rates.totals(hotel.offers);
    let currency: string | undefined;
    let total = Infinity;
    for (let offer = 0; offer < kinds.length; offer++) {
      const kind = kinds[offer]!;
      if (!this.qualifies(hotel, offer, totals[offer]!)) continue;
      if (kind.currency === currency) {
        total = Math.min(total, totals[offer]!);
      } else if (!currency || this.compareCurrencies(kind.currency, currency) < 0) {
        currency = kind.currency;
        total = totals[offer]!;
      }
    }
    return currency ? { hotel, currency, total } : undefined;
  }

  resultOf(hotel: ListedHotel): HotelResult {
    const { id, name, city, countryCode, stars, offers } = hotel;
    const totals = this.rates.totals(offers);
    const suppliers = new Set<string>();
    const cheapest = new Map<string, MinorUnits>();
    offers.kinds.forEach((kind, offer) => {
      const total = totals[offer]!;
      if (!this.qualifies(hotel, offer, total)) return;
      suppliers.add(kind.supplier);
      cheapest.set(kind.currency, Math.min(total, cheapest.get(kind.currency) ?? total));
    });
    const lowest = [...cheapest.keys()]
      .sort(this.compareCurrencies)
      .map((currency) => ({ currency, total: toAmount(cheapest.get(currency)!, currency) }));
    return { id, name, city, countryCode, stars, lowest, supplierCount: suppliers.size };
  }

  private qualifies(hotel: ListedHotel, offer: number, total: MinorUnits) {
    const { refundable, board } = this.filters;
    if (Number.isNaN(total) || (board && board !== hotel.offers.kinds[offer]!.board)) return false;
    return !refundable || this.cancelsFree(hotel, offer);
  }

  private cancelsFree(hotel: ListedHotel, offer: number) {
    return (
      hotel.offers.kinds[offer]!.refundable &&
      this.rates.freeCancelDays(hotel.offers, offer) <= this.daysAhead(hotel)
    );
  }
}
