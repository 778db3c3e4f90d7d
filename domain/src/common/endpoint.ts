import type { z } from "zod";

/** One HTTP route. The server, the app's client, the stand-in and OpenAPI all read it from here. */
export interface Endpoint {
  method: "GET" | "POST" | "PATCH" | "DELETE";
  /** Under `/api`, with `:name` for each of `params`. */
  path: string;
  summary: string;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** The JSON reply. Without it or `file`, the route answers 204. */
  reply?: z.ZodType;
  /** The media type of a reply that is a download. */
  file?: string;
  /** Answers 201. */
  creates?: boolean;
  /** Honours an `Idempotency-Key` header. */
  idempotent?: boolean;
}

export const endpoint = <const E extends Endpoint>(definition: E): E => definition;

type PartOf<E> = keyof E & ("params" | "query" | "body");

/** What a client sends. */
export type InputOf<E extends Endpoint> = { [Part in PartOf<E>]: z.input<E[Part]> };

/** What a handler receives: the input, validated and with its defaults. */
export type ParsedInputOf<E extends Endpoint> = { [Part in PartOf<E>]: z.output<E[Part]> };

export type ReplyOf<E extends Endpoint> = E extends { reply: z.ZodType }
  ? z.output<E["reply"]>
  : void;

export const IDEMPOTENCY_HEADER = "idempotency-key";
