import type { RequestEvent, RequestEventKind } from "@staydesk/domain/requests/schemas";
import { newId } from "#infrastructure/ids";
import type { CompanyContext, Context } from "../context";
import { reservationVisibleTo } from "../reservations/visibility";

interface NewEvent {
  kind: RequestEventKind;
  value?: string | null;
  reservationId?: string;
}

export const recordRequestEvent = (
  { scope, user, now }: CompanyContext,
  requestId: string,
  event: NewEvent
) =>
  scope
    .insert("requestEvents", { ...event, id: newId(), requestId, byUser: user?.id, at: now })
    .execute();

/** Oldest first, without the links of reservations that the user may not see. */
export const eventsOf = ({ scope, user }: Context, requestId: string): Promise<RequestEvent[]> =>
  scope
    .select("requestEvents")
    .leftJoin("users", (join) =>
      join.onRef("users.companyId", "=", "requestEvents.companyId").onRef("users.id", "=", "byUser")
    )
    .leftJoin("reservations", (join) =>
      join
        .onRef("reservations.companyId", "=", "requestEvents.companyId")
        .onRef("reservations.id", "=", "reservationId")
    )
    .select(["kind", "byUser", "fullName as byName", "at"])
    .select((row) => row.fn.coalesce("value", "reservations.number").as("value"))
    .where("requestId", "=", requestId)
    .where((row) => row("reservationId", "is", null).or(reservationVisibleTo(user)))
    .orderBy("requestEvents.id")
    .execute();
