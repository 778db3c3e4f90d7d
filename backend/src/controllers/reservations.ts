import type { ActivityAction } from "@staydesk/domain/activity";
import * as endpoints from "@staydesk/domain/reservations/endpoints";
import type { Reservation } from "@staydesk/domain/reservations/schemas";
import type { Context } from "#core/context";
import { Unchanged } from "#core/records/activity";
import { book } from "#core/reservations/book";
import { cancel } from "#core/reservations/cancel";
import { attemptedReservation, reservationDetail } from "#core/reservations/detail";
import { edit, setNoShow } from "#core/reservations/edit";
import { confirmHold } from "#core/reservations/holds";
import { reservationPage } from "#core/reservations/list";
import { rebook, rebookOffers } from "#core/reservations/rebook";
import type { Routes } from "./http/routes";

const asMember = (activity: ActivityAction) =>
  ({ policy: "member", activity, detail: ({ number }: Reservation) => number }) as const;

const booked = ({ id }: Reservation) => id;

/** Runs a change, and replies with the reservation as it then stands. */
const thenDetail =
  <Body extends { version: number }>(
    change: (context: Context, id: string, body: Body) => Promise<void>
  ) =>
  async (context: Context, { params, body }: { params: { id: string }; body: Body }) => {
    await change(context, params.id, body);
    const reservation = await reservationDetail(context, params.id);
    return reservation.version === body.version ? new Unchanged(reservation) : reservation;
  };

export function reservationRoutes(routes: Routes) {
  routes.read(endpoints.listReservations, "member", (context, { query }) =>
    reservationPage(context, query)
  );
  routes.read(endpoints.getReservation, "member", (context, { params }) =>
    reservationDetail(context, params.id)
  );
  routes.read(endpoints.findAttempt, "member", (context, { params }) =>
    attemptedReservation(context, params.key)
  );
  routes.read(endpoints.getRebookOffers, "member", (context, { params, query }) =>
    rebookOffers(context, params.id, query)
  );

  routes.change(
    endpoints.createReservation,
    {
      ...asMember("reservation.created"),
      activity: ({ body }) => (body.hold ? "reservation.held" : "reservation.created"),
      booked,
    },
    async (context, { body }) => reservationDetail(context, await book(context, body))
  );
  routes.change(
    endpoints.rebookReservation,
    { ...asMember("reservation.rebooked"), booked },
    async (context, { params, body }) =>
      reservationDetail(context, await rebook(context, params.id, body))
  );
  routes.change(endpoints.editReservation, asMember("reservation.changed"), thenDetail(edit));
  routes.change(endpoints.cancelReservation, asMember("reservation.cancelled"), thenDetail(cancel));
  routes.change(
    endpoints.confirmHold,
    asMember("reservation.hold_confirmed"),
    thenDetail(confirmHold)
  );
  routes.change(endpoints.noteNoShow, asMember("reservation.no_show"), thenDetail(setNoShow));
}
