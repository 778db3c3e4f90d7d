import { z } from "zod";
import { activities } from "../activity";
import { endpoint } from "../common/endpoint";
import { id } from "../common/fields";
import { pageOf, pageQuery } from "../common/paging";

export const kindOf = (action: string) => action.slice(0, action.indexOf("."));

const activityKinds = [...new Set(Object.keys(activities).map(kindOf))];

const entrySchema = z.object({
  id: z.string(),
  at: z.string(),
  action: z.string(),
  description: z.string(),
  actorId: z.string().nullable().describe("Null for the platform's operator"),
  actorName: z.string().nullable(),
  subjectId: z.string().nullable(),
  subjectName: z.string().nullable().describe("If the subject is a user"),
  detail: z.string().nullable(),
  address: z.string().nullable(),
});

export type TrailEntry = z.output<typeof entrySchema>;

const instant = z.iso.datetime("Enter a time such as 2027-03-01T00:00:00Z");

export const listActivity = endpoint({
  method: "GET",
  path: "/activity",
  summary: "Everything done in the company, newest first",
  query: pageQuery.extend({
    actorId: id.optional(),
    kind: z
      .enum([...activityKinds, ...Object.keys(activities)], "Choose a kind or an action")
      .optional(),
    since: instant.optional(),
    before: instant.optional(),
  }),
  reply: pageOf(entrySchema),
});

export type TrailQuery = z.output<typeof listActivity.query>;
