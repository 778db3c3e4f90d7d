import { endOfDayIn, type Instant } from "@staydesk/domain/common/dates";
import { Refusal } from "@staydesk/domain/refusal";
import { holdExpiry, MAX_HOLDS } from "@staydesk/domain/reservations/holds";
import type { HoldConfirmation } from "@staydesk/domain/reservations/inputs";
import { canManage } from "@staydesk/domain/reservations/rules";
import type { ReservationChange } from "@staydesk/domain/reservations/schemas";
import { deadlineReminder } from "@staydesk/domain/workflow/attention";
import { lockHotel } from "../catalog/hotels";
import type { Context } from "../context";
import { changeReservation, requireCurrent, requireLive } from "./change";
import { frozenTerms, markedUpSelling, priceAsShown, quotedSelling } from "./terms";
import { findReservationRow } from "./visibility";

export function expiryOfNewHold(
  { freeCancelEndsAt }: { freeCancelEndsAt: Instant | null },
  now: Instant
) {
  if (!freeCancelEndsAt || freeCancelEndsAt <= now) throw new Refusal("not_holdable");
  return holdExpiry(now, freeCancelEndsAt);
}

/** The caller holds the company's lock. */
export async function requireHoldAllowance({ scope, now }: Context) {
  const { holds } = await scope
    .select("reservations")
    .select((row) => row.fn.countAll<number>().as("holds"))
    .where("status", "=", "pending")
    .where("dueAt", ">", now)
    .executeTakeFirstOrThrow();
  if (holds >= MAX_HOLDS) throw new Refusal("too_many_holds");
}

export async function confirmHold(context: Context, id: string, input: HoldConfirmation) {
  const row = await findReservationRow(context, id);
  const quoted = quotedSelling(input.sellingPrice, row.currency);
  await requireCurrent(row, input.version, context);
  if (row.status !== "pending") throw new Refusal("invalid_state");
  requireLive(row, context);
  if (quoted && !canManage(context.user, row)) throw new Refusal("admin_required");

  const { timezone } = await lockHotel(context.db, row.hotelId);
  const shown = { ...row, expectedFreeCancelUntil: row.freeCancelUntil, ...input };
  const offer = await priceAsShown(context.db, shown, row);
  const terms = frozenTerms(offer, timezone);
  const changes: ReservationChange[] = [];
  if (offer.total !== row.totalPrice) changes.push("totalPrice");
  if (quoted) changes.push("sellingPrice");
  await changeReservation(
    context,
    row,
    {
      status: "confirmed",
      dueAt: endOfDayIn(timezone, row.checkOut),
      remindAt: deadlineReminder(terms),
      ...terms,
      ...(row.markup !== null && markedUpSelling(offer.total, row.markup)),
      ...quoted,
    },
    changes
  );
}
