import { z } from "zod";
import { visibility } from "../common/fields";
import { statusEventSchema } from "../common/history";
import { reservationStatuses } from "../reservations/rules";
import { queueViews } from "./queue";
import { priorities, requestStatuses } from "./rules";

/** A row of the queue. */
export const requestSummarySchema = z.object({
  id: z.string(),
  companyId: z.string(),
  number: z.number(),
  clientName: z.string(),
  clientContact: z.string(),
  subject: z.string(),
  description: z.string(),
  priority: z.enum(priorities),
  status: z.enum(requestStatuses),
  visibility,
  assigneeId: z.string().nullable(),
  assigneeName: z.string().nullable(),
  reservationId: z.string().nullable().describe("The main link, if the caller may see it"),
  followUpAt: z.string().nullable(),
  overdue: z.boolean(),
  unread: z.boolean().describe("The caller has an unread notice about it"),
  createdBy: z.string(),
  version: z.number(),
  createdAt: z.string(),
  updatedAt: z.string(),
});

export const commentSchema = z.object({
  id: z.string(),
  requestId: z.string(),
  authorId: z.string(),
  authorName: z.string(),
  body: z.string(),
  createdAt: z.string(),
});

export const requestEventKinds = [
  "assignee",
  "priority",
  "followUp",
  "visibility",
  "edited",
  "linked",
  "unlinked",
] as const;
export type RequestEventKind = (typeof requestEventKinds)[number];

/** A change other than of status. */
export const requestEventSchema = statusEventSchema
  .pick({ byUser: true, byName: true, at: true })
  .extend({
    kind: z.enum(requestEventKinds),
    value: z.string().nullable().describe("The new value, a colleague's name or a booking number"),
  });

const privateRecord = z.object({ private: z.literal(true) });

export const linkedReservationSchema = z.object({
  id: z.string(),
  number: z.string(),
  hotelName: z.string(),
  leadGuest: z.string(),
  checkIn: z.string(),
  checkOut: z.string(),
  status: z.enum(reservationStatuses),
  history: z.array(statusEventSchema),
});

export const requestSchema = requestSummarySchema.extend({
  closesAt: z.string().nullable().describe("When a resolved request closes by itself"),
  reservations: z.array(z.union([linkedReservationSchema, privateRecord])),
  comments: z.array(commentSchema),
  history: z.array(statusEventSchema),
  events: z.array(requestEventSchema),
});

const requestHeadingSchema = requestSummarySchema.pick({
  id: true,
  number: true,
  clientName: true,
  subject: true,
  status: true,
});

/** A request, as a reservation that is linked to it shows it. */
export const linkedRequestSchema = z.union([requestHeadingSchema, privateRecord]);

export const queueCountsSchema = z.record(z.enum(queueViews), z.number());

export const clientSchema = z.object({ clientName: z.string(), clientContact: z.string() });

export const OVERVIEW_DAYS = 30;

const loadSchema = z.object({ open: z.number(), overdue: z.number() });

export const overviewSchema = loadSchema.extend({
  unassigned: loadSchema,
  agents: z.array(loadSchema.extend({ id: z.string(), fullName: z.string() })),
  resolved: z.number().describe(`In the last ${OVERVIEW_DAYS} days`),
  medianSecondsToResolve: z.number().nullable(),
});

export type RequestSummary = z.output<typeof requestSummarySchema>;
export type CrmRequest = z.output<typeof requestSchema>;
export type RequestComment = z.output<typeof commentSchema>;
export type RequestEvent = z.output<typeof requestEventSchema>;
export type LinkedReservation = z.output<typeof linkedReservationSchema>;
export type RequestHeading = z.output<typeof requestHeadingSchema>;
export type LinkedRequest = z.output<typeof linkedRequestSchema>;
export type QueueCounts = z.output<typeof queueCountsSchema>;
export type Client = z.output<typeof clientSchema>;
export type Overview = z.output<typeof overviewSchema>;
