import { SECOND } from "@staydesk/domain/common/dates";
import type { Endpoint, InputOf, ReplyOf } from "@staydesk/domain/common/endpoint";
import { urlOf } from "@/api/wire";
import { callServer } from "@/stores/server";
import { useCached, type Query, type QueryOptions } from "./useCached";

export type { Query };

/** How often an open screen looks for a colleague's changes. */
export const LIGHT_POLLING = { pollEvery: 20 * SECOND };

export function useQuery<E extends Endpoint>(
  endpoint: E,
  input: InputOf<E>,
  options: QueryOptions = {}
): Query<ReplyOf<E>> {
  return useCached(
    endpoint,
    urlOf(endpoint, input),
    (background) => callServer(endpoint, input, { background }),
    options
  );
}
