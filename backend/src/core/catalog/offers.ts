import { byPrice } from "@staydesk/domain/catalog/ordering";
import type { Offer } from "@staydesk/domain/catalog/schemas";
import type { Stay } from "@staydesk/domain/catalog/stay";
import { plusDays, type CalendarDate } from "@staydesk/domain/common/dates";
import { scale, toAmount, type MinorUnits } from "@staydesk/domain/common/money";
import type { Context } from "../context";
import { findHotel, requireCheckInAhead } from "./hotels";
import { priceOffers, type PricedOffer } from "./priceOffers";
import type { TakenRooms } from "./stock";

export const nightsView = (checkIn: CalendarDate, rates: MinorUnits[], currency: string) =>
  rates.map((rate, night) => ({ date: plusDays(checkIn, night), rate: toAmount(rate, currency) }));

function offerView({ hotelId, rates, total, ...offer }: PricedOffer, stay: Stay): Offer {
  return {
    ...offer,
    refundable: offer.freeCancelUntil !== null,
    nights: nightsView(stay.checkIn, rates, offer.currency),
    nightlyRate: toAmount(scale(total, 1, rates.length * stay.rooms), offer.currency),
    total: toAmount(total, offer.currency),
  };
}

export async function hotelOffers(
  { db, company, now }: Context,
  hotelId: string,
  stay: Stay,
  own?: TakenRooms
) {
  const hotel = await findHotel(db, hotelId);
  requireCheckInAhead(hotel.timezone, stay.checkIn, now);
  const comparePrices = byPrice(company.defaultCurrency);
  const offers = (await priceOffers(db, { hotelId }, stay, own)).sort(
    (a, b) => comparePrices(a, b) || a.id.localeCompare(b.id)
  );
  return { hotel, offers: offers.map((offer) => offerView(offer, stay)) };
}
