import { dayIn } from "@staydesk/domain/common/dates";
import {
  toBasisPoints,
  toPercent,
  withMarkup,
  type BasisPoints,
} from "@staydesk/domain/common/markup";
import { toAmount } from "@staydesk/domain/common/money";
import { isSameOption, type Option, type Shortlist } from "@staydesk/domain/workflow/shortlist";
import { findHotel } from "../catalog/hotels";
import { priceOffers } from "../catalog/priceOffers";
import type { Context } from "../context";
import { findRequestRow } from "../requests/visibility";
import { visibleReservations } from "../reservations/visibility";

/** A request's shortlist before anything has been added to it. */
export const emptyShortlist = ({ company }: Context) => ({
  markup: toBasisPoints(company.defaultMarkup),
  version: 1,
});

const reservationsFor = (context: Context, requestId: string) =>
  visibleReservations(context)
    .select(["id", "number", "status", "offerId", "checkIn", "checkOut", "rooms", "adults"])
    .select(["sellingPrice", "totalPrice"])
    .where(
      "id",
      "in",
      context.scope
        .select("requestLinks")
        .select("reservationId")
        .where("requestId", "=", requestId)
    )
    .where("status", "<>", "cancelled")
    .execute();

/** A request's options, each beside its offer as it is now: undefined if it has gone. */
export async function checkOptions(context: Context, requestId: string) {
  const { db, scope, now } = context;
  const rows = await scope
    .select("shortlistOptions")
    .innerJoin("offers", "offers.id", "shortlistOptions.offerId")
    .selectAll("shortlistOptions")
    .select(["hotelId", "supplier", "roomType", "board", "currency"])
    .where("requestId", "=", requestId)
    .orderBy("shortlistOptions.id")
    .execute();
  const reservations = await reservationsFor(context, requestId);

  return Promise.all(
    rows.map(async (row) => {
      const hotel = await findHotel(db, row.hotelId);
      const reservation = reservations.find((stay) => isSameOption(stay, row));
      const [offer] = await priceOffers(db, { id: row.offerId }, row, reservation);
      const isAhead = row.checkIn >= dayIn(hotel.timezone, now);
      return { row, hotel, reservation, offer: isAhead ? offer : undefined };
    })
  );
}

type CheckedOption = Awaited<ReturnType<typeof checkOptions>>[number];

function optionView(checked: CheckedOption, markup: BasisPoints): Option {
  const { row, hotel, reservation = null, offer } = checked;
  const amount = (units: number) => toAmount(units, row.currency);
  const net = reservation?.totalPrice ?? row.totalPrice;
  return {
    ...row,
    hotel,
    reservation,
    sellingPrice: amount(reservation?.sellingPrice ?? withMarkup(net, markup)),
    priced: { total: amount(net), freeCancelUntil: row.freeCancelUntil },
    current: offer ? { total: amount(offer.total), freeCancelUntil: offer.freeCancelUntil } : null,
  };
}

export async function checkedShortlist(context: Context, requestId: string): Promise<Shortlist> {
  const { id, number, clientName } = await findRequestRow(context, requestId);
  const stored = await context.scope
    .select("shortlists")
    .select(["markup", "version"])
    .where("id", "=", id)
    .executeTakeFirst();
  const { markup, version } = stored ?? emptyShortlist(context);
  const options = await checkOptions(context, id);
  return {
    request: { id, number, clientName },
    markup: toPercent(markup),
    version,
    checkedAt: context.now,
    options: options.map((option) => optionView(option, markup)),
  };
}
