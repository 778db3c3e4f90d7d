import { setImmediate as yieldToRequests } from "node:timers/promises";
import type { Instant } from "@staydesk/domain/common/dates";
import type { Database } from "#infrastructure/database/database";
import { acrossCompanies } from "#infrastructure/database/scope";
import { systemContext } from "../context";
import { notify } from "../notices/notify";
import type { Platform } from "../platform";

/** Clearing `remindAt` claims the reminder, so that it is sent once however many servers run. */
async function remind(db: Database, companyId: string, id: string, now: Instant) {
  const context = systemContext(companyId, db, now);
  const stay = await context.scope
    .update("reservations")
    .set({ remindAt: null })
    .where("id", "=", id)
    .where("remindAt", "<=", now)
    .returning(["ownerId", "status", "dueAt", "freeCancelEndsAt"])
    .executeTakeFirst();
  if (!stay) return;

  const isHold = stay.status === "pending";
  const deadline = isHold ? stay.dueAt : stay.freeCancelEndsAt;
  // After downtime the deadline may be behind us, and a warning would only mislead.
  if (!deadline || deadline <= now) return;
  const kind = isHold ? "holdExpiring" : "freeCancelEnding";
  await notify(context, [stay.ownerId], { kind, subjectId: id, occasion: deadline });
}

/** Warns owners of holds about to expire, and of free cancellation about to end. */
export async function sendReminders({ db, clock }: Pick<Platform, "db" | "clock">) {
  const now = clock();
  const due = await acrossCompanies(db)
    .selectFrom("reservations")
    .select(["companyId", "id"])
    .where("remindAt", "<=", now)
    .execute();
  for (const { companyId, id } of due) {
    await db.transaction().execute((transaction) => remind(transaction, companyId, id, now));
    await yieldToRequests();
  }
}
