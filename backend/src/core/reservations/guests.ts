import { inRoomOrder, type Guest } from "@staydesk/domain/reservations/guests";
import type { CompanyScope } from "#infrastructure/database/scope";
import { toFlag } from "#infrastructure/database/tables/columns";
import { newId } from "#infrastructure/ids";
import { searchTextOf } from "../records/wordSearch";

export async function guestsOf(scope: CompanyScope, reservationId: string): Promise<Guest[]> {
  const rows = await scope
    .select("guests")
    .select(["roomIndex", "fullName", "isLead"])
    .where("reservationId", "=", reservationId)
    .orderBy("id")
    .execute();
  return rows.map((row) => ({ ...row, isLead: row.isLead === 1 }));
}

export function addGuests(scope: CompanyScope, reservationId: string, guests: Guest[]) {
  const rows = inRoomOrder(guests).map((guest) => ({
    ...guest,
    id: newId(),
    reservationId,
    isLead: toFlag(guest.isLead),
  }));
  return scope.insert("guests", ...rows).execute();
}

export async function replaceGuests(scope: CompanyScope, reservationId: string, guests: Guest[]) {
  await scope.delete("guests").where("reservationId", "=", reservationId).execute();
  await addGuests(scope, reservationId, guests);
}

/** The columns that let the list show and find a reservation without reading its guests. */
export const listColumns = (number: string, clientReference: string, guests: Guest[]) => ({
  leadGuest: inRoomOrder(guests)[0]?.fullName ?? "",
  searchText: searchTextOf(number, clientReference, ...guests.map((guest) => guest.fullName)),
});
