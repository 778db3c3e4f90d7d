import { DAY, plusTime } from "@staydesk/domain/common/dates";
import { OVERVIEW_DAYS, type Overview } from "@staydesk/domain/requests/schemas";
import type { Context } from "../context";
import { isActiveRequest } from "./list";

async function timeToResolve({ scope, now }: Context) {
  const recent = scope
    .select("requests")
    .where("resolvedAt", ">=", plusTime(now, -OVERVIEW_DAYS * DAY));
  const { resolved } = await recent
    .select((row) => row.fn.countAll<number>().as("resolved"))
    .executeTakeFirstOrThrow();
  if (resolved === 0) return { resolved, medianSecondsToResolve: null };

  const middle = await recent
    .select("secondsToResolve")
    .$narrowType<{ secondsToResolve: number }>()
    .orderBy("secondsToResolve")
    .limit(resolved % 2 === 0 ? 2 : 1)
    .offset(Math.floor((resolved - 1) / 2))
    .execute();
  const sum = middle.reduce((total, { secondsToResolve }) => total + secondsToResolve, 0);
  return { resolved, medianSecondsToResolve: Math.round(sum / Math.max(middle.length, 1)) };
}

/** The whole company's load, for its admins. */
export async function requestOverview(context: Context): Promise<Overview> {
  const { scope } = context;
  const loads = await scope
    .select("requests")
    .select((row) => [
      "assigneeId",
      row.fn.countAll<number>().as("open"),
      row.fn.sum<number>("overdue").as("overdue"),
    ])
    .where(isActiveRequest)
    .groupBy("assigneeId")
    .execute();
  const colleagues = await scope
    .select("users")
    .select(["id", "fullName"])
    .where("status", "=", "active")
    .orderBy("fullName")
    .execute();

  const byAssignee = new Map(loads.map(({ assigneeId, ...load }) => [assigneeId, load]));
  const loadOf = (id: string | null) => byAssignee.get(id) ?? { open: 0, overdue: 0 };
  return {
    open: loads.reduce((total, { open }) => total + open, 0),
    overdue: loads.reduce((total, { overdue }) => total + overdue, 0),
    unassigned: loadOf(null),
    agents: colleagues
      .map((colleague) => ({ ...colleague, ...loadOf(colleague.id) }))
      .sort((a, b) => b.open - a.open),
    ...(await timeToResolve(context)),
  };
}
