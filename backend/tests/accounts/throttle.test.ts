import { HOUR, MINUTE, SECOND } from "@staydesk/domain/common/dates";
import { describe, expect, test } from "vitest";
import { startServer } from "../support/server";
import { NEW_PASSWORD, PASSWORD, reset, startTeam, trailOf } from "./support";

const BEHIND_PROXY = { env: { TRUST_PROXY: "127.0.0.1" } };

const from = (host) => ({ "x-forwarded-for": `192.0.2.${host}` });

const tryPassword = (server, password, headers, email = "ana@x.test") =>
  server.nobody.post("/auth/login", { email, password }, headers);

async function inTurn(count, attempt) {
  const statuses = [];
  for (let index = 0; index < count; index++) statuses.push((await attempt(index)).status);
  return statuses;
}

describe("wrong passwords", () => {
  test("are free four times, and a right one forgives them", async () => {
    const { server } = await startTeam();
    const fourWrongThenRight = (index) => tryPassword(server, index % 5 < 4 ? "guess" : PASSWORD);
    const round = [401, 401, 401, 401, 200];
    expect(await inTurn(10, fourWrongThenRight)).toEqual([...round, ...round]);
  });

  test("then cost a wait that doubles up to 15 minutes, and always ends", async () => {
    const { server } = await startTeam();
    await inTurn(4, () => tryPassword(server, "guess"));
    for (const seconds of [30, 60, 120, 240, 480, 900, 900]) {
      expect((await tryPassword(server, "guess")).status).toBe(401);
      expect((await tryPassword(server, PASSWORD)).headers["retry-after"]).toBe(String(seconds));
      server.advance(seconds * SECOND - 1);
      expect((await tryPassword(server, PASSWORD)).status).toBe(429);
      server.advance(1);
    }
    expect((await tryPassword(server, PASSWORD)).status).toBe(200);
  });

  test("sent all at once get five answers, also for an address that has no account", async () => {
    const { server } = await startTeam();
    for (const email of ["ana@x.test", "nobody@x.test"]) {
      const guesses = Array.from({ length: 10 }, () => tryPassword(server, "guess", {}, email));
      const answered = (await Promise.all(guesses)).filter(({ status }) => status === 401);
      expect(answered).toHaveLength(5);
    }
  });

  test("from many strangers share one count, and do not shut out the user's usual place", async () => {
    const { server } = await startTeam(BEHIND_PROXY);
    await tryPassword(server, PASSWORD, from(200));
    const statuses = await inTurn(6, (host) => tryPassword(server, "guess", from(host)));
    expect(statuses).toEqual([401, 401, 401, 401, 401, 429]);
    expect((await tryPassword(server, PASSWORD, from(200))).status).toBe(200);
  });

  test("on a screen that is signed in count too, and enter the trail", async () => {
    const { admin, ana } = await startTeam();
    const body = { currentPassword: "guess", newPassword: NEW_PASSWORD };
    const statuses = await inTurn(6, () => ana.post("/me/password", body));
    expect(statuses).toEqual([400, 400, 400, 400, 400, 429]);
    expect(await trailOf(admin, { kind: "access.failed" })).toHaveLength(5);
  });

  test("are counted in the database, for every server, until a reset", async () => {
    const { server, admin, ana } = await startTeam();
    const second = await startServer({ env: server.environment });
    await inTurn(5, (index) => tryPassword(index % 2 ? server : second, "guess"));
    expect((await tryPassword(second, PASSWORD)).status).toBe(429);
    const { resetUrl } = (await admin.post(`/users/${ana.id}/password-reset`)).body;
    await reset(server, resetUrl, PASSWORD);
    expect((await tryPassword(second, PASSWORD)).status).toBe(200);
  });
});

describe("one network address", () => {
  const guessLink = (server, headers) =>
    server.nobody.post("/auth/invites/preview", { token: "guess" }, headers);

  test("gets 30 wrong links, whatever it claims to forward for", async () => {
    const server = await startServer();
    const statuses = await inTurn(31, (host) => guessLink(server, from(host)));
    expect(statuses).toEqual([...Array(30).fill(409), 429]);
  });

  test("gets 30 wrong passwords across accounts, and its regulars still get in", async () => {
    const { server } = await startTeam();
    const statuses = await inTurn(31, (index) =>
      tryPassword(server, "guess", {}, `${index}@x.test`)
    );
    expect(statuses).toEqual([...Array(30).fill(401), 429]);
    expect((await tryPassword(server, PASSWORD)).status).toBe(200);
  });

  test("is told apart from another behind a trusted proxy, and is forgotten in time", async () => {
    const server = await startServer(BEHIND_PROXY);
    await inTurn(30, () => guessLink(server, from(1)));
    expect((await guessLink(server, from(1))).status).toBe(429);
    expect((await guessLink(server, from(2))).status).toBe(409);
    server.advance(HOUR + MINUTE);
    expect(await inTurn(3, () => guessLink(server, from(1)))).toEqual([409, 409, 409]);
  });
});

test("an address can ask for five reset links before it waits", async () => {
  const server = await startServer();
  const ask = () => server.nobody.post("/auth/password/forgot", { email: "ana@x.test" });
  expect(await inTurn(6, ask)).toEqual([200, 200, 200, 200, 200, 429]);
});

test("every reply carries the security headers, and HSTS under HTTPS", async () => {
  const { nobody } = await startServer({ env: { PUBLIC_URL: "https://staydesk.test" } });
  for (const path of ["/health", "/me"]) {
    expect((await nobody.get(path)).headers).toMatchObject({
      "content-security-policy": expect.stringMatching(
        /default-src 'self'.*frame-ancestors 'none'/
      ),
      "strict-transport-security": expect.stringContaining("max-age=31536000"),
      "x-content-type-options": "nosniff",
      "referrer-policy": "no-referrer",
      "cache-control": "no-store",
    });
  }
});
