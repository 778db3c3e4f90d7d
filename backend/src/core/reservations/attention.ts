import { DAY, plusTime } from "@staydesk/domain/common/dates";
import type { AttentionKind, ReservationFilters } from "@staydesk/domain/reservations/inputs";
import {
  ARRIVAL_DAYS,
  DEADLINE_WARNING,
  type AttentionCounts,
} from "@staydesk/domain/workflow/attention";
import { expressionBuilder, type Expression, type SqlBool } from "kysely";
import type { Tables } from "#infrastructure/database/database";
import type { Context } from "../context";
import { havingPriceDrop } from "./priceDrops";
import { visibleReservations, withinScope } from "./visibility";

const row = expressionBuilder<Tables, "reservations">();

/** A condition on reservations, shared by a card's count and the list that the card opens. */
export async function needingAttention(
  context: Context,
  kind: AttentionKind
): Promise<Expression<SqlBool>> {
  const { now } = context;
  const isLive = row("dueAt", ">", now);
  const isBooked = isLive.and("reservations.status", "<>", "pending");
  const within = (column: "freeCancelEndsAt" | "checkInEndsAt", time: number) =>
    row(column, ">", now).and(column, "<=", plusTime(now, time));

  switch (kind) {
    case "holds":
      return isLive.and("reservations.status", "=", "pending");
    case "deadlines":
      return isBooked.and(within("freeCancelEndsAt", DEADLINE_WARNING));
    case "arrivals":
      return isBooked.and(within("checkInEndsAt", ARRIVAL_DAYS * DAY));
    case "priceDrops":
      return havingPriceDrop(context);
  }
}

export async function attentionCounts(
  context: Context,
  scope: ReservationFilters["scope"]
): Promise<AttentionCounts> {
  async function count(kind: AttentionKind) {
    const { found } = await visibleReservations(context)
      .select(row.fn.countAll<number>().as("found"))
      .where(withinScope(context.user, scope))
      .where(await needingAttention(context, kind))
      .executeTakeFirstOrThrow();
    return found;
  }
  const [holds, deadlines, arrivals, priceDrops] = await Promise.all([
    count("holds"),
    count("deadlines"),
    count("arrivals"),
    count("priceDrops"),
  ]);
  return { holds, deadlines, arrivals, priceDrops };
}
