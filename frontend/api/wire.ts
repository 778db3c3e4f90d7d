import type { Endpoint, ReplyOf } from "@staydesk/domain/common/endpoint";
import { Refusal, refusals, refusalSchema, type RefusalCode } from "@staydesk/domain/refusal";
import { CallFailure, type ApiError } from "./errors";

/** Any endpoint's input. */
export interface Input {
  params?: unknown;
  query?: unknown;
  body?: unknown;
}

const filledEntries = (part: unknown) =>
  Object.entries(part ?? {})
    .filter(([, value]) => value !== undefined && value !== null)
    .map(([name, value]): [string, string] => [name, String(value)]);

/** The path and query under `/api`. Equal inputs give equal text, so it also keys the cache. */
export function urlOf(endpoint: Endpoint, { params, query }: Input): string {
  const path = filledEntries(params).reduce(
    (template, [name, value]) => template.replace(`:${name}`, encodeURIComponent(value)),
    endpoint.path
  );
  const search = new URLSearchParams(filledEntries(query).sort()).toString();
  return search ? `${path}?${search}` : path;
}

/** `data` as the endpoint's reply, or undefined if it has another shape. */
export const asReply = <E extends Endpoint>(endpoint: E, data: unknown) =>
  endpoint.reply?.safeParse(data).data as ReplyOf<E> | undefined;

export function readReply<E extends Endpoint>(endpoint: E, data: unknown): ReplyOf<E> {
  const reply = asReply(endpoint, data);
  if (endpoint.reply && reply === undefined) throw new CallFailure("bad_reply");
  return reply as ReplyOf<E>;
}

const isRefusalCode = (code: string): code is RefusalCode => Object.hasOwn(refusals, code);

const GATEWAY_ERRORS = [502, 503, 504];

export function readError(status: number, data: unknown): ApiError {
  const body = refusalSchema.safeParse(data).data;
  if (body) {
    const { code, message, ...details } = body;
    if (isRefusalCode(code)) return new Refusal(code, details);
  }
  return new CallFailure(GATEWAY_ERRORS.includes(status) ? "unreachable" : "bad_reply");
}
