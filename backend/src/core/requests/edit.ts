import { Refusal } from "@staydesk/domain/refusal";
import type { RequestEdit } from "@staydesk/domain/requests/inputs";
import {
  canChangeVisibility,
  canLeave,
  closingTime,
  isActive,
} from "@staydesk/domain/requests/rules";
import type { RequestRow } from "#infrastructure/database/tables/requests";
import { lockCompany } from "../accounts/lockCompany";
import { findUserRow } from "../accounts/members";
import type { Context } from "../context";
import { markRead } from "../notices/inbox";
import { announceAssignment, findAssignee } from "./assignees";
import { changeRequest } from "./change";
import { recordRequestEvent } from "./events";
import { setMainLink } from "./links";
import { findRequestRow } from "./visibility";

type Changes = Omit<RequestEdit, "version" | "reservationId">;

const changesTo = (row: RequestRow, fields: Changes): Changes =>
  Object.fromEntries(
    Object.entries(fields).filter(
      ([field, value]) => value !== undefined && value !== row[field as keyof Changes]
    )
  );

function requireAllowed({ user, now }: Context, row: RequestRow, changes: Changes) {
  // Its time to close may have come before the job has said so.
  const closesAt = closingTime(row);
  const status = closesAt && closesAt <= now ? "closed" : row.status;
  if (status === "closed" && !changes.status) throw new Refusal("request_closed");
  if (!canLeave(user, status) || (changes.visibility && !canChangeVisibility(user, row))) {
    throw new Refusal("admin_required");
  }
}

/** A finished request keeps an assignee who has left. Reopened so, it would be in nobody's queue. */
async function reopensForLeaver(context: Context, row: RequestRow, changes: Changes) {
  const reopens = !isActive(row.status) && isActive(changes.status ?? row.status);
  if (!reopens || !row.assigneeId || changes.assigneeId) return false;
  return (await findUserRow(context, row.assigneeId)).status !== "active";
}

async function recordChanges(context: Context, id: string, changes: Changes) {
  const { status, assigneeId, priority, followUpAt, visibility, ...wording } = changes;
  if (priority) await recordRequestEvent(context, id, { kind: "priority", value: priority });
  if (visibility) await recordRequestEvent(context, id, { kind: "visibility", value: visibility });
  if (followUpAt !== undefined) {
    await recordRequestEvent(context, id, { kind: "followUp", value: followUpAt });
  }
  if (Object.keys(wording).length > 0) await recordRequestEvent(context, id, { kind: "edited" });
}

/** Says whether anything changed. */
export async function edit(context: Context, id: string, input: RequestEdit) {
  const { version, reservationId, ...fields } = input;
  await lockCompany(context);
  const row = await findRequestRow(context, id);
  if (row.version !== version) throw new Refusal("version_conflict");

  const relinked = reservationId !== undefined && (await setMainLink(context, row, reservationId));
  const changes = changesTo(row, fields);
  if (!relinked && Object.keys(changes).length === 0) return false;

  if (await reopensForLeaver(context, row, changes)) changes.assigneeId = null;
  const assignee = changes.assigneeId ? await findAssignee(context, changes.assigneeId) : null;
  requireAllowed(context, row, changes);
  const after = await changeRequest(context, row, changes);
  if (changes.assigneeId !== undefined) await announceAssignment(context, after, assignee);
  await recordChanges(context, id, changes);
  await markRead(context, id);
  return true;
}
