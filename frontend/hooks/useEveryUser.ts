import { listUsers } from "@staydesk/domain/accounts/userEndpoints";
import { MAX_PAGE_SIZE } from "@staydesk/domain/common/paging";
import { useEffect, useEffectEvent } from "react";
import { usePagedQuery } from "./usePagedQuery";

/** The whole team, whatever their status, so that it can be searched and picked from at once. */
export function useEveryUser() {
  const users = usePagedQuery(listUsers, { query: { limit: MAX_PAGE_SIZE } });
  const loadMore = useEffectEvent(users.loadMore);
  const cursor = users.data?.nextCursor;
  useEffect(() => {
    if (cursor) void loadMore();
  }, [cursor]);
  return users;
}
