import { z } from "zod";
import {
  id,
  line,
  paragraphs,
  requiredLine,
  searchText,
  version,
  visibility,
} from "../common/fields";
import { queueSorts, queueViews } from "./queue";
import { priorities, requestStatuses } from "./rules";

const status = z.enum(requestStatuses, "Choose a status");
const priority = z.enum(priorities, "Choose a priority");

const followUpAt = z.iso
  .datetime({ offset: true, error: "Enter a date and time", abort: true })
  .refine((at) => at >= "2000" && at < "2200", "Enter a date between 2000 and 2199")
  .overwrite((at) => new Date(at).toISOString());

export const requestFieldsSchema = z.object({
  clientName: requiredLine(120, "Enter the client's name"),
  clientContact: line(200),
  subject: requiredLine(120, "Enter a subject"),
  description: paragraphs(4000),
  priority,
  visibility,
  assigneeId: id.nullable(),
  reservationId: id.nullable().describe("The main linked reservation"),
  followUpAt: followUpAt.nullable(),
});

const fields = requestFieldsSchema.shape;

export const newRequestSchema = requestFieldsSchema.extend({
  clientContact: fields.clientContact.default(""),
  description: fields.description.default(""),
  priority: priority.default("normal"),
  visibility: visibility.default("company"),
  assigneeId: fields.assigneeId.default(null),
  reservationId: fields.reservationId.default(null),
  followUpAt: fields.followUpAt.default(null),
});

export const requestEditSchema = requestFieldsSchema
  .extend({ status })
  .partial()
  .extend({ version });

export const commentBody = paragraphs(4000).min(1, "Write a comment");

export const newCommentSchema = z.object({
  id: id.describe("Made by the client, so that a resend posts once"),
  body: commentBody,
});

export const requestFiltersSchema = z.object({
  view: z.enum(queueViews).default("all"),
  status: status.optional(),
  priority: priority.optional(),
  assigneeId: id.optional(),
  client: line(120).optional().describe("A client's whole name"),
  q: searchText.optional().describe("The client's name or contact, the subject or the number"),
  sort: z.enum(queueSorts).default("updated"),
});

export type RequestFields = z.output<typeof requestFieldsSchema>;
export type RequestEdit = z.output<typeof requestEditSchema>;
export type NewComment = z.output<typeof newCommentSchema>;
export type RequestFilters = z.output<typeof requestFiltersSchema>;
