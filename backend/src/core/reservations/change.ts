import { Refusal } from "@staydesk/domain/refusal";
import { canBecome, hasEnded } from "@staydesk/domain/reservations/rules";
import type { ReservationChange } from "@staydesk/domain/reservations/schemas";
import type { ReservationRow } from "#infrastructure/database/tables/reservations";
import type { CompanyContext, Context } from "../context";
import { notify } from "../notices/notify";
import { historyOf, recordStatusEvent } from "../records/history";

export function requireVersion(row: ReservationRow, version: number) {
  if (row.version !== version) throw new Refusal("version_conflict");
}

/**
 * For a change that an ended reservation cannot take. If the system or this same user ended it, a
 * stale version is not the fault to name, since no colleague changed anything.
 */
export async function requireCurrent(row: ReservationRow, version: number, context: Context) {
  if (hasEnded(row.status)) {
    const lastChanger = (await historyOf(context.scope, row.id)).at(-1)?.byUser;
    if (!lastChanger || lastChanger === context.user.id) throw new Refusal("invalid_state");
  }
  requireVersion(row, version);
}

/** A hold past its time, or a stay past its check-out, has ended even before the job says so. */
export function requireLive({ dueAt }: ReservationRow, { now }: CompanyContext) {
  if (dueAt === null || dueAt <= now) throw new Refusal("invalid_state");
}

/** The one way a reservation changes: by its rules, from the version read, telling its owner. */
export async function changeReservation(
  context: CompanyContext,
  row: ReservationRow,
  columns: Partial<ReservationRow>,
  changes: ReservationChange[] = []
) {
  if (columns.status && !canBecome(row.status, columns.status)) throw new Refusal("invalid_state");
  await context.scope
    .update("reservations")
    .set({ ...columns, version: row.version + 1, updatedAt: context.now })
    .where("id", "=", row.id)
    .where("version", "=", row.version)
    .returning("id")
    .executeTakeFirstOrThrow(() => new Refusal("version_conflict"));
  await recordStatusEvent(context, {
    entityType: "reservation",
    entityId: row.id,
    fromStatus: row.status,
    toStatus: columns.status ?? row.status,
    changes,
  });
  if (columns.status === "completed") return;
  await notify(context, [row.ownerId], {
    kind: "reservationChanged",
    subjectId: row.id,
    occasion: row.version + 1,
    detail: columns.rebookedTo ? "rebooked" : columns.status,
  });
}
