import type { Actor } from "../accounts/schemas";
import { cancelsFree } from "../catalog/pricing";
import type { StayDates } from "../catalog/stay";
import type { CalendarDate } from "../common/dates";

export const reservationStatuses = [
  "pending",
  "confirmed",
  "amended",
  "cancelled",
  "completed",
] as const;

export type ReservationStatus = (typeof reservationStatuses)[number];

const NEXT_STATUSES: Record<ReservationStatus, ReservationStatus[]> = {
  pending: ["confirmed", "cancelled"],
  confirmed: ["amended", "cancelled", "completed"],
  amended: ["amended", "cancelled", "completed"],
  cancelled: [],
  completed: [],
};

export const canBecome = (from: ReservationStatus, to: ReservationStatus) =>
  NEXT_STATUSES[from].includes(to);

export const hasEnded = (status: ReservationStatus) => NEXT_STATUSES[status].length === 0;

/** Booked for good: neither a hold nor cancelled. */
export const isBooked = (status: ReservationStatus) =>
  status !== "pending" && status !== "cancelled";

interface Terms {
  status: ReservationStatus;
  checkIn: CalendarDate;
  freeCancelUntil: CalendarDate | null;
}

/** What Cancel would do on `today`, the hotel's day. `charged` means the full total. */
export function cancellationOutcome(terms: Terms, today: CalendarDate) {
  if (hasEnded(terms.status)) return "ended";
  if (terms.status === "pending") return "free";
  if (today > terms.checkIn) return "too_late";
  return cancelsFree(terms, today) ? "free" : "charged";
}

export const canNoteNoShow = ({ status, checkIn }: Terms, today: CalendarDate) =>
  isBooked(status) && today >= checkIn;

type PricedStay = StayDates & { hotelId: string; currency: string };

/** A price quoted to the client survives a rebooking for as long as it is for the same stay. */
export const keepsQuote = (old: PricedStay & { quoted: boolean }, next: PricedStay) =>
  old.quoted &&
  (["hotelId", "currency", "checkIn", "checkOut"] as const).every(
    (field) => old[field] === next[field]
  );

/** Visibility, client reference and selling price are for the owner or an admin to change. */
export const canManage = (actor: Actor, { ownerId }: { ownerId: string }) =>
  actor.role === "admin" || actor.id === ownerId;
