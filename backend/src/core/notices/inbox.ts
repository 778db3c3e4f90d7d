import type { Page, PageQuery } from "@staydesk/domain/common/paging";
import { MAX_UNREAD_COUNT, type UserNotice } from "@staydesk/domain/notices/schemas";
import { requestLabel } from "@staydesk/domain/requests/rules";
import { fetchPage, newestFirst } from "#infrastructure/database/paging";
import type { Context } from "../context";
import { requestVisibleTo } from "../requests/visibility";
import { reservationVisibleTo } from "../reservations/visibility";

/** A notice is shown only for as long as its reader may see what it is about. */
const visibleNotices = ({ scope, user }: Context) =>
  scope
    .select("notices")
    .leftJoin("requests", (join) =>
      join
        .onRef("requests.companyId", "=", "notices.companyId")
        .onRef("requests.id", "=", "subjectId")
        .on(requestVisibleTo(user))
    )
    .leftJoin("reservations", (join) =>
      join
        .onRef("reservations.companyId", "=", "notices.companyId")
        .onRef("reservations.id", "=", "subjectId")
        .on(reservationVisibleTo(user))
    )
    .where("userId", "=", user.id)
    .where((row) => row(row.fn.coalesce("requests.id", "reservations.id"), "is not", null));

export async function noticePage(context: Context, page: PageQuery): Promise<Page<UserNotice>> {
  const query = visibleNotices(context)
    .leftJoin("hotels", "hotels.id", "reservations.hotelId")
    .leftJoin("users", (join) =>
      join.onRef("users.companyId", "=", "notices.companyId").onRef("users.id", "=", "byUser")
    )
    .select(["notices.id", "kind", "subjectId", "detail", "unread", "at"])
    .select(["users.fullName as byName", "requests.number", "reservations.number as booking"])
    .select((row) => row.fn.coalesce("requests.subject", "hotels.name").$notNull().as("title"));
  const { items, nextCursor } = await fetchPage(query, newestFirst("notices.id"), page);
  return {
    items: items.map(({ number, booking, ...notice }) => ({
      ...notice,
      subjectType: booking ? "reservation" : "request",
      reference: booking ?? requestLabel(Number(number)),
      unread: notice.unread === 1,
    })),
    nextCursor,
  };
}

export function countUnread(context: Context) {
  const unread = visibleNotices(context)
    .select("subjectId")
    .where("unread", "=", 1)
    .limit(MAX_UNREAD_COUNT);
  return context.db
    .selectFrom(unread.as("counted"))
    .select((row) => row.fn.countAll<number>().as("unread"))
    .executeTakeFirstOrThrow();
}

/** Without `subjectId`, marks all. */
export async function markRead({ scope, user }: Context, subjectId?: string) {
  await scope
    .update("notices")
    .set({ unread: 0 })
    .where((row) => row.and({ userId: user.id, unread: 1, subjectId }))
    .execute();
}
