import type { CalendarDate } from "../common/dates";
import { amountDifference, unitsOf } from "../common/money";
import { cancelsFree } from "./pricing";
import type { Offer } from "./schemas";

/** The offers in one currency. Prices are compared only inside such a group. */
export interface Comparison {
  currency: string;
  /** Cheapest first. At equal totals, the one that cancels free for longest. */
  offers: Offer[];
  cheapest: Offer;
  /** The cheapest that can still be cancelled free. It may be `cheapest` itself. */
  cheapestRefundable: Offer | undefined;
  /** Each supplier's cheapest offer, cheapest first. */
  bySupplier: Offer[];
}

export const totalUnits = ({ total, currency }: Offer) => unitsOf(total, currency);

export const byLongestFreeCancellation = (a: Offer, b: Offer) =>
  (b.freeCancelUntil ?? "").localeCompare(a.freeCancelUntil ?? "");

/** One comparison per currency, in the order that `offers` names them. `today` is the hotel's. */
export function compareOffers(offers: Offer[], today: CalendarDate): Comparison[] {
  return [...new Set(offers.map(({ currency }) => currency))].map((currency) => {
    const ranked = offers
      .filter((offer) => offer.currency === currency)
      .sort((a, b) => totalUnits(a) - totalUnits(b) || byLongestFreeCancellation(a, b));
    return {
      currency,
      offers: ranked,
      cheapest: ranked[0]!,
      cheapestRefundable: ranked.find((offer) => cancelsFree(offer, today)),
      bySupplier: ranked.filter(
        (offer) => ranked.find(({ supplier }) => supplier === offer.supplier) === offer
      ),
    };
  });
}

/** How much more `offer` costs than the cheapest of its group, or undefined if it does not. */
export function surcharge(offer: Offer, { cheapest, currency }: Comparison): string | undefined {
  if (totalUnits(offer) === totalUnits(cheapest)) return undefined;
  return amountDifference(offer.total, cheapest.total, currency);
}
