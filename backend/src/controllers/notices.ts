import { getUnreadCount, listNotices, markNoticesRead } from "@staydesk/domain/notices/endpoints";
import { countUnread, markRead, noticePage } from "#core/notices/inbox";
import type { Routes } from "./http/routes";

export function noticeRoutes(routes: Routes) {
  routes.read(listNotices, "member", (context, { query }) => noticePage(context, query));
  routes.read(getUnreadCount, "member", countUnread);
  routes.mark(markNoticesRead, (context, { body }) => markRead(context, body.subjectId));
}
