import type { Endpoint, InputOf } from "@staydesk/domain/common/endpoint";
import { getRequest } from "@staydesk/domain/requests/endpoints";
import { getReservation } from "@staydesk/domain/reservations/endpoints";
import { z } from "zod";
import { isDefinite } from "@/api/errors";
import { urlOf } from "@/api/wire";
import { markCacheStale, putInCache } from "./cache";
import { callServer } from "./server";

/** A change that answers with one of these records fills its detail screen at once. */
const DETAILS: Endpoint[] = [getReservation, getRequest];

const withId = z.object({ id: z.string() });

/** Makes a change. Whatever is on screen then loads again, as it does if the server knew better. */
export async function save<E extends Endpoint>(
  endpoint: E,
  input: InputOf<E>,
  options?: Parameters<typeof callServer>[2]
) {
  try {
    const reply = await callServer(endpoint, input, options);
    markCacheStale();
    const detail = DETAILS.find((candidate) => candidate.reply === endpoint.reply);
    if (detail) putInCache(urlOf(detail, { params: withId.parse(reply) }), reply);
    return reply;
  } catch (error) {
    if (isDefinite(error) && error.code !== "invalid_input") markCacheStale();
    throw error;
  }
}
