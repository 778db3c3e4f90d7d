import { z } from "zod";
import { hotelOffersSchema } from "../catalog/endpoints";
import { checkStayLength } from "../catalog/stay";
import { endpoint } from "../common/endpoint";
import { idempotencyKey, idParams } from "../common/fields";
import { pageOf, pageQuery } from "../common/paging";
import {
  cancellationSchema,
  holdConfirmationSchema,
  newReservationSchema,
  noShowSchema,
  rebookingSchema,
  reservationEditSchema,
  reservationFiltersSchema,
  stayDatesSchema,
} from "./inputs";
import { reservationSchema, reservationSummarySchema } from "./schemas";

const changesOne = { params: idParams, reply: reservationSchema, idempotent: true } as const;

export const createReservation = endpoint({
  method: "POST",
  path: "/reservations",
  summary: "Confirm or hold an offer, if its price is still the one shown",
  body: newReservationSchema,
  reply: reservationSchema,
  creates: true,
  idempotent: true,
});

export const listReservations = endpoint({
  method: "GET",
  path: "/reservations",
  summary: "The reservations that the caller may see",
  query: reservationFiltersSchema.extend(pageQuery.shape),
  reply: pageOf(reservationSummarySchema),
});

export const getReservation = endpoint({
  method: "GET",
  path: "/reservations/:id",
  summary: "One reservation, with its guests and history",
  params: idParams,
  reply: reservationSchema,
});

export const findAttempt = endpoint({
  method: "GET",
  path: "/reservations/attempts/:key",
  summary: "What the caller booked with an idempotency key. It never books",
  params: z.object({ key: idempotencyKey }),
  reply: reservationSchema,
});

export const editReservation = endpoint({
  ...changesOne,
  method: "PATCH",
  path: "/reservations/:id",
  summary: "Amend guests or notes, or change visibility, client reference or selling price",
  body: reservationEditSchema,
});

export const cancelReservation = endpoint({
  ...changesOne,
  method: "POST",
  path: "/reservations/:id/cancel",
  summary: "Cancel a reservation or release a hold",
  body: cancellationSchema,
});

export const confirmHold = endpoint({
  ...changesOne,
  method: "POST",
  path: "/reservations/:id/confirm",
  summary: "Confirm a hold, if its price is still the one shown",
  body: holdConfirmationSchema,
});

export const getRebookOffers = endpoint({
  method: "GET",
  path: "/reservations/:id/offers",
  summary: "The same hotel's offers, counting this reservation's rooms as available",
  params: idParams,
  query: stayDatesSchema.superRefine(checkStayLength),
  reply: hotelOffersSchema,
});

export const rebookReservation = endpoint({
  ...changesOne,
  method: "POST",
  path: "/reservations/:id/rebook",
  summary: "Cancel a reservation and book its replacement, both or neither",
  body: rebookingSchema,
  creates: true,
});

export const noteNoShow = endpoint({
  ...changesOne,
  method: "POST",
  path: "/reservations/:id/no-show",
  summary: "Note, or take back, that the guests did not arrive",
  body: noShowSchema,
});
