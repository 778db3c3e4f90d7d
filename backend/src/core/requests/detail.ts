import { notFound } from "@staydesk/domain/refusal";
import { closingTime } from "@staydesk/domain/requests/rules";
import type { CrmRequest, LinkedReservation } from "@staydesk/domain/requests/schemas";
import type { Context } from "../context";
import { historyOf } from "../records/history";
import { reservationVisibleTo } from "../reservations/visibility";
import { commentsOf } from "./comments";
import { eventsOf } from "./events";
import { summaryView, withSummary } from "./views";
import { visibleRequests } from "./visibility";

async function reservationsOf({ scope, user }: Context, requestId: string) {
  const links = await scope
    .select("requestLinks")
    .leftJoin("reservations", (join) =>
      join
        .onRef("reservations.companyId", "=", "requestLinks.companyId")
        .onRef("reservations.id", "=", "reservationId")
        .on(reservationVisibleTo(user))
    )
    .leftJoin("hotels", "hotels.id", "reservations.hotelId")
    .select(["reservations.id", "number", "hotels.name as hotelName", "leadGuest"])
    .select(["checkIn", "checkOut", "status"])
    .where("requestId", "=", requestId)
    .orderBy("reservationId")
    .$castTo<Omit<LinkedReservation, "history"> | { id: null }>()
    .execute();
  return Promise.all(
    links.map(async (link) =>
      link.id === null
        ? { private: true as const }
        : { ...link, history: await historyOf(scope, link.id) }
    )
  );
}

async function detailAmong(
  context: Context,
  requests: ReturnType<typeof visibleRequests>,
  id: string
): Promise<CrmRequest> {
  const { scope } = context;
  const row = await withSummary(context, requests)
    .select(["resolvedAt", "requests.reservationId as mainLink"])
    .where("requests.id", "=", id)
    .executeTakeFirstOrThrow(notFound);
  const [reservations, comments, history, events] = await Promise.all([
    row.mainLink ? reservationsOf(context, id) : [],
    commentsOf(scope, id).execute(),
    historyOf(scope, id),
    eventsOf(context, id),
  ]);
  return {
    ...summaryView(row),
    closesAt: closingTime(row),
    reservations,
    comments,
    history,
    events,
  };
}

export const requestDetail = (context: Context, id: string) =>
  detailAmong(context, visibleRequests(context), id);

/** The reply to a change, which may be the very one that passed the request out of the user's sight. */
export const changedRequestDetail = (context: Context, id: string) =>
  detailAmong(context, context.scope.select("requests"), id);
