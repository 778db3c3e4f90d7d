import { setImmediate as yieldToRequests } from "node:timers/promises";
import { acrossCompanies } from "#infrastructure/database/scope";
import { lockCompany } from "../accounts/lockCompany";
import { systemContext, type CompanyContext } from "../context";
import type { Job } from "../job";
import { notify } from "../notices/notify";
import type { Platform } from "../platform";
import { changeRequest, storeRequest } from "./change";

async function actOnDue(context: CompanyContext, id: string) {
  await lockCompany(context);
  const row = await context.scope
    .select("requests")
    .selectAll()
    .where("id", "=", id)
    .where("dueAt", "<=", context.now)
    .executeTakeFirst();
  // Another server, or a user, got there first.
  if (!row) return;

  if (row.status === "resolved") {
    await changeRequest(context, row, { status: "closed" });
  } else {
    await storeRequest(context, row);
    const notice = { kind: "followUpDue", subjectId: id, occasion: row.version } as const;
    await notify(context, [row.assigneeId ?? row.createdBy], notice);
  }
}

/** Closes resolved requests, and raises those whose follow-up has come. */
export async function actOnDueRequests({ db, clock }: Pick<Platform, "db" | "clock">) {
  const now = clock();
  for (;;) {
    const due = await acrossCompanies(db)
      .selectFrom("requests")
      .select(["companyId", "id"])
      .where("dueAt", "<=", now)
      .orderBy("dueAt")
      .limit(200)
      .execute();
    if (due.length === 0) return;
    for (const { companyId, id } of due) {
      await db
        .transaction()
        .execute((transaction) => actOnDue(systemContext(companyId, transaction, now), id));
      await yieldToRequests();
    }
  }
}

export const requestJobs: Job[] = [
  { name: "act on due requests", everySeconds: 15, run: actOnDueRequests },
];
