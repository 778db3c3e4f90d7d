import type { StatusEvent } from "@staydesk/domain/common/history";
import { chunksOf } from "#infrastructure/chunksOf";
import type { CompanyScope } from "#infrastructure/database/scope";
import type { RecordKind } from "#infrastructure/database/tables/records";
import { newId } from "#infrastructure/ids";
import type { CompanyContext } from "../context";

interface NewStatusEvent {
  entityType: RecordKind;
  entityId: string;
  fromStatus: string | null;
  toStatus: string;
  changes?: string[];
}

/** Rows per insert, well within both engines' limits on parameters. */
const BATCH = 1000;

export async function recordStatusEvents(
  { scope, user, now }: CompanyContext,
  events: NewStatusEvent[]
) {
  const rows = events.map(({ changes = [], ...event }) => ({
    ...event,
    id: newId(),
    byUser: user?.id ?? null,
    at: now,
    changes: JSON.stringify(changes),
  }));
  for (const batch of chunksOf(rows, BATCH)) await scope.insert("statusEvents", ...batch).execute();
}

export const recordStatusEvent = (context: CompanyContext, event: NewStatusEvent) =>
  recordStatusEvents(context, [event]);

/** Oldest first. */
export async function historyOf(scope: CompanyScope, entityId: string): Promise<StatusEvent[]> {
  const events = await scope
    .select("statusEvents")
    .leftJoin("users", (join) =>
      join
        .onRef("users.companyId", "=", "statusEvents.companyId")
        .onRef("users.id", "=", "statusEvents.byUser")
    )
    .select(["fromStatus", "toStatus", "byUser", "users.fullName as byName", "at", "changes"])
    .where("entityId", "=", entityId)
    .orderBy("statusEvents.id")
    .execute();
  return events.map((event) => ({ ...event, changes: JSON.parse(event.changes) }));
}
