import type { Readable } from "node:stream";
import { BACKGROUND_HEADER } from "@staydesk/domain/accounts/signInEndpoints";
import type { ActivityAction } from "@staydesk/domain/activity";
import {
  IDEMPOTENCY_HEADER,
  type Endpoint,
  type ParsedInputOf,
  type ReplyOf,
} from "@staydesk/domain/common/endpoint";
import type { FastifyInstance, FastifyReply, FastifyRequest } from "fastify";
import { authenticate, type SignedInCaller } from "#core/accounts/authenticate";
import { contextOf, type Context } from "#core/context";
import type { Platform } from "#core/platform";
import { recordActivity, Unchanged } from "#core/records/activity";
import { oncePerKey } from "#core/records/idempotency";
import { policies, type Policy } from "./policies";
import { routeSchema, successStatus } from "./routeSchema";

declare module "fastify" {
  interface FastifyRequest {
    /** Set by the access check, so only on signed-in routes. */
    caller?: SignedInCaller;
  }
}

interface Download {
  /** Plain ASCII of our own making: it goes into a header. */
  fileName: string;
  content: Buffer | string | Readable;
}

export interface Http {
  request: FastifyRequest;
  reply: FastifyReply;
}

type RouteContext = Context & SignedInCaller;

type Result<E extends Endpoint> = E extends { file: string } ? Download : ReplyOf<E>;
type Handler<E extends Endpoint, Extra, Reply = Result<E>> = (
  context: RouteContext,
  input: ParsedInputOf<E>,
  extra: Extra
) => Promise<Reply> | Reply;

interface ChangeOptions<E extends Endpoint, Prepared> {
  policy: Policy;
  /** What the activity trail calls this change. */
  activity: ActivityAction | ((input: ParsedInputOf<E>, prepared: Prepared) => ActivityAction);
  /** A few words for the trail, such as a booking number. No secrets and no guest data. */
  detail?(reply: Result<E>, input: ParsedInputOf<E>): string | undefined;
  /** The reservation that this call made. Its idempotency key is then kept for good. */
  booked?(reply: Result<E>): string;
  /** Slow work, such as hashing, done before the transaction opens. */
  prepare?(context: RouteContext, input: ParsedInputOf<E>, http: Http): Promise<Prepared>;
}

const idOf = (value: unknown) => (value as { id?: string } | undefined)?.id;

/** The only ways to add a route. None can forget the access check, and no change the trail. */
export class Routes {
  constructor(
    private readonly app: FastifyInstance,
    private readonly platform: Platform
  ) {}

  /** Needs no token. Sign-in and its like write their own entries in the trail. */
  open<E extends Endpoint>(
    endpoint: E,
    handler: (input: ParsedInputOf<E>, http: Http) => Promise<Result<E>> | Result<E>
  ) {
    this.add(endpoint, undefined, handler);
  }

  read<E extends Endpoint & { method: "GET" }>(
    endpoint: E,
    policy: Policy,
    handler: Handler<E, Http>
  ) {
    this.add(endpoint, policy, (input, http) => handler(this.contextOf(http), input, http));
  }

  /** A write that changes no record, such as a heartbeat or a read mark, and stays off the trail. */
  mark<E extends Endpoint>(endpoint: E, handler: Handler<E, Http>) {
    this.add(endpoint, "member", (input, http) => handler(this.contextOf(http), input, http));
  }

  /** One transaction holds the change, its entry in the trail and its idempotency key. */
  change<E extends Endpoint, Prepared = undefined>(
    endpoint: E,
    { policy, activity, detail, booked, prepare }: ChangeOptions<E, Prepared>,
    handler: Handler<E, Prepared, Result<E> | Unchanged<Result<E>>>
  ) {
    this.add(endpoint, policy, async (input, http) => {
      const { headers, params, ip } = http.request;
      const prepared = (await prepare?.(this.contextOf(http), input, http)) as Prepared;

      return this.platform.db.transaction().execute((transaction) => {
        const context = this.contextOf(http, transaction);
        const change = async () => {
          const reply = await handler(context, input, prepared);
          if (reply instanceof Unchanged) return reply.reply;
          await recordActivity(context, {
            action: typeof activity === "string" ? activity : activity(input, prepared),
            subjectId: idOf(params) ?? idOf(reply),
            detail: detail?.(reply, input),
            address: ip,
          });
          return reply;
        };
        const key = headers[IDEMPOTENCY_HEADER];
        if (!endpoint.idempotent || typeof key !== "string") return change();
        const call = [endpoint.method, endpoint.path, input];
        return oncePerKey(context, { key, call, booked }, change);
      });
    });
  }

  private contextOf({ request }: Http, db = this.platform.db): RouteContext {
    return contextOf(request.caller!, db, this.platform.clock());
  }

  private accessCheck(policy: Policy) {
    return async (request: FastifyRequest) => {
      const token = request.headers.authorization?.replace(/^Bearer /i, "") ?? "";
      const isActivity = !request.headers[BACKGROUND_HEADER];
      request.caller = await authenticate(this.platform, token, { isActivity });
      policies[policy](request.caller);
    };
  }

  private add<E extends Endpoint>(
    endpoint: E,
    policy: Policy | undefined,
    handler: (input: ParsedInputOf<E>, http: Http) => Promise<Result<E>> | Result<E>
  ) {
    this.app.route({
      method: endpoint.method,
      url: endpoint.path,
      schema: routeSchema(endpoint, { signedIn: policy !== undefined }),
      onRequest: policy ? [this.accessCheck(policy)] : [],
      async handler(request, reply) {
        const { params, body } = request;
        const input = { params, query: endpoint.query && request.query, body };
        const result = await handler(input as unknown as ParsedInputOf<E>, { request, reply });
        reply.code(successStatus(endpoint));
        if (!endpoint.file) return reply.send(endpoint.reply && result);

        const { fileName, content } = result as Download;
        reply.header("content-disposition", `attachment; filename="${fileName}"`);
        return reply.type(endpoint.file).send(content);
      },
    });
  }
}
