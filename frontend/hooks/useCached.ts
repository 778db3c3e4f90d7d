import type { Endpoint, ReplyOf } from "@staydesk/domain/common/endpoint";
import { useCallback, useEffect, useMemo, useRef, useState } from "react";
import type { ApiError } from "@/api/errors";
import { isInForeground } from "@/services/foreground";
import { loadIntoCache, replyIn, useCacheStore } from "@/stores/cache";
import { noteShownData } from "@/stores/shownData";
import { useOnline } from "./useOnline";
import { useWhileOnScreen } from "./useWhileOnScreen";

export interface QueryOptions {
  /** While false, nothing is loaded. */
  enabled?: boolean;
  /** Keeps showing the last input's data while the new input's loads, as a search box needs. */
  keepPrevious?: boolean;
  /** Loads again at this interval while on screen, without keeping the sign-in alive. */
  pollEvery?: number;
}

export interface Query<Data> {
  data: Data | undefined;
  /** `ready` whenever there is data, even if the last refresh failed and left an `error`. */
  status: "loading" | "ready" | "error" | "offline";
  error: ApiError | undefined;
  /** `data` belongs to the previous input. */
  isPrevious: boolean;
  /** For Retry and pull to refresh. It never rejects. */
  refresh: () => Promise<void>;
  /** True during `refresh`, and not during the loads that the app starts by itself. */
  refreshing: boolean;
}

/** While `bridge` holds, the last value stands in for a missing one. Otherwise it is forgotten. */
function useLastDefined<Value>(value: Value | undefined, bridge: boolean) {
  const [last, setLast] = useState(value);
  const latest = value ?? (bridge ? last : undefined);
  if (latest !== last) setLast(latest);
  return latest;
}

/** The cached reply for a URL, loaded again on focus, on reconnect and after any save. */
export function useCached<E extends Endpoint>(
  endpoint: E,
  url: string,
  fetch: (background: boolean) => Promise<unknown>,
  { enabled = true, keepPrevious = false, pollEvery }: QueryOptions
): Query<ReplyOf<E>> {
  const stored = useCacheStore((cache) => (enabled ? cache.entries[url]?.data : undefined));
  const unchecked = useCacheStore((cache) => cache.entries[url]?.unchecked);
  const error = useCacheStore((cache) => (enabled ? cache.errors[url] : undefined));
  const online = useOnline();
  const [refreshing, setRefreshing] = useState(false);

  const current = useMemo(
    () => replyIn(endpoint, { data: stored, unchecked }),
    [endpoint, stored, unchecked]
  );
  const previous = useLastDefined(current, keepPrevious);
  const data = current ?? (enabled && online && !error ? previous : undefined);

  const isReload = current !== undefined || error !== undefined;
  // Not `useEffectEvent`, which React 19.2 never updates inside a memoised component.
  const latestFetch = useRef(() => fetch(isReload));
  useEffect(() => {
    latestFetch.current = () => fetch(isReload);
  });
  const load = useCallback(() => loadIntoCache(url, latestFetch.current), [url]);
  const wanted = enabled && online;

  // A screen that is drawn ahead of its first visit gets its data then too.
  useEffect(() => {
    if (wanted && !useCacheStore.getState().entries[url]) void load();
  }, [wanted, url, load]);

  useWhileOnScreen(
    useCallback(() => {
      if (!wanted) return;
      void load();
      const timer = pollEvery
        ? setInterval(() => isInForeground() && load(), pollEvery)
        : undefined;
      const unsubscribe = useCacheStore.subscribe((now, before) => {
        if (now.revision !== before.revision) void load();
      });
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    }, [wanted, load, pollEvery])
  );

  const loadedAt = useCacheStore((cache) =>
    enabled && !online ? cache.entries[url]?.loadedAt : undefined
  );
  useWhileOnScreen(useCallback(() => (loadedAt ? noteShownData(loadedAt) : undefined), [loadedAt]));

  async function refresh() {
    setRefreshing(true);
    await load();
    setRefreshing(false);
  }

  const missing = !online ? "offline" : error && error.code !== "unreachable" ? "error" : "loading";
  return {
    data,
    status: data === undefined ? missing : "ready",
    error,
    isPrevious: data !== current,
    refresh,
    refreshing,
  };
}
