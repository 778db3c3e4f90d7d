import { setImmediate as yieldToRequests } from "node:timers/promises";
import type { Instant } from "@staydesk/domain/common/dates";
import { Refusal } from "@staydesk/domain/refusal";
import type { Database } from "#infrastructure/database/database";
import { acrossCompanies } from "#infrastructure/database/scope";
import type { ReservationRow } from "#infrastructure/database/tables/reservations";
import { lockHotel } from "../catalog/hotels";
import { systemContext } from "../context";
import type { Job } from "../job";
import type { Platform } from "../platform";
import { endAsCancelled } from "./cancel";
import { changeReservation } from "./change";

async function endDue(db: Database, row: ReservationRow, now: Instant) {
  const context = systemContext(row.companyId, db, now);
  if (row.status !== "pending") {
    return changeReservation(context, row, { status: "completed", dueAt: null });
  }
  await lockHotel(db, row.hotelId);
  return endAsCancelled(context, row, 0);
}

/** Another server, or a user, got there first. */
function ignoreConflict(error: unknown) {
  if (!(error instanceof Refusal && error.code === "version_conflict")) throw error;
}

/** Expires holds and completes stays whose time has come. */
export async function endDueReservations({ db, clock }: Pick<Platform, "db" | "clock">) {
  const now = clock();
  for (;;) {
    const due = await acrossCompanies(db)
      .selectFrom("reservations")
      .selectAll()
      .where("dueAt", "<=", now)
      .orderBy("dueAt")
      .limit(200)
      .execute();
    if (due.length === 0) return;
    for (const row of due) {
      await db
        .transaction()
        .execute((transaction) => endDue(transaction, row, now))
        .catch(ignoreConflict);
      await yieldToRequests();
    }
  }
}

export const reservationJobs: Job[] = [
  { name: "end due reservations", everySeconds: 15, run: endDueReservations },
];
