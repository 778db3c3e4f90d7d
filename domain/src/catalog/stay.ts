import { z } from "zod";
import { daysBetween, type CalendarDate } from "../common/dates";
import { calendarDate, queryNumber, wholeNumber } from "../common/fields";

export const MAX_NIGHTS = 30;
export const MAX_ROOMS = 9;
export const MAX_ADULTS = 4;

export const CHECK_IN_PASSED = "Check-in must be today or later";

export interface StayDates {
  checkIn: CalendarDate;
  checkOut: CalendarDate;
}

export interface Party {
  rooms: number;
  /** Per room. */
  adults: number;
}

export type Stay = StayDates & Party;

export const stayFields = {
  checkIn: calendarDate,
  checkOut: calendarDate,
  rooms: wholeNumber(1, MAX_ROOMS),
  adults: wholeNumber(1, MAX_ADULTS),
};

export const stayQueryFields = {
  ...stayFields,
  rooms: queryNumber(stayFields.rooms),
  adults: queryNumber(stayFields.adults),
};

export const nightCount = ({ checkIn, checkOut }: StayDates) => daysBetween(checkIn, checkOut);

export function checkOutFault(dates: StayDates): string | undefined {
  const nights = nightCount(dates);
  if (nights < 1) return "Check-out must be after check-in";
  if (nights > MAX_NIGHTS) return `A stay is at most ${MAX_NIGHTS} nights`;
  return undefined;
}

export function checkStayLength(dates: StayDates, context: z.RefinementCtx) {
  const message = checkOutFault(dates);
  if (message) context.addIssue({ code: "custom", path: ["checkOut"], message });
}

export const stayQuery = z.object(stayQueryFields).superRefine(checkStayLength);
