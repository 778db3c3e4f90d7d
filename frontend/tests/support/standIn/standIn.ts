import { Refusal } from "@staydesk/domain/refusal";
import { CALL_LIMIT } from "@/api/apiClient";
import { CallFailure } from "@/api/errors";
import { readReply } from "@/api/wire";
import { accountHandlers, authenticate } from "./accounts";
import { catalogHandlers } from "./catalog";
import { requestHandlers } from "./requests";
import { reservationHandlers } from "./reservations";
import { workflowHandlers } from "./workflow";
import { createWorld } from "./world";

const fail = (error) => () => Promise.reject(error);

/** Each takes the function that would have given the true answer. */
const FORCED_REPLIES = {
  slow: () =>
    new Promise((_, reject) => setTimeout(reject, CALL_LIMIT, new CallFailure("timeout"))),
  late: (answer) => new Promise((resolve) => setTimeout(resolve, CALL_LIMIT / 2)).then(answer),
  unreachable: fail(new CallFailure("unreachable")),
  /** The server does the work, and its reply never arrives. */
  lost: (answer) => answer().finally(fail(new CallFailure("unreachable"))),
  restricted: fail(new Refusal("access_restricted")),
  conflict: fail(new Refusal("version_conflict")),
  priceChanged: fail(new Refusal("price_changed", { total: "999.00", freeCancelUntil: null })),
};

function parseInput(endpoint, input) {
  const parts = ["params", "query", "body"].filter((part) => endpoint[part]);
  return Object.fromEntries(
    parts.map((part) => {
      const { data, error } = endpoint[part].safeParse(input[part] ?? {});
      if (!error) return [part, data];
      const fields = Object.fromEntries(error.issues.map((i) => [i.path.join("."), i.message]));
      throw new Refusal("invalid_input", { fields });
    })
  );
}

/**
 * The in-memory `ApiClient`. A handler gets `{ params, query, body, user, world }` and returns the
 * reply or throws a `Refusal`. Input and reply are checked against the endpoint's own schemas.
 */
export function createStandIn() {
  const world = createWorld();
  const handlers = new Map([
    ...accountHandlers,
    ...catalogHandlers,
    ...reservationHandlers,
    ...workflowHandlers,
    ...requestHandlers,
  ]);
  const calls = [];
  let forced = [];

  async function answer(endpoint, input, { accessToken, idempotencyKey }) {
    const isPublic = /^\/(health|auth\/(login|refresh))$/.test(endpoint.path);
    const needsToken = !isPublic && (accessToken || !endpoint.path.startsWith("/auth/"));
    const user = needsToken ? authenticate(world, accessToken) : undefined;
    const handler = handlers.get(endpoint);
    if (!handler) throw new Refusal("not_found");
    const context = { ...parseInput(endpoint, input), user, world, accessToken };
    if (!idempotencyKey) return handler(context);

    const key = `${user.id} ${idempotencyKey}`;
    const asked = JSON.stringify(input);
    if (!world.answered.has(key)) world.answered.set(key, { asked, reply: handler(context) });
    if (world.answered.get(key).asked !== asked) throw new Refusal("idempotency_mismatch");
    return world.answered.get(key).reply;
  }

  function sendOnce(endpoint, input, options) {
    calls.push({ endpoint, ...input, ...options });
    const rule = forced.find(({ on = endpoint, times }) => on === endpoint && times > 0);
    if (!rule) return answer(endpoint, input, options);
    rule.times--;
    return rule.reply(() => answer(endpoint, input, options));
  }

  async function send(endpoint, input, { renewToken, ...options } = {}) {
    try {
      return await sendOnce(endpoint, input, options);
    } catch (error) {
      if (error.code !== "token_expired" || !renewToken) throw error;
      return sendOnce(endpoint, input, { ...options, accessToken: await renewToken() });
    }
  }

  return {
    world,
    call: async (endpoint, input, options) =>
      readReply(endpoint, await send(endpoint, input, options)),
    download: send,

    /** Adds or replaces a handler. */
    on: (endpoint, handler) => void handlers.set(endpoint, handler),

    /** Forces a reply, by name or as a function: for every call until `heal`, unless narrowed. */
    force: (reply, { on, times = Infinity } = {}) =>
      void forced.push({ reply: FORCED_REPLIES[reply] ?? reply, on, times }),
    heal: () => void (forced = []),

    callsTo: (endpoint) => calls.filter((call) => call.endpoint === endpoint),

    /** Calls as somebody on another device, whom forced replies do not affect. */
    as:
      (person) =>
      async (endpoint, input = {}) =>
        readReply(
          endpoint,
          await handlers.get(endpoint)({
            ...parseInput(endpoint, input),
            user: world.users.find(({ id }) => id === person.id),
            world,
          })
        ),
  };
}
