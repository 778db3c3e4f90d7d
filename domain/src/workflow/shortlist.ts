import { z } from "zod";
import { hotelPlaceSchema, offerTermsSchema } from "../catalog/schemas";
import { checkStayLength, stayFields } from "../catalog/stay";
import { id, version } from "../common/fields";
import { markupPercent } from "../common/markup";
import { reservationStatuses } from "../reservations/rules";

export const MAX_OPTIONS = 5;

const pricedTerms = z.object({
  total: z.string().describe("Net"),
  freeCancelUntil: z.string().nullable(),
});

/** An offer for one stay, put before a client. */
const optionSchema = offerTermsSchema
  .pick({ supplier: true, roomType: true, board: true, currency: true })
  .extend({
    id: z.string(),
    offerId: z.string(),
    hotel: hotelPlaceSchema,
    checkIn: z.string(),
    checkOut: z.string(),
    rooms: z.number(),
    adults: z.number(),
    sellingPrice: z.string().describe("It stays when the net changes, until the agent reprices"),
    priced: pricedTerms.describe("The terms that the selling price was worked out from"),
    current: pricedTerms.nullable().describe("The terms now. Null if it can no longer be booked"),
    reservation: z
      .object({ id: z.string(), number: z.string(), status: z.enum(reservationStatuses) })
      .nullable()
      .describe("The request's reservation or hold of this option"),
  });

export const shortlistSchema = z.object({
  request: z.object({ id: z.string(), number: z.number(), clientName: z.string() }),
  markup: z.string().describe("A percentage"),
  version: z.number(),
  checkedAt: z.string(),
  options: z.array(optionSchema),
});

export const newOptionSchema = z
  .object({ offerId: id, ...stayFields })
  .superRefine(checkStayLength);

export const shortlistEditSchema = z.object({
  version,
  markup: markupPercent.optional(),
  reprice: z.boolean().default(false).describe("Work the selling prices out from today's terms"),
});

export type Option = z.output<typeof optionSchema>;
export type Shortlist = z.output<typeof shortlistSchema>;
export type NewOption = z.output<typeof newOptionSchema>;
export type ShortlistEdit = z.output<typeof shortlistEditSchema>;

export const isSameOption = (a: NewOption, b: NewOption) =>
  (["offerId", "checkIn", "checkOut", "rooms", "adults"] as const).every(
    (field) => a[field] === b[field]
  );

/** What the re-check found. */
export function optionState({ priced, current, reservation }: Option) {
  if (reservation) return "taken";
  if (!current) return "gone";
  const isAsPriced =
    current.total === priced.total && current.freeCancelUntil === priced.freeCancelUntil;
  return isAsPriced ? "unchanged" : "changed";
}
