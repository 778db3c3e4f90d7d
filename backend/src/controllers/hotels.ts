import {
  getOffers,
  listRecentSearches,
  searchHotels,
  suggestDestinations,
} from "@staydesk/domain/catalog/endpoints";
import { hotelOffers } from "#core/catalog/offers";
import { recentSearchesOf } from "#core/catalog/recentSearches";
import { HotelSearch } from "#core/catalog/search/hotelSearch";
import type { Platform } from "#core/platform";
import { advisoriesOf } from "#core/supply/advisories";
import type { Routes } from "./http/routes";

export function hotelRoutes(routes: Routes, platform: Platform) {
  const search = new HotelSearch(platform);
  const recentSearches = recentSearchesOf(platform);
  const advisories = advisoriesOf(platform);

  /** Looks each country up once, since a page is mostly of one. */
  function withAdvisories<Hotel extends { countryCode: string }>(hotels: Hotel[]) {
    const countries = new Set(hotels.map((hotel) => hotel.countryCode));
    const byCountry = new Map([...countries].map((code) => [code, advisories.of(code)]));
    return hotels.map((hotel) =>
      Object.assign(hotel, { advisory: byCountry.get(hotel.countryCode) })
    );
  }

  routes.read(searchHotels, "member", async (context, { query }, { reply }) => {
    const results = await search.results(context, query);
    if (!query.cursor) reply.raw.once("finish", () => recentSearches.remember(context, query));
    return { ...results, items: withAdvisories(results.items) };
  });

  routes.read(suggestDestinations, "member", (_context, { query }) => search.suggest(query.q));

  routes.read(listRecentSearches, "member", (context) => recentSearches.list(context));

  routes.read(getOffers, "member", async (context, { params, query }) => {
    const { hotel, offers } = await hotelOffers(context, params.id, query);
    return { hotel: { ...hotel, advisory: advisories.of(hotel.countryCode) }, offers };
  });
}
