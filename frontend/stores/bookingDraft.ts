import type { Stay } from "@staydesk/domain/catalog/stay";
import { inRoomOrder } from "@staydesk/domain/reservations/guests";
import type { NewReservation } from "@staydesk/domain/reservations/inputs";
import { signedInUserId, useSessionStore } from "./session";

export type BookingDraft = Pick<
  NewReservation,
  "guests" | "clientReference" | "notes" | "visibility"
>;

type Trip = Stay & { hotelId: string; requestId?: string };

/** Guests and details on their way to the next offer. They hold names, so they stay in memory. */
let kept: { trip: Trip; draft: BookingDraft } | undefined;

/** The agent may try another hotel or another stay. Both at once is somebody else's trip. */
function isSameTrip(a: Trip, b: Trip) {
  const same = (...fields: (keyof Trip)[]) => fields.every((field) => a[field] === b[field]);
  return same("requestId") && (same("hotelId") || same("checkIn", "checkOut", "rooms", "adults"));
}

/** As many of the guests as the party has beds for, and a blank lead for each new room. */
const fitted = (guests: BookingDraft["guests"], { rooms, adults }: Stay) =>
  Array.from({ length: rooms }, (_, roomIndex) => {
    const inRoom = inRoomOrder(guests).filter((guest) => guest.roomIndex === roomIndex);
    return inRoom.length > 0 ? inRoom.slice(0, adults) : { roomIndex, fullName: "", isLead: true };
  }).flat();

export function keepDraft(
  trip: Trip,
  { guests, clientReference, notes, visibility }: BookingDraft
) {
  kept = { trip, draft: { guests, clientReference, notes, visibility } };
}

export function draftFor(trip: Trip): BookingDraft | undefined {
  if (!kept || !isSameTrip(kept.trip, trip)) return undefined;
  return { ...kept.draft, guests: fitted(kept.draft.guests, trip) };
}

export function dropDraft() {
  kept = undefined;
}

useSessionStore.subscribe((session) => {
  if (!signedInUserId(session)) dropDraft();
});
