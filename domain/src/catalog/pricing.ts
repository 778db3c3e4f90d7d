import { plusDays, type CalendarDate } from "../common/dates";
import type { MinorUnits } from "../common/money";
import type { Party } from "./stay";

/** An offer's nights as columns, so that search can pass typed arrays. Rate 0 is an unpriced night. */
export interface NightColumns {
  rate: ArrayLike<MinorUnits>;
  roomsLeft: ArrayLike<number>;
  maxAdults: ArrayLike<number>;
}

/** What the party pays for `nights` nights from index `first`, or undefined if any cannot be sold. */
export function stayTotal(
  { rate, roomsLeft, maxAdults }: NightColumns,
  first: number,
  nights: number,
  { rooms, adults }: Party
): MinorUnits | undefined {
  let perRoom = 0;
  for (let night = first; night < first + nights; night++) {
    const price = rate[night] ?? 0;
    if (price === 0 || roomsLeft[night]! < rooms || maxAdults[night]! < adults) return undefined;
    perRoom += price;
  }
  return perRoom * rooms;
}

/** The last day of free cancellation, by the strictest night of the stay. */
export const freeCancelUntil = (checkIn: CalendarDate, freeCancelDays: number[]): CalendarDate =>
  plusDays(checkIn, -Math.max(...freeCancelDays));

export const cancelsFree = (terms: { freeCancelUntil: CalendarDate | null }, today: CalendarDate) =>
  terms.freeCancelUntil !== null && today <= terms.freeCancelUntil;
