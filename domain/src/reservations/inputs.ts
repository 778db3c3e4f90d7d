import { z } from "zod";
import { checkStayLength, stayFields } from "../catalog/stay";
import {
  amount,
  calendarDate,
  id,
  line,
  paragraphs,
  searchText,
  version,
  visibility,
} from "../common/fields";
import { guestList, guestListFault } from "./guests";
import { reservationStatuses } from "./rules";

export const clientReference = line(80);
export const reservationNotes = paragraphs(2000);

/** What the agent was shown. Anything else on the server is `price_changed`. */
const expectedTerms = {
  expectedTotal: amount,
  expectedFreeCancelUntil: z.iso.date().nullable().optional(),
};

const quotedPrice = amount.optional().describe("A quoted price, in place of the default markup");

export const newReservationSchema = z
  .object({
    offerId: id,
    ...stayFields,
    ...expectedTerms,
    guests: guestList,
    visibility,
    clientReference: clientReference.default(""),
    notes: reservationNotes.default(""),
    sellingPrice: quotedPrice,
    requestId: id.nullish(),
    hold: z.boolean().default(false),
  })
  .superRefine((booking, context) => {
    checkStayLength(booking, context);
    const message = guestListFault(booking.guests, booking);
    if (message) context.addIssue({ code: "custom", path: ["guests"], message });
  });

const frozen = z.never("Only guests and notes can be amended. Rebook to change this").optional();

export const reservationEditSchema = z.object({
  version,
  guests: guestList.optional(),
  notes: reservationNotes.optional(),
  visibility: visibility.optional(),
  clientReference: clientReference.optional(),
  sellingPrice: amount.optional(),
  checkIn: frozen,
  checkOut: frozen,
  rooms: frozen,
  adults: frozen,
});

export const cancellationSchema = z.object({ version, acceptCharge: z.boolean().default(false) });

export const holdConfirmationSchema = z.object({
  version,
  ...expectedTerms,
  sellingPrice: quotedPrice,
});

export const stayDatesSchema = z.object({ checkIn: calendarDate, checkOut: calendarDate });

export const rebookingSchema = cancellationSchema
  .extend({ offerId: id, ...stayDatesSchema.shape, ...expectedTerms, sellingPrice: quotedPrice })
  .superRefine(checkStayLength);

export const noShowSchema = z.object({ version, noShow: z.boolean() });

export const attentionKinds = ["holds", "deadlines", "arrivals", "priceDrops"] as const;
export type AttentionKind = (typeof attentionKinds)[number];

export const reservationFiltersSchema = z.object({
  status: z.enum(reservationStatuses).optional(),
  from: calendarDate.optional().describe("The earliest check-in"),
  to: calendarDate.optional().describe("The latest check-in"),
  scope: z.enum(["mine", "company"]).default("company"),
  q: searchText.optional().describe("Any guest, the client reference or the booking number"),
  attention: z.enum(attentionKinds).optional(),
  sort: z.enum(["newest", "checkIn"]).default("newest"),
});

export type NewReservation = z.output<typeof newReservationSchema>;
export type ReservationEdit = z.output<typeof reservationEditSchema>;
export type Cancellation = z.output<typeof cancellationSchema>;
export type HoldConfirmation = z.output<typeof holdConfirmationSchema>;
export type Rebooking = z.output<typeof rebookingSchema>;
export type NoShowNote = z.output<typeof noShowSchema>;
export type ReservationFilters = z.output<typeof reservationFiltersSchema>;
export type ExpectedTerms = Pick<NewReservation, keyof typeof expectedTerms>;
