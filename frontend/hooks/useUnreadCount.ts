import { SECOND } from "@staydesk/domain/common/dates";
import { getUnreadCount } from "@staydesk/domain/notices/endpoints";
import { useQuery } from "./useQuery";

/** How often open request screens look for a colleague's changes. */
export const LIGHT_POLLING = { pollEvery: 20 * SECOND };

/** The number of the user's unread notices, for the Requests tab. */
export const useUnreadCount = () => useQuery(getUnreadCount, {}, LIGHT_POLLING).data?.unread ?? 0;
