import { endOfDayIn } from "@staydesk/domain/common/dates";
import { toBasisPoints } from "@staydesk/domain/common/markup";
import type { NewReservation } from "@staydesk/domain/reservations/inputs";
import { deadlineReminder, holdReminder } from "@staydesk/domain/workflow/attention";
import type { ReservationRow } from "#infrastructure/database/tables/reservations";
import { newId } from "#infrastructure/ids";
import { lockCompany } from "../accounts/lockCompany";
import { lockHotel, requireCheckInAhead } from "../catalog/hotels";
import { takeRooms } from "../catalog/stock";
import type { Context } from "../context";
import { recordStatusEvent } from "../records/history";
import { link } from "../requests/links";
import { expiryOfNewHold, requireHoldAllowance } from "./holds";
import { insertReservation } from "./insert";
import { findOffer, frozenTerms, markedUpSelling, priceAsShown, quotedSelling } from "./terms";

/** Confirms or holds an offer, and returns the new id. `replaces` is the reservation being rebooked. */
export async function book(context: Context, booking: NewReservation, replaces?: ReservationRow) {
  const { db, scope, user, company, now } = context;
  const { offerId, checkIn, checkOut, rooms, adults, hold, requestId } = booking;
  const { hotelId, currency } = await findOffer(db, offerId);
  const quoted = quotedSelling(booking.sellingPrice, currency);

  if (hold || requestId) await lockCompany(context);
  const { timezone } = await lockHotel(db, hotelId);
  requireCheckInAhead(timezone, checkIn, now);
  const offer = await priceAsShown(db, booking, replaces);
  const terms = frozenTerms(offer, timezone);
  const dueAt = hold ? expiryOfNewHold(terms, now) : endOfDayIn(timezone, checkOut);
  if (hold && !replaces) await requireHoldAllowance(context);

  const id = newId();
  const status = hold ? "pending" : "confirmed";
  await takeRooms(db, booking);
  await insertReservation(scope, booking.guests, {
    id,
    // Statements credit the sale, which a colleague does not take over by rebooking it.
    createdBy: replaces?.createdBy ?? user.id,
    ownerId: replaces?.ownerId ?? user.id,
    visibility: booking.visibility,
    status,
    hotelId,
    offerId,
    supplier: offer.supplier,
    roomType: offer.roomType,
    board: offer.board,
    currency,
    checkIn,
    checkInEndsAt: endOfDayIn(timezone, checkIn),
    checkOut,
    rooms,
    adults,
    ...terms,
    ...(quoted ?? markedUpSelling(offer.total, toBasisPoints(company.defaultMarkup))),
    noShow: 0,
    clientReference: booking.clientReference,
    notes: booking.notes,
    rebookedFrom: replaces?.id ?? null,
    dueAt,
    remindAt: hold ? holdReminder(dueAt) : deadlineReminder(terms),
    priceDrop: null,
    version: 1,
    createdAt: now,
    updatedAt: now,
  });
  await recordStatusEvent(context, {
    entityType: "reservation",
    entityId: id,
    fromStatus: null,
    toStatus: status,
    changes: replaces ? ["rebooked"] : [],
  });
  if (requestId) await link(context, requestId, id);
  return id;
}
