import { z } from "zod";
import { MAX_ADULTS, MAX_ROOMS, type Party } from "../catalog/stay";
import { requiredLine, wholeNumber } from "../common/fields";

export const guestName = requiredLine(120, "Enter the guest's name");

export const guestSchema = z.object({
  roomIndex: wholeNumber(0, MAX_ROOMS - 1),
  fullName: guestName,
  isLead: z.boolean(),
});

export type Guest = z.output<typeof guestSchema>;

export const guestList = z.array(guestSchema).max(MAX_ROOMS * MAX_ADULTS);

export function guestListFault(guests: Guest[], { rooms, adults }: Party): string | undefined {
  if (guests.some((guest) => guest.roomIndex >= rooms)) return "A guest is in a room not booked";
  for (let room = 0; room < rooms; room++) {
    const inRoom = guests.filter((guest) => guest.roomIndex === room);
    if (inRoom.filter((guest) => guest.isLead).length !== 1) {
      return "Each room needs exactly one lead guest";
    }
    if (inRoom.length > adults) return "A room has more guests than adults booked";
  }
  return undefined;
}

/** Room by room, each lead guest first. */
export const inRoomOrder = (guests: Guest[]): Guest[] =>
  [...guests].sort((a, b) => a.roomIndex - b.roomIndex || Number(b.isLead) - Number(a.isLead));
