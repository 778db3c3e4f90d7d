import { notFound } from "@staydesk/domain/refusal";
import type { Reservation } from "@staydesk/domain/reservations/schemas";
import { nightsView } from "../catalog/offers";
import type { Context } from "../context";
import { historyOf } from "../records/history";
import { reservationBookedWith } from "../records/idempotency";
import { guestsOf } from "./guests";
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
    .select(["hotels.address", "hotels.timezone"])
    .$narrowType<{ address: string; timezone: string }>()
    .where("reservations.id", "=", id)
    .executeTakeFirstOrThrow(notFound);
  const summary = summaryView(row);
  return {
    ...summary,
    hotel: { ...summary.hotel, address: row.address, timezone: row.timezone },
    offerId: row.offerId,
    nights: nightsView(row.checkIn, JSON.parse(row.nightlyRates), row.currency),
    notes: row.notes,
    guests: await guestsOf(context.scope, id),
    history: await historyOf(context.scope, id),
    rebookedFrom: await rebookingLink(context, row.rebookedFrom),
    rebookedTo: await rebookingLink(context, row.rebookedTo),
  };
}

export async function attemptedReservation(context: Context, key: string): Promise<Reservation> {
  const id = await reservationBookedWith(context, key);
  if (!id) throw notFound();
  return reservationDetail(context, id);
}
