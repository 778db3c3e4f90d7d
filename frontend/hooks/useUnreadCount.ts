import { getUnreadCount } from "@staydesk/domain/notices/endpoints";
import { LIGHT_POLLING, useQuery } from "./useQuery";

/** The number of the user's unread notices, for the Requests tab. */
export const useUnreadCount = () => useQuery(getUnreadCount, {}, LIGHT_POLLING).data?.unread ?? 0;
