import { randomUUID } from "node:crypto";
import { dayIn, endOfDayIn } from "@staydesk/domain/common/dates";
import { notFound, Refusal } from "@staydesk/domain/refusal";
import {
  cancelReservation,
  confirmHold,
  createReservation,
  editReservation,
  findAttempt,
  getReservation,
  listReservations,
} from "@staydesk/domain/reservations/endpoints";
import { inRoomOrder } from "@staydesk/domain/reservations/guests";
import { holdExpiry } from "@staydesk/domain/reservations/holds";
import { canBecome, cancellationOutcome, hasEnded } from "@staydesk/domain/reservations/rules";
import { matches, priced } from "./catalog";
import { byId, inDays, offers, pageOf } from "./world";

const now = () => new Date().toISOString();

/** A valid body for `createReservation`: three nights at the flexible offer, for 360.00. */
export const sampleBooking = (changes) => ({
  offerId: offers.flexible.id,
  checkIn: inDays(30),
  checkOut: inDays(33),
  rooms: 1,
  adults: 2,
  expectedTotal: "360.00",
  guests: [{ roomIndex: 0, fullName: "Greta Guest", isLead: true }],
  visibility: "company",
  ...changes,
});

export const visibleTo = (user, records) =>
  records.filter(
    ({ companyId, visibility, createdBy, ownerId, assigneeId }) =>
      companyId === user.companyId &&
      (user.role === "admin" ||
        visibility === "company" ||
        [createdBy, ownerId, assigneeId].includes(user.id))
  );

/** The caller's record, at the version that the body names. */
export function findRecord(records, { user, params, body }) {
  const record = byId(visibleTo(user, records), params.id);
  if (!record) throw notFound();
  if ((body?.version ?? record.version) !== record.version) throw new Refusal("version_conflict");
  return record;
}

/** No colleague is to blame for a stale version of what the caller has ended. */
function findToChange(context) {
  const { status, history } = findRecord(context.world.reservations, { ...context, body: {} });
  if (hasEnded(status) && history.at(-1).byUser === context.user.id) {
    throw new Refusal("invalid_state");
  }
  return findRecord(context.world.reservations, context);
}

export function moveTo(record, toStatus, user, changes = []) {
  const event = { fromStatus: record.status ?? null, toStatus, at: now(), changes };
  return Object.assign(record, {
    status: toStatus,
    history: [...(record.history ?? []), { ...event, byUser: user.id, byName: user.fullName }],
    version: (record.version ?? 0) + 1,
    updatedAt: event.at,
  });
}

const guestFields = (guests) => ({ guests, leadGuest: inRoomOrder(guests)[0].fullName });

export function book({ world, user, body }) {
  const offer = priced(world, byId(world.offers, body.offerId), body);
  if (!offer) throw new Refusal("unavailable");
  const { total, freeCancelUntil, currency } = offer;
  if (total !== body.expectedTotal) {
    throw new Refusal("price_changed", { total, freeCancelUntil, currency });
  }
  const hotel = byId(world.hotels, offer.hotelId);
  const reservation = {
    ...offer,
    ...body,
    ...guestFields(body.guests),
    id: randomUUID(),
    number: `SAMPLE${world.reservations.length + 22}`,
    companyId: user.companyId,
    createdBy: user.id,
    ownerId: user.id,
    ownerName: user.fullName,
    hotel,
    totalPrice: total,
    sellingPrice: body.sellingPrice ?? total,
    quoted: body.sellingPrice !== undefined,
    holdExpiresAt: body.hold
      ? holdExpiry(now(), endOfDayIn(hotel.timezone, freeCancelUntil))
      : null,
    cancellationCharge: null,
    noShow: false,
    requests: [],
    rebookedFrom: null,
    rebookedTo: null,
    createdAt: now(),
  };
  world.reservations.unshift(reservation);
  return moveTo(reservation, body.hold ? "pending" : "confirmed", user);
}

export function cancel(context) {
  const reservation = findToChange(context);
  const { hotel, totalPrice, currency } = reservation;
  const outcome = cancellationOutcome(reservation, dayIn(hotel.timezone, now()));
  if (outcome === "ended") throw new Refusal("invalid_state");
  if (outcome === "too_late") throw new Refusal("too_late");
  if (outcome === "charged") {
    if (!context.body.acceptCharge) {
      throw new Refusal("charge_not_accepted", { charge: totalPrice, currency });
    }
    reservation.cancellationCharge = totalPrice;
  }
  return moveTo(reservation, "cancelled", context.user);
}

function edit(context) {
  const reservation = findToChange(context);
  const { version, ...changes } = context.body;
  const amends = "guests" in changes || "notes" in changes;
  if (amends && !canBecome(reservation.status, "amended")) throw new Refusal("invalid_state");
  Object.assign(reservation, changes, changes.guests && guestFields(changes.guests));
  const status = amends ? "amended" : reservation.status;
  return moveTo(reservation, status, context.user, Object.keys(changes));
}

function list({ world, user, query }) {
  const { status, from = "", to = "9", scope, q = "" } = query;
  const found = visibleTo(user, world.reservations).filter(
    (r) =>
      (status ?? r.status) === r.status &&
      (scope === "company" || r.ownerId === user.id) &&
      from <= r.checkIn &&
      r.checkIn <= to &&
      matches(q, [r.number, r.clientReference, ...r.guests.map((g) => g.fullName)].join(" "))
  );
  return pageOf(found, query);
}

export const reservationHandlers = new Map()
  .set(createReservation, book)
  .set(listReservations, list)
  .set(getReservation, (context) => findRecord(context.world.reservations, context))
  .set(editReservation, edit)
  .set(cancelReservation, cancel)
  .set(confirmHold, (context) => {
    const hold = findToChange(context);
    if (hold.status !== "pending") throw new Refusal("invalid_state");
    return moveTo(Object.assign(hold, { holdExpiresAt: null }), "confirmed", context.user);
  })
  .set(findAttempt, ({ world, user, params }) => {
    const attempt = world.answered.get(`${user.id} ${params.key}`);
    if (!attempt) throw notFound();
    return attempt.reply;
  });
