import { endOfDayIn } from "@staydesk/domain/common/dates";
import { Refusal } from "@staydesk/domain/refusal";
import type { HoldConfirmation } from "@staydesk/domain/reservations/inputs";
import { deadlineReminder } from "@staydesk/domain/workflow/attention";
import { lockHotel } from "../catalog/hotels";
import type { Context } from "../context";
import { changeReservation, findForChange, requireLive } from "./change";
import { frozenTerms, markedUpSelling, priceAsShown, quotedSelling } from "./terms";

export async function confirmHeld(context: Context, id: string, input: HoldConfirmation) {
  const row = await findForChange(context, id, input.version);
  if (row.status !== "pending") throw new Refusal("invalid_state");
  requireLive(row, context);

  const { timezone } = await lockHotel(context.db, row.hotelId);
  const offer = await priceAsShown(context.db, { ...row, ...input }, row);
  const terms = frozenTerms(offer, timezone);
  await changeReservation(
    context,
    row,
    {
      status: "confirmed",
      dueAt: endOfDayIn(timezone, row.checkOut),
      remindAt: deadlineReminder(terms),
      ...terms,
      ...(row.markup !== null && markedUpSelling(offer.total, row.markup)),
      ...(input.sellingPrice && quotedSelling(input.sellingPrice, row.currency)),
    },
    offer.total === row.totalPrice ? [] : ["totalPrice"]
  );
}
