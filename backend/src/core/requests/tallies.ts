import { viewsOf, type QueueView } from "@staydesk/domain/requests/queue";
import type { QueueCounts } from "@staydesk/domain/requests/schemas";
import type { CompanyScope, NewRow } from "#infrastructure/database/scope";
import type { RequestRow } from "#infrastructure/database/tables/requests";
import type { Context } from "../context";

// Each view's size is kept per audience, in the transaction of every change, so that counting costs
// the same in a company of any age. An audience is one of these two, or a user's id.
const COMPANY = "company";
const ADMINS = "admins";

type Tallied = Omit<RequestRow, "companyId">;

function audiencesOf({ visibility, createdBy, assigneeId }: Tallied, view: QueueView) {
  const assignee = assigneeId ? [assigneeId] : [];
  if (view === "mine") return assignee;
  return visibility === "company" ? [COMPANY] : new Set([ADMINS, createdBy, ...assignee]);
}

/** Counts `added` in and `removed` out. A change is one of each. */
export async function adjustTallies(
  scope: CompanyScope,
  added: Tallied[],
  removed: Tallied[] = []
) {
  const tallies = new Map<string, NewRow<"requestTallies">>();
  function count(request: Tallied, step: number) {
    for (const view of viewsOf({ ...request, overdue: request.overdue === 1 })) {
      for (const audience of audiencesOf(request, view)) {
        const key = `${audience} ${view}`;
        tallies.set(key, { audience, view, total: (tallies.get(key)?.total ?? 0) + step });
      }
    }
  }
  for (const request of added) count(request, 1);
  for (const request of removed) count(request, -1);

  const steps = [...tallies.values()].filter(({ total }) => total !== 0);
  if (steps.length === 0) return;
  await scope
    .insert("requestTallies", ...steps)
    .onConflict((conflict) =>
      conflict.columns(["companyId", "audience", "view"]).doUpdateSet((row) => ({
        total: row("requestTallies.total", "+", row.ref("excluded.total")),
      }))
    )
    .execute();
}

export async function queueCounts({ scope, user }: Context): Promise<QueueCounts> {
  const tallies = await scope
    .select("requestTallies")
    .select(["audience", "view", "total"])
    .where("audience", "in", [COMPANY, ADMINS, user.id])
    .execute();
  const privateAudience = user.role === "admin" ? ADMINS : user.id;
  const counts = { mine: 0, unassigned: 0, overdue: 0, waiting: 0, all: 0 };
  for (const { audience, view, total } of tallies) {
    if (view === "mine" || audience === COMPANY || audience === privateAudience) {
      counts[view] += total;
    }
  }
  return counts;
}
