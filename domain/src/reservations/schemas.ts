import { z } from "zod";
import { hotelPlaceSchema, hotelSummarySchema, offerTermsSchema } from "../catalog/schemas";
import { visibility } from "../common/fields";
import { statusEventSchema } from "../common/history";
import { linkedRequestSchema } from "../requests/schemas";
import { reservationStatuses } from "./rules";

/** The same stay for less, with free cancellation at least as long. Rebook takes it. */
const priceDropSchema = z.object({
  offerId: z.string(),
  supplier: z.string(),
  total: z.string(),
  saving: z.string(),
  freeCancelUntil: z.string(),
});

/** A row of the list. */
export const reservationSummarySchema = offerTermsSchema.omit({ nights: true }).extend({
  id: z.string(),
  number: z.string().describe("The booking number"),
  companyId: z.string(),
  createdBy: z.string(),
  ownerId: z.string(),
  ownerName: z.string(),
  hotelId: z.string(),
  hotel: hotelSummarySchema,
  leadGuest: z.string().describe("The lead guest of the first room"),
  checkIn: z.string(),
  checkOut: z.string(),
  rooms: z.number(),
  adults: z.number(),
  totalPrice: z.string().describe("Net: what the agency pays"),
  sellingPrice: z.string().describe("What the client pays"),
  clientReference: z.string(),
  visibility,
  status: z.enum(reservationStatuses),
  holdExpiresAt: z.string().nullable(),
  cancellationCharge: z.string().nullable(),
  noShow: z.boolean(),
  priceDrop: priceDropSchema.nullish(),
  version: z.number(),
  createdAt: z.string(),
  updatedAt: z.string(),
});

/** The other half of a rebooking. */
const rebookingLink = z
  .union([z.object({ id: z.string(), number: z.string() }), z.object({ private: z.literal(true) })])
  .nullable();

export const reservationSchema = reservationSummarySchema.extend({
  hotel: hotelPlaceSchema,
  offerId: z.string(),
  nights: offerTermsSchema.shape.nights,
  quoted: z.boolean().describe("The selling price was named, and stays when the net changes"),
  notes: z.string(),
  guests: z.array(z.object({ roomIndex: z.number(), fullName: z.string(), isLead: z.boolean() })),
  history: z.array(statusEventSchema),
  requests: z.array(linkedRequestSchema),
  rebookedFrom: rebookingLink,
  rebookedTo: rebookingLink,
});

/** What a history entry's `changes` can name. */
export type ReservationChange =
  | "guests"
  | "notes"
  | "visibility"
  | "clientReference"
  | "sellingPrice"
  | "noShow"
  | "totalPrice"
  | "owner"
  | "rebooked";

export type PriceDrop = z.output<typeof priceDropSchema>;
export type ReservationSummary = z.output<typeof reservationSummarySchema>;
export type Reservation = z.output<typeof reservationSchema>;
