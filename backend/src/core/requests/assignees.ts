import { invalidField } from "@staydesk/domain/refusal";
import type { CompanyContext } from "../context";
import { notify } from "../notices/notify";
import { recordRequestEvent } from "./events";

interface Assignee {
  id: string;
  fullName: string;
}

export const findAssignee = ({ scope }: CompanyContext, id: string): Promise<Assignee> =>
  scope
    .select("users")
    .select(["id", "fullName"])
    .where((row) => row.and({ id, status: "active" }))
    .executeTakeFirstOrThrow(() => invalidField("assigneeId", "Choose an active colleague"));

/** Writes the assignment into the timeline and tells the assignee. Null is nobody. */
export async function announceAssignment(
  context: CompanyContext,
  { id, version }: { id: string; version: number },
  assignee: Assignee | null
) {
  await recordRequestEvent(context, id, { kind: "assignee", value: assignee?.fullName });
  if (!assignee) return;
  await notify(context, [assignee.id], { kind: "assigned", subjectId: id, occasion: version });
}
