import { randomUUID } from "node:crypto";
import { toBasisPoints, withMarkup } from "@staydesk/domain/common/markup";
import { toAmount, unitsOf } from "@staydesk/domain/common/money";
import { Refusal } from "@staydesk/domain/refusal";
import * as endpoints from "@staydesk/domain/workflow/endpoints";
import { MAX_OPTIONS } from "@staydesk/domain/workflow/shortlist";
import { priced } from "./catalog";
import { findRecord, visibleTo } from "./reservations";
import { byId } from "./world";

/** Runs `change` on the request's shortlist, and replies with it checked again. */
const onShortlist = (change) => (context) => {
  const { world, user, params } = context;
  const request = findRecord(world.requests, { user, params });
  const shortlist = (request.shortlist ??= { markup: "0", version: 1, options: [] });
  const current = (option) => priced(world, byId(world.offers, option.offerId), option) ?? null;
  change?.(shortlist, context, current);

  const options = shortlist.options.map((option) => {
    const { total, currency, hotelId } = option.priced;
    const selling = withMarkup(unitsOf(total, currency), toBasisPoints(shortlist.markup));
    return {
      ...option.priced,
      ...option,
      hotel: byId(world.hotels, hotelId),
      sellingPrice: toAmount(selling, currency),
      current: current(option),
      reservation: null,
    };
  });
  return { ...shortlist, request, options, checkedAt: new Date().toISOString() };
};

function add({ options }, { body }, current) {
  if (options.length >= MAX_OPTIONS) throw new Refusal("shortlist_full");
  options.push({ ...body, id: randomUUID(), priced: current(body) });
}

function remove(shortlist, { params }) {
  shortlist.options = shortlist.options.filter(({ id }) => id !== params.optionId);
}

function edit(shortlist, { body }, current) {
  if (body.version !== shortlist.version++) throw new Refusal("version_conflict");
  shortlist.markup = body.markup ?? shortlist.markup;
  if (!body.reprice) return;
  for (const option of shortlist.options) option.priced = current(option) ?? option.priced;
}

function attentionCounts({ world, user }) {
  const visible = visibleTo(user, world.reservations);
  return {
    holds: visible.filter(({ status }) => status === "pending").length,
    deadlines: 0,
    arrivals: 0,
    priceDrops: visible.filter(({ priceDrop }) => priceDrop).length,
  };
}

const file = (endpoint, name) => [
  endpoint,
  () => ({ name, mediaType: endpoint.file, bytes: new Uint8Array(1) }),
];

export const workflowHandlers = new Map([
  [endpoints.getShortlist, onShortlist()],
  [endpoints.addOption, onShortlist(add)],
  [endpoints.removeOption, onShortlist(remove)],
  [endpoints.editShortlist, onShortlist(edit)],
  [endpoints.getAttentionCounts, attentionCounts],
  [endpoints.getStatement, ({ params }) => ({ month: params.month, currencies: [] })],
  file(endpoints.getQuote, "quote.pdf"),
  file(endpoints.getVoucher, "voucher.pdf"),
  file(endpoints.getCalendarFile, "stay.ics"),
  file(endpoints.exportReservations, "reservations.csv"),
  file(endpoints.exportStatement, "statement.csv"),
]);
