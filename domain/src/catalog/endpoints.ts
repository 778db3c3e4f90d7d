import { z } from "zod";
import { endpoint } from "../common/endpoint";
import {
  id,
  idParams,
  queryFlag,
  queryNumber,
  requiredLine,
  searchText,
  wholeNumber,
} from "../common/fields";
import { pageOf, pageQuery } from "../common/paging";
import { board, hotelResultSchema, hotelSchema, hotelSummarySchema, offerSchema } from "./schemas";
import { checkStayLength, stayQuery, stayQueryFields } from "./stay";

export const resultSorts = ["price", "stars", "name"] as const;
export type ResultSort = (typeof resultSorts)[number];

const searchFields = {
  destination: requiredLine(200, "Enter a city or a hotel name"),
  countryCode: z
    .string()
    .regex(/^[A-Z]{2}$/, "Use a two-letter country code")
    .optional()
    .describe("Set by picking a suggested city"),
  hotelId: id.optional().describe("Set by picking a suggested hotel"),
  ...stayQueryFields,
  stars: queryNumber(wholeNumber(1, 5)).optional().describe("A minimum"),
};

/** What the Search form holds, and what a recent search remembers. */
export const searchSchema = z.object(searchFields).superRefine(checkStayLength);
export type Search = z.output<typeof searchSchema>;

export const searchHotels = endpoint({
  method: "GET",
  path: "/hotels/search",
  summary: "Hotels with an offer for the whole stay",
  query: pageQuery
    .extend({
      ...searchFields,
      sort: z.enum(resultSorts).default("price"),
      refundable: queryFlag.optional().describe("Only offers that can still be cancelled free"),
      board: board.optional(),
    })
    .superRefine(checkStayLength),
  reply: pageOf(hotelResultSchema).extend({ total: z.number() }),
});

export type ResultsQuery = z.output<typeof searchHotels.query>;

export const suggestDestinations = endpoint({
  method: "GET",
  path: "/hotels/suggestions",
  summary: "Cities and hotels that match what was typed",
  query: z.object({ q: searchText }),
  reply: z.object({
    cities: z.array(
      z.object({ city: z.string(), countryCode: z.string(), hotelCount: z.number() })
    ),
    hotels: z.array(hotelSummarySchema),
  }),
});

export const listRecentSearches = endpoint({
  method: "GET",
  path: "/searches",
  summary: "The caller's latest searches whose check-in is still ahead",
  reply: pageOf(
    z.object({
      id: z.string(),
      destination: z.string(),
      countryCode: z.string().optional(),
      hotelId: z.string().optional(),
      checkIn: z.string(),
      checkOut: z.string(),
      rooms: z.number(),
      adults: z.number(),
      stars: z.number().optional(),
      createdAt: z.string(),
    })
  ),
});

export const hotelOffersSchema = z.object({ hotel: hotelSchema, offers: z.array(offerSchema) });

export const getOffers = endpoint({
  method: "GET",
  path: "/hotels/:id/offers",
  summary: "Every supplier's offers for a stay, cheapest first within each currency",
  params: idParams,
  query: stayQuery,
  reply: hotelOffersSchema,
});
