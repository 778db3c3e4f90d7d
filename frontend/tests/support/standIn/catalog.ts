import {
  getOffers,
  listRecentSearches,
  searchHotels,
  suggestDestinations,
} from "@staydesk/domain/catalog/endpoints";
import { freeCancelUntil, stayTotal } from "@staydesk/domain/catalog/pricing";
import { nightCount } from "@staydesk/domain/catalog/stay";
import { plusDays } from "@staydesk/domain/common/dates";
import { toAmount } from "@staydesk/domain/common/money";
import { beginsWords, fold, foldedWords } from "@staydesk/domain/common/text";
import { notFound } from "@staydesk/domain/refusal";
import { byId, pageOf } from "./world";

export const matches = (typed, text) => beginsWords(foldedWords(typed), fold(text));

function roomsLeftOn(world, offer, date) {
  const taken = world.reservations.filter(
    ({ offerId, status, checkIn, checkOut }) =>
      offerId === offer.id && status !== "cancelled" && checkIn <= date && date < checkOut
  );
  return taken.reduce((left, { rooms }) => left - rooms, offer.allotment);
}

/** The offer as the API gives it for a stay, or undefined if it does not qualify. */
export function priced(world, offer, stay) {
  const dates = Array.from({ length: nightCount(stay) }, (_, n) => plusDays(stay.checkIn, n));
  const columns = {
    rate: dates.map(() => offer.rate),
    roomsLeft: dates.map((date) => roomsLeftOn(world, offer, date)),
    maxAdults: dates.map(() => offer.maxAdults),
  };
  const total = stayTotal(columns, 0, dates.length, stay);
  if (total === undefined) return undefined;
  const rate = toAmount(offer.rate, offer.currency);
  return {
    ...offer,
    freeCancelUntil: offer.refundable
      ? freeCancelUntil(stay.checkIn, [offer.freeCancelDays])
      : null,
    nightlyRate: rate,
    nights: dates.map((date) => ({ date, rate })),
    total: toAmount(total, offer.currency),
    roomsLeft: Math.min(...columns.roomsLeft),
  };
}

export const offersAt = (world, hotelId, stay) =>
  world.offers
    .filter((offer) => offer.hotelId === hotelId)
    .flatMap((offer) => priced(world, offer, stay) ?? [])
    .sort((a, b) => a.total - b.total);

function resultFor(world, hotel, query) {
  const qualifying = offersAt(world, hotel.id, query).filter(
    ({ board, refundable }) => (query.board ?? board) === board && (refundable || !query.refundable)
  );
  if (qualifying.length === 0) return [];
  const supplierCount = new Set(qualifying.map(({ supplier }) => supplier)).size;
  return { ...hotel, lowest: [qualifying[0]], supplierCount };
}

const ORDERS = {
  price: (a, b) => a.lowest[0].total - b.lowest[0].total,
  stars: (a, b) => b.stars - a.stars,
  name: (a, b) => a.name.localeCompare(b.name),
};

export const catalogHandlers = new Map()
  .set(searchHotels, ({ world, query }) => {
    const results = world.hotels
      .filter(({ id, name, city }) =>
        query.hotelId ? id === query.hotelId : matches(query.destination, `${name} ${city}`)
      )
      .filter(({ stars }) => stars >= (query.stars ?? 1))
      .flatMap((hotel) => resultFor(world, hotel, query))
      .sort(ORDERS[query.sort]);
    return { ...pageOf(results, query), total: results.length };
  })
  .set(getOffers, ({ world, params, query }) => {
    const hotel = byId(world.hotels, params.id);
    if (!hotel) throw notFound();
    return { hotel, offers: offersAt(world, hotel.id, query) };
  })
  .set(suggestDestinations, ({ world, query }) => {
    const inCity = world.hotels.filter(({ city }) => matches(query.q, city));
    return {
      cities: inCity.slice(0, 1).map((hotel) => ({ ...hotel, hotelCount: inCity.length })),
      hotels: world.hotels.filter(({ name }) => matches(query.q, name)),
    };
  })
  .set(listRecentSearches, ({ world }) => ({ items: world.searches, nextCursor: null }));
