import { z } from "zod";

export const boards = ["RO", "BB", "HB", "FB", "AI"] as const;
export const board = z.enum(boards);
export type Board = z.output<typeof board>;

export const boardNames: Record<Board, string> = {
  RO: "Room only",
  BB: "Breakfast",
  HB: "Half board",
  FB: "Full board",
  AI: "All inclusive",
};

const advisorySchema = z.object({ score: z.number(), message: z.string() });

export const hotelSummarySchema = z.object({
  id: z.string(),
  name: z.string(),
  city: z.string(),
  countryCode: z.string(),
  stars: z.number(),
});

export const hotelPlaceSchema = hotelSummarySchema.extend({
  address: z.string(),
  timezone: z.string(),
});

export const hotelSchema = hotelPlaceSchema.extend({
  amenities: z.array(z.string()),
  advisory: advisorySchema.optional(),
});

export const hotelResultSchema = hotelSummarySchema.extend({
  lowest: z.array(z.object({ currency: z.string(), total: z.string() })),
  supplierCount: z.number(),
  advisory: advisorySchema.optional(),
});

export const offerTermsSchema = z.object({
  supplier: z.string(),
  roomType: z.string(),
  board,
  refundable: z.boolean(),
  freeCancelUntil: z.string().nullable(),
  currency: z.string(),
  nights: z.array(z.object({ date: z.string(), rate: z.string() })),
});

export const offerSchema = offerTermsSchema.extend({
  id: z.string(),
  nightlyRate: z.string().describe("The average, per room"),
  total: z.string(),
  roomsLeft: z.number(),
});

export type Advisory = z.output<typeof advisorySchema>;
export type Hotel = z.output<typeof hotelSchema>;
export type HotelSummary = z.output<typeof hotelSummarySchema>;
export type HotelResult = z.output<typeof hotelResultSchema>;
export type Offer = z.output<typeof offerSchema>;
