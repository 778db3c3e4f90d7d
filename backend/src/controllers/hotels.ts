import {
  getOffers,
  listRecentSearches,
  searchHotels,
  suggestDestinations,
} from "@staydesk/domain/catalog/endpoints";
import type { FastifyInstance } from "fastify";
import { hotelOffers } from "#core/catalog/offers";
import { RecentSearches } from "#core/catalog/recentSearches";
import { HotelSearch } from "#core/catalog/search/hotelSearch";
import type { Platform } from "#core/platform";
import type { Routes } from "./http/routes";

export function hotelRoutes(routes: Routes, platform: Platform, app?: FastifyInstance) {
  const search = new HotelSearch(platform);
  const recentSearches = new RecentSearches(platform);
  app?.addHook("onClose", () => recentSearches.save());

  routes.read(searchHotels, "member", async (context, { query }) => {
    const results = await search.results(context, query);
    if (!query.cursor) recentSearches.remember(context, query);
    return results;
  });

  routes.read(suggestDestinations, "member", (_context, { query }) => search.suggest(query.q));

  routes.read(listRecentSearches, "member", (context) => recentSearches.list(context));

  routes.read(getOffers, "member", (context, { params, query }) =>
    hotelOffers(context, params.id, query)
  );
}
