import { z } from "zod";
import { endpoint } from "../common/endpoint";
import { id } from "../common/fields";
import { pageOf, pageQuery } from "../common/paging";
import { MAX_UNREAD_COUNT, noticeSchema } from "./schemas";

export const listNotices = endpoint({
  method: "GET",
  path: "/notices",
  summary: "What concerns the caller, newest first",
  query: pageQuery,
  reply: pageOf(noticeSchema),
});

export const getUnreadCount = endpoint({
  method: "GET",
  path: "/notices/count",
  summary: `The caller's unread notices, counted up to ${MAX_UNREAD_COUNT}`,
  reply: z.object({ unread: z.number() }),
});

export const markNoticesRead = endpoint({
  method: "POST",
  path: "/notices/read",
  summary: "Mark as read the caller's notices about one record, or all of them",
  body: z.object({ subjectId: id.optional() }),
});
