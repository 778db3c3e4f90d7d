import { dayIn } from "@staydesk/domain/common/dates";
import { toAmount, type MinorUnits } from "@staydesk/domain/common/money";
import { Refusal } from "@staydesk/domain/refusal";
import type { Cancellation } from "@staydesk/domain/reservations/inputs";
import { cancellationOutcome } from "@staydesk/domain/reservations/rules";
import type { ReservationRow } from "#infrastructure/database/tables/reservations";
import { lockHotel } from "../catalog/hotels";
import { releaseRooms } from "../catalog/stock";
import type { CompanyContext, Context } from "../context";
import { changeReservation, requireCurrent } from "./change";
import { findReservationRow } from "./visibility";

/** What cancelling costs now. Refuses if it cannot be done, or if the cost was not accepted. */
export function agreedCharge(
  row: ReservationRow,
  today: string,
  { acceptCharge }: Cancellation
): MinorUnits {
  const outcome = cancellationOutcome(row, today);
  if (outcome === "ended") throw new Refusal("invalid_state");
  if (outcome === "too_late") throw new Refusal("too_late");
  if (outcome === "free") return 0;
  if (acceptCharge) return row.totalPrice;
  const { currency } = row;
  throw new Refusal("charge_not_accepted", {
    charge: toAmount(row.totalPrice, currency),
    currency,
  });
}

/** The caller holds the hotel's lock. */
export async function endAsCancelled(
  context: CompanyContext,
  row: ReservationRow,
  cancellationCharge: MinorUnits,
  rebookedTo: string | null = null
) {
  await changeReservation(
    context,
    row,
    { status: "cancelled", cancellationCharge, rebookedTo, noShow: 0, dueAt: null, remindAt: null },
    rebookedTo ? ["rebooked"] : []
  );
  await releaseRooms(context.db, row);
}

export async function cancel(context: Context, id: string, input: Cancellation) {
  const row = await findReservationRow(context, id);
  await requireCurrent(row, input.version, context);
  const { timezone } = await lockHotel(context.db, row.hotelId);
  await endAsCancelled(context, row, agreedCharge(row, dayIn(timezone, context.now), input));
}
