import { toBasisPoints } from "@staydesk/domain/common/markup";
import { Refusal } from "@staydesk/domain/refusal";
import {
  isSameOption,
  MAX_OPTIONS,
  type NewOption,
  type ShortlistEdit,
} from "@staydesk/domain/workflow/shortlist";
import { newId } from "#infrastructure/ids";
import { findHotel, requireCheckInAhead } from "../catalog/hotels";
import { priceOffers, type PricedOffer } from "../catalog/priceOffers";
import type { Context } from "../context";
import { Unchanged } from "../records/activity";
import { findRequestRow } from "../requests/visibility";
import { findOffer } from "../reservations/terms";
import { checkedShortlist, checkOptions, emptyShortlist } from "./shortlist";

/** Makes the shortlist if need be. Writing its row serialises the changes to it. */
async function lockShortlist(context: Context, requestId: string) {
  const request = await findRequestRow(context, requestId);
  if (request.status === "closed") throw new Refusal("invalid_state");
  return context.scope
    .insert("shortlists", { id: requestId, ...emptyShortlist(context) })
    .onConflict((conflict) => conflict.columns(["companyId", "id"]).doUpdateSet({ id: requestId }))
    .returningAll()
    .executeTakeFirstOrThrow();
}

const termsOf = ({ total, freeCancelUntil }: PricedOffer) => ({
  totalPrice: total,
  freeCancelUntil,
});

export async function addOption(context: Context, requestId: string, wanted: NewOption) {
  const { db, scope, now } = context;
  await lockShortlist(context, requestId);
  const { timezone } = await findHotel(db, (await findOffer(db, wanted.offerId)).hotelId);
  requireCheckInAhead(timezone, wanted.checkIn, now);
  const listed = await scope
    .select("shortlistOptions")
    .selectAll()
    .where("requestId", "=", requestId)
    .execute();
  if (listed.some((option) => isSameOption(option, wanted))) {
    return new Unchanged(await checkedShortlist(context, requestId));
  }
  if (listed.length >= MAX_OPTIONS) throw new Refusal("shortlist_full");

  const [offer] = await priceOffers(db, { id: wanted.offerId }, wanted);
  if (!offer) throw new Refusal("unavailable");
  await scope
    .insert("shortlistOptions", { id: newId(), requestId, ...wanted, ...termsOf(offer) })
    .execute();
  return checkedShortlist(context, requestId);
}

export async function removeOption(context: Context, requestId: string, id: string) {
  await lockShortlist(context, requestId);
  const removed = await context.scope
    .delete("shortlistOptions")
    .where((option) => option.and({ requestId, id }))
    .returning("id")
    .executeTakeFirst();
  const shortlist = await checkedShortlist(context, requestId);
  return removed ? shortlist : new Unchanged(shortlist);
}

async function reprice(context: Context, requestId: string) {
  for (const { row, offer } of await checkOptions(context, requestId)) {
    if (!offer) continue;
    await context.scope
      .update("shortlistOptions")
      .set(termsOf(offer))
      .where((option) => option.and({ requestId, id: row.id }))
      .execute();
  }
}

export async function editShortlist(context: Context, requestId: string, edit: ShortlistEdit) {
  const { version, markup } = await lockShortlist(context, requestId);
  if (version !== edit.version) throw new Refusal("version_conflict");
  await context.scope
    .update("shortlists")
    .set({ version: version + 1, markup: edit.markup ? toBasisPoints(edit.markup) : markup })
    .where("id", "=", requestId)
    .execute();
  if (edit.reprice) await reprice(context, requestId);
  return checkedShortlist(context, requestId);
}
