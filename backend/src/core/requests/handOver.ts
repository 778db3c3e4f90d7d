import type { CompanyContext } from "../context";
import { announceAssignment, findAssignee } from "./assignees";
import { changeRequest } from "./change";
import { isActiveRequest } from "./list";

const openRequestsOf = ({ scope }: CompanyContext, userId: string) =>
  scope.select("requests").where("assigneeId", "=", userId).where(isActiveRequest);

export async function countOpenRequests(context: CompanyContext, userId: string) {
  const { open } = await openRequestsOf(context, userId)
    .select((row) => row.fn.countAll<number>().as("open"))
    .executeTakeFirstOrThrow();
  return open;
}

/** Passes a user's open requests to a colleague, or with null to nobody. Needs the company's lock. */
export async function handOverRequests(
  context: CompanyContext,
  fromId: string,
  toId: string | null
) {
  const successor = toId ? await findAssignee(context, toId) : null;
  const requests = await openRequestsOf(context, fromId).selectAll().orderBy("id").execute();
  for (const request of requests) {
    const after = await changeRequest(context, request, { assigneeId: toId });
    await announceAssignment(context, after, successor);
  }
}
