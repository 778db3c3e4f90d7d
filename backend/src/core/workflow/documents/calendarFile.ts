import { boardNames } from "@staydesk/domain/catalog/schemas";
import type { CalendarDate } from "@staydesk/domain/common/dates";
import { createEvent, type DateArray } from "ics";
import type { Context } from "../../context";
import { bookedReservation } from "../../reservations/detail";
import { partyText, placeText } from "./wording";

/** A whole day, which no calendar shifts to its own zone. */
function wholeDay(date: CalendarDate): DateArray {
  const day = new Date(date);
  return [day.getUTCFullYear(), day.getUTCMonth() + 1, day.getUTCDate()];
}

export async function calendarFile(context: Context, id: string) {
  const stay = await bookedReservation(context, id);
  const { hotel, number } = stay;
  const { value, error } = createEvent({
    productId: "Staydesk",
    // With the same uid and a higher sequence, a second import updates the event.
    uid: `${stay.id}@staydesk`,
    sequence: stay.version,
    status: "CONFIRMED",
    start: wholeDay(stay.checkIn),
    end: wholeDay(stay.checkOut),
    title: `${hotel.name}: ${stay.leadGuest}`,
    location: `${hotel.address}, ${placeText(hotel)}`,
    description: [
      `Booking number ${number}`,
      `${stay.roomType}, ${boardNames[stay.board]}`,
      partyText(stay),
      `Booked by ${context.company.legalName}`,
    ].join("\n"),
  });
  if (!value) throw error;
  return { fileName: `stay-${number}.ics`, content: value };
}
