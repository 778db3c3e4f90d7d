import type { CompanyContext } from "../context";
import { recordStatusEvents } from "../records/history";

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
  context: CompanyContext,
  fromUserId: string,
  toUserId: string
) {
  const { scope, now } = context;
  const moved = await scope
    .update("reservations")
    .set((row) => ({ ownerId: toUserId, version: row("version", "+", 1), updatedAt: now }))
    .where("ownerId", "=", fromUserId)
    .where("dueAt", ">", now)
    .returning(["id", "status"])
    .execute();
  await recordStatusEvents(
    context,
    moved.map(({ id, status }) => ({
      entityType: "reservation",
      entityId: id,
      fromStatus: status,
      toStatus: status,
      changes: ["owner"],
    }))
  );
  return moved.length;
}
