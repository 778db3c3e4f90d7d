import type { Stay } from "@staydesk/domain/catalog/stay";
import type { NewReservation } from "@staydesk/domain/reservations/inputs";
import { signedInUserId, useSessionStore } from "./session";

export type BookingDraft = Pick<
  NewReservation,
  "guests" | "clientReference" | "notes" | "visibility"
>;

type Trip = Stay & { hotelId: string; requestId?: string };

/** Guests and details on their way to the next offer. They hold names, so they stay in memory. */
let kept: { trip: Trip; draft: BookingDraft } | undefined;

/** The agent may try another hotel or other dates. Both at once is somebody else's trip. */
function isSameTrip(a: Trip, b: Trip) {
  const same = (...fields: (keyof Trip)[]) => fields.every((field) => a[field] === b[field]);
  return same("rooms", "adults", "requestId") && (same("hotelId") || same("checkIn", "checkOut"));
}

export function keepDraft(
  trip: Trip,
  { guests, clientReference, notes, visibility }: BookingDraft
) {
  kept = { trip, draft: { guests, clientReference, notes, visibility } };
}

export const draftFor = (trip: Trip) =>
  kept && isSameTrip(kept.trip, trip) ? kept.draft : undefined;

export function dropDraft() {
  kept = undefined;
}

useSessionStore.subscribe((session) => {
  if (!signedInUserId(session)) dropDraft();
});
