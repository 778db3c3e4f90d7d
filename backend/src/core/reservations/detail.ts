import { notFound, Refusal } from "@staydesk/domain/refusal";
import { isBooked } from "@staydesk/domain/reservations/rules";
import type { Reservation } from "@staydesk/domain/reservations/schemas";
import { nightsView } from "../catalog/offers";
import type { Context } from "../context";
import { historyOf } from "../records/history";
import { reservationBookedWith } from "../records/idempotency";
import { linkedRequestsOf } from "../requests/links";
import { guestsOf } from "./guests";
import { currentPriceDrop } from "./priceDrops";
import { reservationSummaries, summaryView } from "./views";
import { visibleReservations } from "./visibility";

async function rebookingLink(context: Context, id: string | null) {
  if (!id) return null;
  const visible = await visibleReservations(context)
    .select(["id", "number"])
    .where("id", "=", id)
    .executeTakeFirst();
  return visible ?? { private: true as const };
}

export async function reservationDetail(context: Context, id: string): Promise<Reservation> {
  const row = await reservationSummaries(context)
    .select(["nightlyRates", "markup", "notes", "rebookedFrom", "rebookedTo"])
    .select(["hotels.address", "hotels.timezone"])
    .$narrowType<{ address: string; timezone: string }>()
    .where("reservations.id", "=", id)
    .executeTakeFirstOrThrow(notFound);
  const summary = summaryView(row, await currentPriceDrop(context, row));
  return {
    ...summary,
    hotel: { ...summary.hotel, address: row.address, timezone: row.timezone },
    offerId: row.offerId,
    nights: nightsView(row.checkIn, JSON.parse(row.nightlyRates), row.currency),
    quoted: row.markup === null,
    notes: row.notes,
    guests: await guestsOf(context.scope, id),
    history: await historyOf(context.scope, id),
    requests: await linkedRequestsOf(context, id),
    rebookedFrom: await rebookingLink(context, row.rebookedFrom),
    rebookedTo: await rebookingLink(context, row.rebookedTo),
  };
}

/** For a guest's documents, which a hold and a cancelled stay do not have. */
export async function bookedReservation(context: Context, id: string): Promise<Reservation> {
  const reservation = await reservationDetail(context, id);
  if (!isBooked(reservation.status)) throw new Refusal("invalid_state");
  return reservation;
}

export async function attemptedReservation(context: Context, key: string): Promise<Reservation> {
  const id = await reservationBookedWith(context, key);
  if (!id) throw notFound();
  return reservationDetail(context, id);
}
