import { cancelsFree } from "@staydesk/domain/catalog/pricing";
import { dayIn, endOfDayIn } from "@staydesk/domain/common/dates";
import { toBasisPoints } from "@staydesk/domain/common/markup";
import { notFound, Refusal } from "@staydesk/domain/refusal";
import { holdExpiry, MAX_HOLDS } from "@staydesk/domain/reservations/holds";
import type { NewReservation } from "@staydesk/domain/reservations/inputs";
import { deadlineReminder, holdReminder } from "@staydesk/domain/workflow/attention";
import { customAlphabet } from "nanoid";
import type { Database } from "#infrastructure/database/database";
import type { NewRow } from "#infrastructure/database/scope";
import type { ReservationRow } from "#infrastructure/database/tables/reservations";
import { newId } from "#infrastructure/ids";
import { lockCompany } from "../accounts/lockCompany";
import { lockHotel, requireCheckInAhead } from "../catalog/hotels";
import { takeRooms } from "../catalog/stock";
import type { Context } from "../context";
import { recordStatusEvent } from "../records/history";
import { indexWords } from "../records/wordSearch";
import { carryLinksOver, link } from "../requests/links";
import { addGuests, listColumns } from "./guests";
import { frozenTerms, markedUpSelling, priceAsShown, quotedSelling } from "./terms";

/** Random, so that it reveals no count, and without 0, O, 1 and I, so that it can be read out. */
const newBookingNumber = customAlphabet("23456789ABCDEFGHJKLMNPQRSTUVWXYZ", 8);

export const findOffer = (db: Database, offerId: string) =>
  db
    .selectFrom("offers")
    .select(["hotelId", "currency"])
    .where("id", "=", offerId)
    .executeTakeFirstOrThrow(notFound);

async function requireRoomForHold({ scope, now }: Context) {
  const { holds } = await scope
    .select("reservations")
    .select((row) => row.fn.countAll<number>().as("holds"))
    .where("status", "=", "pending")
    .where("dueAt", ">", now)
    .executeTakeFirstOrThrow();
  if (holds >= MAX_HOLDS) throw new Refusal("too_many_holds");
}

type Unnumbered = Omit<NewRow<"reservations">, "number" | "leadGuest" | "searchText">;

async function insertNumbered({ scope }: Context, row: Unnumbered, booking: NewReservation) {
  for (;;) {
    const number = newBookingNumber();
    const listed = listColumns(number, booking.clientReference, booking.guests);
    const inserted = await scope
      .insert("reservations", { ...row, ...listed, number })
      .onConflict((conflict) => conflict.column("number").doNothing())
      .returning("id")
      .executeTakeFirst();
    if (inserted)
      return indexWords(scope, { kind: "reservation", recordId: row.id }, listed.searchText);
  }
}

/** Confirms or holds an offer, and returns the new id. `replaces` is the reservation being rebooked. */
export async function book(context: Context, booking: NewReservation, replaces?: ReservationRow) {
  const { db, scope, user, company, now } = context;
  const { offerId, checkIn, checkOut, rooms, adults, hold } = booking;

  if (hold) await lockCompany(context);
  const { timezone } = await lockHotel(db, (await findOffer(db, offerId)).hotelId);
  requireCheckInAhead(timezone, checkIn, now);
  const offer = await priceAsShown(db, booking, replaces);
  const terms = frozenTerms(offer, timezone);

  let dueAt = endOfDayIn(timezone, checkOut);
  if (hold) {
    if (!terms.freeCancelEndsAt || !cancelsFree(offer, dayIn(timezone, now))) {
      throw new Refusal("not_holdable");
    }
    if (!replaces) await requireRoomForHold(context);
    dueAt = holdExpiry(now, terms.freeCancelEndsAt);
  }

  const { hotelId, supplier, roomType, board, currency } = offer;
  const id = newId();
  const status = hold ? "pending" : "confirmed";
  const selling = booking.sellingPrice
    ? quotedSelling(booking.sellingPrice, currency)
    : markedUpSelling(offer.total, toBasisPoints(company.defaultMarkup));
  const row: Unnumbered = {
    id,
    createdBy: user.id,
    ownerId: replaces?.ownerId ?? user.id,
    visibility: booking.visibility,
    status,
    hotelId,
    offerId,
    supplier,
    roomType,
    board,
    currency,
    checkIn,
    checkInEndsAt: endOfDayIn(timezone, checkIn),
    checkOut,
    rooms,
    adults,
    ...terms,
    ...selling,
    noShow: 0,
    clientReference: booking.clientReference,
    notes: booking.notes,
    rebookedFrom: replaces?.id ?? null,
    dueAt,
    remindAt: hold ? holdReminder(dueAt) : deadlineReminder(terms),
    checkedHotelVersion: 0,
    priceDrop: null,
    version: 1,
    createdAt: now,
    updatedAt: now,
  };

  await takeRooms(db, booking);
  await insertNumbered(context, row, booking);
  await addGuests(scope, id, booking.guests);
  await recordStatusEvent(context, {
    entityType: "reservation",
    entityId: id,
    fromStatus: null,
    toStatus: status,
    changes: replaces ? ["rebooked"] : [],
  });
  if (booking.requestId) await link(context, booking.requestId, id);
  if (replaces) await carryLinksOver(context, replaces.id, id);
  return id;
}
