import { z } from "zod";
import { endpoint } from "../common/endpoint";
import { id, idParams, line } from "../common/fields";
import { pageOf, pageQuery } from "../common/paging";
import {
  newCommentSchema,
  newRequestSchema,
  requestEditSchema,
  requestFiltersSchema,
} from "./inputs";
import {
  clientSchema,
  commentSchema,
  overviewSchema,
  queueCountsSchema,
  requestSchema,
  requestSummarySchema,
} from "./schemas";

export const listRequests = endpoint({
  method: "GET",
  path: "/requests",
  summary: "The requests that the caller may see",
  query: requestFiltersSchema.extend(pageQuery.shape),
  reply: pageOf(requestSummarySchema),
});

export const getQueueCounts = endpoint({
  method: "GET",
  path: "/requests/counts",
  summary: "How many requests each view lists for the caller",
  reply: queueCountsSchema,
});

export const suggestClients = endpoint({
  method: "GET",
  path: "/requests/clients",
  summary: "Earlier clients whose name matches, each with their latest contact",
  query: z.object({ q: line(120).default("") }),
  reply: z.object({ items: z.array(clientSchema) }),
});

export const getRequestOverview = endpoint({
  method: "GET",
  path: "/requests/overview",
  summary: "Open and overdue requests per agent, and the median time to resolve",
  reply: overviewSchema,
});

export const createRequest = endpoint({
  method: "POST",
  path: "/requests",
  summary: "Log a client's request",
  body: newRequestSchema,
  reply: requestSchema,
  creates: true,
  idempotent: true,
});

export const getRequest = endpoint({
  method: "GET",
  path: "/requests/:id",
  summary: "One request, with its comments, history and linked reservations",
  params: idParams,
  reply: requestSchema,
});

export const editRequest = endpoint({
  method: "PATCH",
  path: "/requests/:id",
  summary: "Change a request's status or any of its fields",
  params: idParams,
  body: requestEditSchema,
  reply: requestSchema,
  idempotent: true,
});

export const addComment = endpoint({
  method: "POST",
  path: "/requests/:id/comments",
  summary: "Comment on a request, once per comment id",
  params: idParams,
  body: newCommentSchema,
  reply: commentSchema,
  creates: true,
});

export const linkReservation = endpoint({
  method: "POST",
  path: "/requests/:id/reservations",
  summary: "Link a reservation to a request. The first becomes the main one",
  params: idParams,
  body: z.object({ reservationId: id }),
  reply: requestSchema,
});

export const unlinkReservation = endpoint({
  method: "DELETE",
  path: "/requests/:id/reservations/:reservationId",
  summary: "Remove the link between a request and a reservation",
  params: idParams.extend({ reservationId: id }),
  reply: requestSchema,
});
