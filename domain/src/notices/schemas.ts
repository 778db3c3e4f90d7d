import { z } from "zod";

const requestNoticeKinds = ["assigned", "commented", "followUpDue"] as const;
const reservationNoticeKinds = ["reservationChanged", "holdExpiring", "freeCancelEnding"] as const;

export const noticeSchema = z.object({
  id: z.string(),
  kind: z.enum([...requestNoticeKinds, ...reservationNoticeKinds]),
  subjectType: z.enum(["request", "reservation"]),
  subjectId: z.string(),
  reference: z.string().describe("The request's number or the booking number"),
  title: z.string().describe("The request's subject or the hotel's name"),
  byName: z.string().nullable().describe("Null for the system"),
  detail: z
    .string()
    .nullable()
    .describe("reservationChanged: `rebooked`, or its new status if it has one"),
  at: z.string(),
  unread: z.boolean(),
});

export type UserNotice = z.output<typeof noticeSchema>;
export type NoticeKind = UserNotice["kind"];

/** Counting stops here, and the tab shows "99+". */
export const MAX_UNREAD_COUNT = 100;
