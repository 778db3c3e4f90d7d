import { getRequest, listRequests } from "@staydesk/domain/requests/endpoints";
import { useMemo } from "react";
import { isDefinite } from "@/api/errors";
import { LIGHT_POLLING, useQuery } from "@/hooks/useQuery";
import { replyIn, useCacheStore } from "@/stores/cache";

const listedRequest = (id: string) =>
  Object.entries(useCacheStore.getState().entries)
    .filter(([url]) => url.startsWith(`${listRequests.path}?`))
    .flatMap(([, entry]) => replyIn(listRequests, entry)?.items ?? [])
    .find((request) => request.id === id);

/** Until the request has loaded, which offline it never does, its row in a list is its `summary`. */
export function useRequest(id: string) {
  const query = useQuery(getRequest, { params: { id } }, LIGHT_POLLING);
  const awaited = !query.data && !isDefinite(query.error);
  const listed = useMemo(() => (awaited ? listedRequest(id) : undefined), [awaited, id]);
  return { id, query, summary: query.data ?? listed };
}
