import { SECOND } from "@staydesk/domain/common/dates";
import type { Endpoint, ReplyOf } from "@staydesk/domain/common/endpoint";
import { z } from "zod";
import { create } from "zustand";
import { isDefinite, toApiError, type ApiError } from "@/api/errors";
import { asReply } from "@/api/wire";
import { encryptedStorage } from "@/services/encryptedStorage";
import { isBrowser } from "@/services/platform";
import { storedValue } from "@/services/storedValue";

const MAX_RECORDS = 300;
const MAX_SEARCHES = 50;
/** Android cannot read back a stored value of over 2 MB, and base64 and UTF-8 both add to this. */
const MAX_STORED_CHARACTERS = 900_000;

interface Entry {
  data: unknown;
  loadedAt: number;
  /** From the offline copy, which an older version of the app may have written. */
  unchecked?: boolean;
}

const storedEntrySchema = z
  .object({ data: z.unknown(), loadedAt: z.number() })
  .transform((entry): Entry => ({ ...entry, unchecked: true }));

interface Cache {
  /** By URL. */
  entries: Record<string, Entry>;
  errors: Record<string, ApiError | undefined>;
  /** Grows whenever the server's data may have changed. The queries on screen then load again. */
  revision: number;
}

export const useCacheStore = create<Cache>(() => ({ entries: {}, errors: {}, revision: 0 }));

const offlineCopy = storedValue(
  encryptedStorage,
  "cache",
  z.object({ userId: z.string(), entries: z.record(z.string(), storedEntrySchema) })
);

/** Prices and typed searches are many and short-lived. They must not crowd out the records. */
const isSearch = (url: string) => url.startsWith("/hotels/") || /[?&]q=/.test(url);

function newestFirst(entries: Cache["entries"]) {
  const all = Object.entries(entries).sort(([, a], [, b]) => b.loadedAt - a.loadedAt);
  return {
    records: all.filter(([url]) => !isSearch(url)).slice(0, MAX_RECORDS),
    searches: all.filter(([url]) => isSearch(url)).slice(0, MAX_SEARCHES),
  };
}

/** An entry's data as the endpoint's reply, unless it has another shape. */
export const replyIn = <E extends Endpoint>(
  endpoint: E,
  { data, unchecked }: Partial<Entry> = {}
) => (unchecked ? asReply(endpoint, data) : (data as ReplyOf<E> | undefined));

export const cachedReply = <E extends Endpoint>(endpoint: E, url: string) =>
  replyIn(endpoint, useCacheStore.getState().entries[url]);

/** A reply that brings nothing new keeps the old one's identity, so that nothing is drawn again. */
export function putInCache(url: string, reply: unknown) {
  useCacheStore.setState(({ entries, errors: { [url]: _, ...errors } }) => {
    const known = entries[url]?.data;
    const data = JSON.stringify(known) === JSON.stringify(reply) ? known : reply;
    const { records, searches } = newestFirst({
      ...entries,
      [url]: { data, loadedAt: Date.now() },
    });
    return { entries: Object.fromEntries([...records, ...searches]), errors };
  });
}

/** A failed call leaves the last data readable. A refusal, such as "not found", withdraws it. */
function putError(url: string, error: ApiError) {
  useCacheStore.setState(({ entries, errors }) => {
    const { [url]: _, ...others } = entries;
    return { entries: isDefinite(error) ? others : entries, errors: { ...errors, [url]: error } };
  });
}

const loads = new Map<string, Promise<void>>();

/** Shares one call among all who ask for a URL, and ignores an answer that a save has overtaken. */
export function loadIntoCache(url: string, fetch: () => Promise<unknown>): Promise<void> {
  const running = loads.get(url);
  if (running) return running;
  useCacheStore.setState(({ errors: { [url]: _, ...errors } }) => ({ errors }));
  const settle = (store: () => void) => {
    if (loads.get(url) !== load) return;
    loads.delete(url);
    store();
  };
  const load: Promise<void> = fetch().then(
    (data) => settle(() => putInCache(url, data)),
    (error) => settle(() => putError(url, toApiError(error)))
  );
  loads.set(url, load);
  return load;
}

export const pendingLoad = (url: string) => loads.get(url);

export function markCacheStale() {
  loads.clear();
  useCacheStore.setState(({ revision }) => ({ revision: revision + 1 }));
}

let stopCopying: (() => void) | undefined;

/** On phones, reads the user's offline copy and from then on keeps it up to date. */
export async function openOfflineCopy(userId: string) {
  if (isBrowser) return;
  const copy = await offlineCopy.read();
  if (copy?.userId === userId) useCacheStore.setState({ entries: copy.entries });

  stopCopying?.();
  let timer: ReturnType<typeof setTimeout> | undefined;
  const write = () => {
    timer = undefined;
    let room = MAX_STORED_CHARACTERS;
    const kept = newestFirst(useCacheStore.getState().entries).records.filter(
      (record) => (room -= JSON.stringify(record).length) >= 0
    );
    void Promise.allSettled([offlineCopy.write({ userId, entries: Object.fromEntries(kept) })]);
  };
  const unsubscribe = useCacheStore.subscribe((now, before) => {
    if (now.entries !== before.entries) timer ??= setTimeout(write, SECOND / 2);
  });
  stopCopying = () => {
    unsubscribe();
    clearTimeout(timer);
  };
}

/** Forgets what is in memory. The offline copy stays. */
export function closeCache() {
  stopCopying?.();
  loads.clear();
  useCacheStore.setState({ entries: {}, errors: {} });
}

export async function wipeCache() {
  closeCache();
  if (!isBrowser) await offlineCopy.remove();
}
