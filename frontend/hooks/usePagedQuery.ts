import type { Endpoint, InputOf, ReplyOf } from "@staydesk/domain/common/endpoint";
import { MAX_PAGE_SIZE, PAGE_SIZE, type Page } from "@staydesk/domain/common/paging";
import { useState } from "react";
import type { z } from "zod";
import { urlOf } from "@/api/wire";
import { cachedReply, loadIntoCache, pendingLoad } from "@/stores/cache";
import { isOnline } from "@/stores/connection";
import { callServer } from "@/stores/server";
import { useCached, type Query, type QueryOptions } from "./useCached";

type AnyPage = Page<{ id: string }>;
type PagedEndpoint = Endpoint & { query: z.ZodType; reply: z.ZodType<AnyPage> };

export interface PagedQuery<Reply> extends Query<Reply> {
  /** Every page loaded so far. */
  items: Reply extends Page<infer Item> ? Item[] : never;
  hasMore: boolean;
  /** For `onEndReached`. It does nothing at the end, offline, or while it is already at work. */
  loadMore: () => Promise<void>;
  loadingMore: boolean;
}

const NO_ITEMS: never[] = [];

/** A row that moved between two pages is listed once. */
function append(list: AnyPage, page: AnyPage): AnyPage {
  const listed = new Set(list.items.map(({ id }) => id));
  return { ...page, items: [...list.items, ...page.items.filter(({ id }) => !listed.has(id))] };
}

/** A list that grows page by page. A reload covers all its pages, so the scroll position holds. */
export function usePagedQuery<E extends PagedEndpoint>(
  endpoint: E,
  input: InputOf<E>,
  options: QueryOptions = {}
): PagedQuery<ReplyOf<E>> {
  const url = urlOf(endpoint, input);
  const [loadingMore, setLoadingMore] = useState(false);

  function fetchPage(paging: { cursor?: string; limit?: number }, background: boolean) {
    const { query } = input as InputOf<PagedEndpoint>;
    const paged = { ...input, query: Object.assign({}, query, paging) };
    return callServer<PagedEndpoint>(endpoint, paged, { background });
  }

  const cachedList = () => cachedReply<PagedEndpoint>(endpoint, url);

  async function reload(background: boolean) {
    const wanted = cachedList()?.items.length ?? 0;
    const limit = Math.min(wanted, MAX_PAGE_SIZE);
    let list = await fetchPage(wanted > PAGE_SIZE ? { limit } : {}, background);
    while (list.nextCursor && list.items.length < wanted) {
      const rest = Math.min(wanted - list.items.length, MAX_PAGE_SIZE);
      list = append(list, await fetchPage({ cursor: list.nextCursor, limit: rest }, true));
    }
    return list;
  }

  async function loadMore() {
    if (loadingMore || !isOnline() || !cachedList()?.nextCursor) return;
    setLoadingMore(true);
    await pendingLoad(url);
    const list = cachedList();
    const cursor = list?.nextCursor;
    if (cursor) {
      await loadIntoCache(url, async () => append(list, await fetchPage({ cursor }, false)));
    }
    setLoadingMore(false);
  }

  const query = useCached<PagedEndpoint>(endpoint, url, reload, options);
  return {
    ...query,
    items: query.data?.items ?? NO_ITEMS,
    hasMore: Boolean(query.data?.nextCursor),
    loadMore,
    loadingMore,
  } as PagedQuery<ReplyOf<E>>;
}
