import { leadGuests, reserve } from "../support/bookings";
import { logRequest } from "../support/requests";

/** Written all over the owner's private records. No reply to anyone else may hold it. */
export const PRIVATE = "Hushhush";

export const privateReservation = ({ owner, offer }, overrides) =>
  reserve(owner, offer, {
    visibility: "own",
    guests: leadGuests(1, `Gwen ${PRIVATE}`),
    clientReference: PRIVATE,
    ...overrides,
  });

export const privateRequest = ({ owner }, overrides) =>
  logRequest(owner, { visibility: "own", clientName: PRIVATE, subject: PRIVATE, ...overrides });

export async function addPrivateRecords(world) {
  const { id } = await privateReservation(world);
  await privateRequest(world, { reservationId: id });
}
