import type { StayDates } from "@staydesk/domain/catalog/stay";
import { dayIn } from "@staydesk/domain/common/dates";
import { toAmount } from "@staydesk/domain/common/money";
import { Refusal } from "@staydesk/domain/refusal";
import type { Rebooking } from "@staydesk/domain/reservations/inputs";
import { canManage, hasEnded, keepsQuote } from "@staydesk/domain/reservations/rules";
import { lockCompany } from "../accounts/lockCompany";
import { findHotel, lockHotel, requireCheckInAhead } from "../catalog/hotels";
import { hotelOffers } from "../catalog/offers";
import type { Context } from "../context";
import { carryLinksOver } from "../requests/links";
import { book } from "./book";
import { agreedCharge, endAsCancelled } from "./cancel";
import { requireCurrent, requireLive } from "./change";
import { guestsOf } from "./guests";
import { findOffer, quotedSelling } from "./terms";
import { findReservationRow } from "./visibility";

export async function rebookOffers(context: Context, id: string, dates: StayDates) {
  const row = await findReservationRow(context, id);
  const own = hasEnded(row.status) ? undefined : row;
  return hotelOffers(context, row.hotelId, { ...row, ...dates }, own);
}

/**
 * Books the replacement and cancels the old stay, in the caller's transaction. A hold is replaced
 * by a hold: trying other dates must not commit the agency.
 */
export async function rebook(context: Context, id: string, input: Rebooking) {
  const { db, scope, user, now } = context;
  const old = await findReservationRow(context, id);
  const offer = await findOffer(db, input.offerId);
  const quoted = quotedSelling(input.sellingPrice, offer.currency);
  requireCheckInAhead((await findHotel(db, offer.hotelId)).timezone, input.checkIn, now);
  await requireCurrent(old, input.version, context);
  requireLive(old, context);
  if (quoted && !canManage(user, old)) throw new Refusal("admin_required");

  await lockCompany(context);
  for (const hotelId of [old.hotelId, offer.hotelId].sort()) await lockHotel(db, hotelId);
  const { timezone } = await findHotel(db, old.hotelId);
  const charge = agreedCharge(old, dayIn(timezone, now), input);

  const { rooms, adults, visibility, clientReference, notes } = old;
  const hold = old.status === "pending";
  const carried = { rooms, adults, visibility, clientReference, notes, hold };
  const standingQuote = keepsQuote({ ...old, quoted: old.markup === null }, { ...offer, ...input })
    ? toAmount(old.sellingPrice, old.currency)
    : undefined;
  const sellingPrice = input.sellingPrice ?? standingQuote;
  const guests = await guestsOf(scope, id);
  const nextId = await book(context, { ...input, ...carried, guests, sellingPrice }, old);
  await endAsCancelled(context, old, charge, nextId);
  // Requests are written after the reservation, as in a hand-over, so the two cannot deadlock.
  await carryLinksOver(context, id, nextId);
  return nextId;
}
