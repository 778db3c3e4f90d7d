import { kindOf, type TrailEntry, type TrailQuery } from "@staydesk/domain/accounts/trailEndpoints";
import { activities, type ActivityAction } from "@staydesk/domain/activity";
import type { Page } from "@staydesk/domain/common/paging";
import { z } from "zod";
import { fetchPage, type Order } from "#infrastructure/database/paging";
import type { Context } from "../context";

const actions = Object.keys(activities) as ActivityAction[];

const latestFirst: Order<"at" | "id", { at: string; id: string }> = {
  columns: ["at", "id"],
  direction: "desc",
  position: z.tuple([z.iso.datetime(), z.uuid()]),
  positionOf: ({ at, id }) => [at, id],
};

export async function trailPage(
  { scope }: Context,
  { actorId, kind, since, before, ...page }: TrailQuery
): Promise<Page<TrailEntry>> {
  let query = scope.select("activity").selectAll();
  if (actorId) query = query.where("actorId", "=", actorId);
  if (kind) {
    const wanted = actions.filter((action) => action === kind || kindOf(action) === kind);
    query = query.where("action", "in", wanted);
  }
  if (since) query = query.where("at", ">=", new Date(since).toISOString());
  if (before) query = query.where("at", "<", new Date(before).toISOString());
  const { items, nextCursor } = await fetchPage(query, latestFirst, page);

  const ids = items.flatMap((row) => [row.actorId ?? "", row.subjectId ?? ""]);
  const users = await scope
    .select("users")
    .select(["id", "fullName", "email"])
    .where("id", "in", [...new Set(["", ...ids])])
    .execute();
  const names = new Map<string | null, string>(
    users.map(({ id, fullName, email }) => [id, fullName || email])
  );
  return {
    nextCursor,
    items: items.map((row) => ({
      ...row,
      description: activities[row.action],
      actorName: names.get(row.actorId) ?? null,
      subjectName: names.get(row.subjectId) ?? null,
    })),
  };
}
