import { z } from "zod";

/** One entry in the history of a reservation or a request. */
export const statusEventSchema = z.object({
  fromStatus: z.string().nullable(),
  toStatus: z.string(),
  byUser: z.string().nullable().describe("Null for a timed change, made by the system"),
  byName: z.string().nullable(),
  at: z.string(),
  changes: z.array(z.string()).describe("What changed besides the status"),
});

export type StatusEvent = z.output<typeof statusEventSchema>;
