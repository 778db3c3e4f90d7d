import { newId } from "#infrastructure/ids";
import type { CompanyContext } from "../context";

/** Rows per insert, well within both engines' limits on parameters. */
const BATCH = 1000;

/** Holds, and stays that are not over yet. */
export async function countUpcomingReservations({ scope, now }: CompanyContext, ownerId: string) {
  const { count } = await scope
    .select("reservations")
    .select((row) => row.fn.countAll<number>().as("count"))
    .where("ownerId", "=", ownerId)
    .where("dueAt", ">", now)
    .executeTakeFirstOrThrow();
  return count;
}

/** Gives one user's upcoming reservations to another, noting it in each history. Returns how many. */
export async function handOverReservations(
  { scope, user, now }: CompanyContext,
  fromUserId: string,
  toUserId: string
) {
  const moved = await scope
    .update("reservations")
    .set((row) => ({ ownerId: toUserId, version: row("version", "+", 1), updatedAt: now }))
    .where("ownerId", "=", fromUserId)
    .where("dueAt", ">", now)
    .returning(["id", "status"])
    .execute();
  const events = moved.map(({ id, status }) => ({
    id: newId(),
    entityType: "reservation" as const,
    entityId: id,
    fromStatus: status,
    toStatus: status,
    byUser: user?.id ?? null,
    at: now,
    changes: JSON.stringify(["owner"]),
  }));
  for (let first = 0; first < events.length; first += BATCH) {
    await scope.insert("statusEvents", ...events.slice(first, first + BATCH)).execute();
  }
  return moved.length;
}
