import { invalidField } from "@staydesk/domain/refusal";
import type { Context } from "../../context";
import { recordActivity } from "../../records/activity";
import { countOpenRequests, handOverRequests } from "../../requests/handOver";
import { countUpcomingReservations, handOverReservations } from "../../reservations/handOver";
import { findUserRow } from "../members";

export async function openWorkOf(context: Context, userId: string) {
  await findUserRow(context, userId);
  return {
    reservations: await countUpcomingReservations(context, userId),
    requests: await countOpenRequests(context, userId),
  };
}

/** The company must be locked, so that the successor stays active. */
export async function handOverWork(context: Context, fromId: string, toId: string) {
  const { fullName } = await context.scope
    .select("users")
    .select("fullName")
    .where("id", "=", toId)
    .where("id", "!=", fromId)
    .where("status", "=", "active")
    .executeTakeFirstOrThrow(() => invalidField("handOverTo", "Choose another active colleague"));
  await handOverReservations(context, fromId, toId);
  await handOverRequests(context, fromId, toId);
  await recordActivity(context, {
    action: "user.work_handed_over",
    subjectId: fromId,
    detail: `To ${fullName}`,
  });
}
