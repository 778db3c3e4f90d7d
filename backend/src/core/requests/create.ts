import type { RequestFields } from "@staydesk/domain/requests/inputs";
import { FIRST_REQUEST_NUMBER } from "@staydesk/domain/requests/rules";
import { newId } from "#infrastructure/ids";
import { lockCompany } from "../accounts/lockCompany";
import type { Context } from "../context";
import { recordStatusEvent } from "../records/history";
import { indexWords } from "../records/wordSearch";
import { findReservationRow } from "../reservations/visibility";
import { announceAssignment, findAssignee } from "./assignees";
import { derivedColumns, type RequestFacts } from "./columns";
import { link } from "./links";
import { adjustTallies } from "./tallies";

async function nextNumber({ scope }: Context) {
  const latest = await scope
    .select("requests")
    .select("number")
    .orderBy("number", "desc")
    .limit(1)
    .executeTakeFirst();
  return latest ? latest.number + 1 : FIRST_REQUEST_NUMBER;
}

/** Returns the new request's id. */
export async function logRequest(context: Context, fields: RequestFields) {
  const { scope, user, now } = context;
  await lockCompany(context);
  const assignee = fields.assigneeId && (await findAssignee(context, fields.assigneeId));
  if (fields.reservationId) await findReservationRow(context, fields.reservationId);

  const id = newId();
  const facts: RequestFacts = {
    ...fields,
    id,
    number: await nextNumber(context),
    createdBy: user.id,
    status: "open",
    resolvedAt: null,
    version: 1,
    createdAt: now,
    updatedAt: now,
  };
  const row = { ...facts, ...derivedColumns(facts, now) };
  await scope.insert("requests", row).execute();
  await adjustTallies(scope, [row]);
  await indexWords(scope, { kind: "request", recordId: id }, row.searchText);
  await recordStatusEvent(context, {
    entityType: "request",
    entityId: id,
    fromStatus: null,
    toStatus: row.status,
  });

  if (assignee) await announceAssignment(context, row, assignee);
  if (fields.reservationId) await link(context, id, fields.reservationId);
  return id;
}
