import { z } from "zod";
import { endpoint } from "../common/endpoint";
import { id, idParams } from "../common/fields";
import { reservationFiltersSchema } from "../reservations/inputs";
import { attentionCountsSchema } from "./attention";
import { newOptionSchema, shortlistEditSchema, shortlistSchema } from "./shortlist";
import { month, statementSchema } from "./statement";

const PDF = "application/pdf";
const CSV = "text/csv; charset=utf-8";

const shortlist = {
  path: "/requests/:id/shortlist",
  params: idParams,
  reply: shortlistSchema,
} as const;

export const getShortlist = endpoint({
  ...shortlist,
  method: "GET",
  summary: "A request's shortlist, with each option checked again",
});

export const addOption = endpoint({
  ...shortlist,
  method: "POST",
  summary: "Add an offer to a request's shortlist, unless it is there already",
  body: newOptionSchema,
  creates: true,
});

export const editShortlist = endpoint({
  ...shortlist,
  method: "PATCH",
  summary: "Set a shortlist's markup, or reprice it",
  body: shortlistEditSchema,
});

export const removeOption = endpoint({
  ...shortlist,
  method: "DELETE",
  path: "/requests/:id/shortlist/:optionId",
  summary: "Take an option off a request's shortlist",
  params: idParams.extend({ optionId: id }),
});

export const getQuote = endpoint({
  method: "GET",
  path: "/requests/:id/quote",
  summary: "The shortlist for the client: selling prices and terms, without net price or supplier",
  params: idParams,
  file: PDF,
});

export const getVoucher = endpoint({
  method: "GET",
  path: "/reservations/:id/voucher",
  summary: "The guest's voucher, without price or notes. None for a hold or a cancelled stay",
  params: idParams,
  file: PDF,
});

export const getCalendarFile = endpoint({
  method: "GET",
  path: "/reservations/:id/calendar",
  summary: "The stay as a calendar event. None for a hold or a cancelled stay",
  params: idParams,
  file: "text/calendar; charset=utf-8",
});

export const getAttentionCounts = endpoint({
  method: "GET",
  path: "/reservations/attention",
  summary: "How many of the caller's reservations need attention",
  query: reservationFiltersSchema.pick({ scope: true }),
  reply: attentionCountsSchema,
});

export const exportReservations = endpoint({
  method: "GET",
  path: "/reservations/export",
  summary: "The whole filtered list, as a spreadsheet",
  query: reservationFiltersSchema,
  file: CSV,
});

export const getStatement = endpoint({
  method: "GET",
  path: "/statements/:month",
  summary: "A check-out month's figures: the company's for an admin, an agent's own otherwise",
  params: z.object({ month }),
  reply: statementSchema,
});

export const exportStatement = endpoint({
  method: "GET",
  path: "/statements/:month/export",
  summary: "The reservations that a statement adds up, as a spreadsheet",
  params: z.object({ month }),
  file: CSV,
});
