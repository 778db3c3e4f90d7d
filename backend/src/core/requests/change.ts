import { isActive } from "@staydesk/domain/requests/rules";
import type { RequestRow } from "#infrastructure/database/tables/requests";
import type { CompanyContext } from "../context";
import { recordStatusEvent } from "../records/history";
import { indexWords } from "../records/wordSearch";
import { derivedColumns, type RequestFacts } from "./columns";
import { adjustTallies } from "./tallies";

/** Stores `facts` with all that follows from them. `row` was read under the company's lock. */
export async function storeRequest(
  { scope, now }: CompanyContext,
  row: RequestRow,
  facts: Partial<RequestFacts> = {}
): Promise<RequestRow> {
  const columns = { ...facts, ...derivedColumns({ ...row, ...facts }, now) };
  const after = { ...row, ...columns };
  await scope.update("requests").set(columns).where("id", "=", row.id).execute();
  await adjustTallies(scope, [after], [row]);
  await indexWords(scope, { kind: "request", recordId: row.id }, after.searchText, row.searchText);
  return after;
}

/** Makes the request's next version, with an event if its status moves. */
export async function changeRequest(
  context: CompanyContext,
  row: RequestRow,
  facts: Partial<RequestFacts>
) {
  const { now } = context;
  const { status = row.status } = facts;
  let { resolvedAt } = row;
  if (status !== row.status) {
    if (isActive(status)) resolvedAt = null;
    else if (status === "resolved" || isActive(row.status)) resolvedAt = now;
    await recordStatusEvent(context, {
      entityType: "request",
      entityId: row.id,
      fromStatus: row.status,
      toStatus: status,
    });
  }
  return storeRequest(context, row, {
    ...facts,
    resolvedAt,
    version: row.version + 1,
    updatedAt: now,
  });
}

/** Raises a request in "last update" order and locks its row, without making a new version. */
export const touchRequest = ({ scope, now }: CompanyContext, id: string) =>
  scope
    .update("requests")
    .set({ updatedAt: now })
    .where("id", "=", id)
    .returning("reservationId")
    .executeTakeFirstOrThrow();
