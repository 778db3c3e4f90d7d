import { getOffers } from "@staydesk/domain/catalog/endpoints";
import { hotelOffers } from "#core/catalog/offers";
import type { Platform } from "#core/platform";
import type { Routes } from "./http/routes";

export function hotelRoutes(routes: Routes, _platform: Platform) {
  routes.read(getOffers, "member", (context, { params, query }) =>
    hotelOffers(context, params.id, query)
  );
}
