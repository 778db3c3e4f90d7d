import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import { plusDays } from "@staydesk/domain/common/dates";
import { expect, onTestFinished } from "vitest";
import { acrossCompanies } from "#infrastructure/database/scope";
import { startServerProcess } from "../../bench/harness/serverProcess";
import { bookingOf, startAgency } from "../support/bookings";
import { addCompany } from "../support/people";

// Real processes read the real clock.
const checkIn = plusDays(new Date().toISOString().slice(0, 10), 30);
export const STAY = { checkIn, checkOut: plusDays(checkIn, 2), rooms: 1, adults: 2 };

export const PROCESS_TEST = { timeout: 180_000 };

/** An agency whose offer covers `STAY`. Its in-process server only sets up and inspects. */
export const startLiveAgency = ({ allotment = 5, ...options } = {}) =>
  startAgency({ now: new Date().toISOString(), offer: { from: checkIn, allotment }, ...options });

/** `staydesk serve` in its own process. `as(user)` calls it over HTTP. */
export async function spawnServer(environment, command) {
  const server = await startServerProcess(environment, command);
  onTestFinished(() => server.stop("SIGKILL"));

  function as(user) {
    async function call(method, path, body, headers) {
      const response = await fetch(`${server.url}/api${path}`, {
        method,
        body: JSON.stringify(body),
        headers: {
          "content-type": "application/json",
          ...(user && { authorization: `Bearer ${await user.token()}` }),
          ...headers,
        },
      });
      const { status } = response;
      return {
        status,
        retryAfter: response.headers.get("retry-after"),
        body: await response.json(),
      };
    }
    return {
      call,
      get: (path, query) => call("GET", `${path}?${new URLSearchParams(query)}`),
      /** Not as activity, which is a write. */
      search: () =>
        call(
          "GET",
          `/hotels/search?${new URLSearchParams({ destination: "Paris", ...STAY })}`,
          undefined,
          { "x-background": "1" }
        ),
      /** The key doubles as the client reference, so that each booking can be traced to its intent. */
      confirm: (offer, key = randomUUID()) =>
        call("POST", "/reservations", bookingOf(offer, { ...STAY, clientReference: key }), {
          "idempotency-key": key,
        }),
    };
  }
  return { ...server, as };
}

export const spawnTwoServers = (environment, command) =>
  Promise.all([spawnServer(environment, command), spawnServer(environment, command)]);

/** 100 confirms at once, from two companies through two servers. Counts the answers. */
export async function raceForRooms({ server, agent, offer }, servers) {
  const rivals = [agent, (await addCompany(server)).agent];
  // On a slow machine a turn can take so long that the server says to come back, which is no answer.
  async function answerTo(client, key = randomUUID()) {
    const reply = await client.confirm(offer, key);
    return reply.status === 503 ? answerTo(client, key) : reply;
  }
  const replies = await Promise.all(
    Array.from({ length: 100 }, (_, index) =>
      answerTo(servers[index % 2].as(rivals[Math.floor(index / 2) % 2]))
    )
  );
  const counts = {};
  for (const { body } of replies) {
    const answer = body.code ?? body.status;
    counts[answer] = (counts[answer] ?? 0) + 1;
  }
  return counts;
}

/** Six clients that book without pause, and retry each intent with its key until it is answered. */
export function keepConfirming(confirm) {
  const acknowledged = new Map();
  const failures = [];
  const stopping = new AbortController();

  async function client() {
    let key;
    while (key || !stopping.signal.aborted) {
      key ??= randomUUID();
      const reply = await confirm(key).catch(() => ({ status: "no reply" }));
      if (reply.status === 201) {
        acknowledged.set(key, reply.body.id);
        key = undefined;
      } else {
        failures.push(reply.status);
        if (![503, "no reply"].includes(reply.status)) return;
        await sleep(20);
      }
    }
  }
  const clients = Promise.all(Array.from({ length: 6 }, client));

  return {
    acknowledged,
    failures,
    async booked(more) {
      const goal = acknowledged.size + more;
      await expect
        .poll(() => acknowledged.size, { timeout: 60_000, interval: 5 })
        .toBeGreaterThanOrEqual(goal);
    },
    stop() {
      stopping.abort();
      return clients;
    },
  };
}

/** Every acknowledged intent is booked once and whole, nothing else is, and the stock adds up. */
export async function expectExactBooks(server, acknowledged) {
  const db = acrossCompanies(server.db);
  const rowsOf = (table) => db.selectFrom(table).selectAll().execute();
  const booked = (await rowsOf("reservations")).map((row) => [row.clientReference, row.id]);
  expect(booked.sort()).toEqual([...acknowledged].sort());

  const sold = (await rowsOf("nightlyRates")).map((night) => night.sold).filter(Boolean);
  expect(sold).toEqual([acknowledged.size, acknowledged.size]);
  expect(await rowsOf("guests")).toHaveLength(acknowledged.size);
  expect(await rowsOf("statusEvents")).toHaveLength(acknowledged.size);
}
