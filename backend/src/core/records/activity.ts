import type { ActivityAction } from "@staydesk/domain/activity";
import { newId } from "#infrastructure/ids";
import type { CompanyContext } from "../context";

interface ActivityEntry {
  action: ActivityAction;
  subjectId?: string;
  /** A number, role or status. Never a secret, and never a guest's or client's data. */
  detail?: string;
  /** The network address that the call came from. */
  address?: string;
  /** Default: the context's user. */
  actorId?: string;
}

/** The reply to a call that found its work already done, and that therefore stays off the trail. */
export class Unchanged<Reply> {
  constructor(readonly reply: Reply) {}
}

/** The trail's only writer. */
export const recordActivity = ({ scope, user, now }: CompanyContext, entry: ActivityEntry) =>
  scope
    .insert("activity", {
      id: newId(),
      actorId: entry.actorId ?? user?.id ?? null,
      action: entry.action,
      subjectId: entry.subjectId ?? null,
      detail: entry.detail ?? null,
      address: entry.address ?? null,
      at: now,
    })
    .execute();
