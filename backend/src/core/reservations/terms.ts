import type { Stay } from "@staydesk/domain/catalog/stay";
import { endOfDayIn } from "@staydesk/domain/common/dates";
import { withMarkup, type BasisPoints } from "@staydesk/domain/common/markup";
import { toAmount, toMinorUnits, type MinorUnits } from "@staydesk/domain/common/money";
import { invalidField, notFound, Refusal } from "@staydesk/domain/refusal";
import type { ExpectedTerms } from "@staydesk/domain/reservations/inputs";
import type { Database } from "#infrastructure/database/database";
import { priceOffers, type PricedOffer } from "../catalog/priceOffers";
import type { TakenRooms } from "../catalog/stock";

export const findOffer = (db: Database, offerId: string) =>
  db
    .selectFrom("offers")
    .select(["hotelId", "currency"])
    .where("id", "=", offerId)
    .executeTakeFirstOrThrow(notFound);

/** Prices the stay afresh, under the hotel's lock, and refuses unless the agent saw just that. */
export async function priceAsShown(
  db: Database,
  wanted: Stay & ExpectedTerms & { offerId: string },
  own?: TakenRooms
): Promise<PricedOffer> {
  const [offer] = await priceOffers(db, { id: wanted.offerId }, wanted, own);
  if (!offer) throw new Refusal("unavailable");

  const { total, currency, freeCancelUntil } = offer;
  const { expectedTotal, expectedFreeCancelUntil = freeCancelUntil } = wanted;
  if (
    toMinorUnits(expectedTotal, currency) !== total ||
    expectedFreeCancelUntil !== freeCancelUntil
  ) {
    throw new Refusal("price_changed", {
      total: toAmount(total, currency),
      currency,
      freeCancelUntil,
    });
  }
  return offer;
}

/** What a reservation freezes of its offer. */
export const frozenTerms = ({ rates, total, freeCancelUntil }: PricedOffer, timezone: string) => ({
  nightlyRates: JSON.stringify(rates),
  totalPrice: total,
  freeCancelUntil,
  freeCancelEndsAt: freeCancelUntil && endOfDayIn(timezone, freeCancelUntil),
});

/** A selling price that the agent named, if they did. It has no markup to follow the net by. */
export function quotedSelling(amount: string | undefined, currency: string) {
  if (amount === undefined) return undefined;
  const sellingPrice = toMinorUnits(amount, currency);
  if (!sellingPrice) {
    throw invalidField("sellingPrice", "Enter an amount that this currency can have");
  }
  return { sellingPrice, markup: null };
}

export const markedUpSelling = (net: MinorUnits, markup: BasisPoints) => ({
  sellingPrice: withMarkup(net, markup),
  markup,
});
