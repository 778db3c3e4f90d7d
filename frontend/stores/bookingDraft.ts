import type { Stay } from "@staydesk/domain/catalog/stay";
import type { NewReservation } from "@staydesk/domain/reservations/inputs";
import { signedInUserId, useSessionStore } from "./session";

export type BookingDraft = Pick<
  NewReservation,
  "guests" | "clientReference" | "notes" | "visibility"
>;

type Trip = Stay & { requestId?: string };

/** What was typed for an offer that the agent then left for another. It holds names, so it stays in memory. */
let kept: { trip: string; draft: BookingDraft } | undefined;

const tripKey = ({ checkIn, checkOut, rooms, adults, requestId }: Trip) =>
  [checkIn, checkOut, rooms, adults, requestId].join();

export function keepDraft(trip: Trip, draft: BookingDraft) {
  kept = { trip: tripKey(trip), draft };
}

/** Other dates, another party or another request are somebody else's trip. */
export const draftFor = (trip: Trip) => (kept?.trip === tripKey(trip) ? kept.draft : undefined);

export function dropDraft() {
  kept = undefined;
}

useSessionStore.subscribe((session) => {
  if (!signedInUserId(session)) dropDraft();
});
