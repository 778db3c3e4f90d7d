import type { LinkedRequest } from "@staydesk/domain/requests/schemas";
import type { RequestRow } from "#infrastructure/database/tables/requests";
import { lockCompany } from "../accounts/lockCompany";
import type { CompanyContext, Context } from "../context";
import { findReservationRow, visibleReservations } from "../reservations/visibility";
import { touchRequest } from "./change";
import { recordRequestEvent } from "./events";
import { findRequestRow, requestVisibleTo } from "./visibility";

/** The main reservation is a field of the request, so a change of it makes a new version. */
const setMain = ({ scope }: CompanyContext, requestId: string, reservationId: string | null) =>
  scope
    .update("requests")
    .set((request) => ({ reservationId, version: request("version", "+", 1) }))
    .where("id", "=", requestId)
    .execute();

/** The reservation becomes the main one if there is none, or if that is the one it `replaces`. */
async function addLink(
  context: CompanyContext,
  requestId: string,
  reservationId: string,
  replaces?: string
) {
  const { reservationId: main } = await touchRequest(context, requestId);
  const added = await context.scope
    .insert("requestLinks", { requestId, reservationId })
    .onConflict((conflict) => conflict.doNothing())
    .returning("requestId")
    .executeTakeFirst();
  if (added) await recordRequestEvent(context, requestId, { kind: "linked", reservationId });
  if (main === null || main === replaces) await setMain(context, requestId, reservationId);
  return added !== undefined;
}

/** Links two records, both of which the user must be able to see. Says whether that is new. */
export async function link(context: Context, requestId: string, reservationId: string) {
  await lockCompany(context);
  await findRequestRow(context, requestId);
  await findReservationRow(context, reservationId);
  return addLink(context, requestId, reservationId);
}

async function promoteLatestLink(context: Context, requestId: string) {
  const latest = await context.scope
    .select("requestLinks")
    .select("reservationId")
    .where("requestId", "=", requestId)
    .orderBy("reservationId", "desc")
    .limit(1)
    .executeTakeFirst();
  await setMain(context, requestId, latest?.reservationId ?? null);
}

/** Says whether there was such a link. */
export async function unlink(context: Context, requestId: string, reservationId: string) {
  await lockCompany(context);
  await findRequestRow(context, requestId);
  await findReservationRow(context, reservationId);
  const { reservationId: main } = await touchRequest(context, requestId);
  const removed = await context.scope
    .delete("requestLinks")
    .where((row) => row.and({ requestId, reservationId }))
    .returning("requestId")
    .executeTakeFirst();
  if (!removed) return false;
  await recordRequestEvent(context, requestId, { kind: "unlinked", reservationId });
  if (main === reservationId) await promoteLatestLink(context, requestId);
  return true;
}

/** Null unlinks the main reservation. Says whether anything changed. */
export async function setMainLink(context: Context, request: RequestRow, next: string | null) {
  const { id, reservationId: main } = request;
  if (next) {
    await findReservationRow(context, next);
    if (next !== main) await addLink(context, id, next, main ?? undefined);
    return next !== main;
  }
  // A user who may not see the main reservation was shown null, and is only sending that back.
  const shown = await visibleReservations(context)
    .select("id")
    .where("id", "=", main)
    .executeTakeFirst();
  return shown !== undefined && unlink(context, id, shown.id);
}

/** After a rebooking, every request of the old reservation also has the new one. */
export async function carryLinksOver(context: CompanyContext, fromId: string, toId: string) {
  const links = await context.scope
    .select("requestLinks")
    .select("requestId")
    .where("reservationId", "=", fromId)
    .orderBy("requestId")
    .execute();
  for (const { requestId } of links) await addLink(context, requestId, toId, fromId);
}

export async function linkedRequestsOf(
  { scope, user }: Context,
  reservationId: string
): Promise<LinkedRequest[]> {
  const links = await scope
    .select("requestLinks")
    .leftJoin("requests", (join) =>
      join
        .onRef("requests.companyId", "=", "requestLinks.companyId")
        .onRef("requests.id", "=", "requestId")
        .on(requestVisibleTo(user))
    )
    .select(["id", "number", "clientName", "subject", "status"])
    .where("requestLinks.reservationId", "=", reservationId)
    .orderBy("requestId")
    .$castTo<LinkedRequest & { id: string | null }>()
    .execute();
  return links.map((request) => (request.id ? request : { private: true }));
}
