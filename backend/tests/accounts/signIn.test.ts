import { DAY, HOUR, MINUTE, SECOND } from "@staydesk/domain/common/dates";
import { describe, expect, test } from "vitest";
import { holderOf, lockUnchanged } from "#core/accounts/identities";
import { provisionIdentity } from "#core/accounts/provision";
import { hashPassword } from "#infrastructure/passwords";
import { startServer } from "../support/server";
import {
  outcome,
  logIn,
  NEW_PASSWORD,
  PASSWORD,
  refresh,
  sessionOf,
  startTeam,
  trailOf,
} from "./support";

describe("signing in", () => {
  test("takes the address in any case, and gives the user, the company and both tokens", async () => {
    const { server, company } = await startTeam();
    const ana = sessionOf(server, await logIn(server, "  ANA@x.test "));
    expect(ana).toMatchObject({ email: "ana@x.test", company: { id: company.id } });
    expect((await ana.get("/me")).body.user).toEqual(ana.user);
    expect((await refresh(server, ana.refreshToken)).status).toBe(200);
  });

  test("answers a wrong password and an unknown address alike", async () => {
    const { server } = await startTeam();
    const wrong = await logIn(server, "ana@x.test", { password: "not the password" });
    const unknown = await logIn(server, "nobody@x.test");
    expect(outcome(wrong)).toBe("401 invalid_credentials");
    expect(unknown.body).toEqual(wrong.body);
  });

  test("tells an account with no company that access is restricted, but only with its password", async () => {
    const server = await startServer();
    const passwordHash = await hashPassword(PASSWORD);
    await provisionIdentity(server.platform, { email: "lone@x.test", passwordHash });
    expect(passwordHash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
    expect(outcome(await logIn(server, "lone@x.test"))).toBe("403 access_restricted");
    expect((await logIn(server, "lone@x.test", { password: "wrong" })).status).toBe(401);
  });

  test("gives a browser its refresh token only as a cookie that scripts cannot read", async () => {
    const { server } = await startTeam({ env: { PUBLIC_URL: "https://staydesk.test" } });
    const { body, headers } = await logIn(server, "ana@x.test", { client: "web" });
    expect(body).not.toHaveProperty("refreshToken");
    expect(headers["set-cookie"]).toMatch(/Path=\/api\/auth; HttpOnly; Secure; SameSite=Strict$/);

    const cookie = headers["set-cookie"].split(";")[0];
    const renewed = await server.nobody.post("/auth/refresh", { client: "web" }, { cookie });
    expect(Object.keys(renewed.body)).toEqual(["accessToken"]);
    expect(renewed.headers["set-cookie"]).not.toContain(cookie);
    expect((await server.nobody.post("/auth/refresh", { client: "web" })).status).toBe(401);
  });

  test("fails if the password is replaced while it is being checked", async () => {
    const { server, ana } = await startTeam();
    const checked = await holderOf(server.db, ana.email);
    await ana.post("/me/password", { currentPassword: PASSWORD, newPassword: NEW_PASSWORD });
    await expect(lockUnchanged(server.db, checked)).rejects.toThrow("Wrong e-mail or password");
  });

  test("signing out ends both tokens", async () => {
    const { server, ana } = await startTeam();
    expect((await ana.post("/auth/logout")).status).toBe(204);
    expect(outcome(await ana.get("/me"))).toBe("401 token_expired");
    expect(outcome(await refresh(server, ana.refreshToken))).toBe("401 token_expired");
  });

  test("a token that we did not issue is restricted", async () => {
    const { server, ana } = await startTeam();
    const elsewhere = await startServer();
    expect((await elsewhere.withToken(ana.accessToken).get("/me")).status).toBe(403);
    expect(outcome(await refresh(server, "made-up"))).toBe("403 access_restricted");
  });
});

describe("refreshing", () => {
  test("five at once all get the same new token, and the sign-in goes on", async () => {
    const { server, ana } = await startTeam();
    const replies = await Promise.all([1, 2, 3, 4, 5].map(() => refresh(server, ana.refreshToken)));
    const tokens = new Set(replies.map(({ body }) => body.refreshToken));
    expect(tokens.size).toBe(1);
    expect((await refresh(server, [...tokens][0])).status).toBe(200);
  });

  test.each([
    [30 * SECOND - 1, 200],
    [30 * SECOND, 401],
  ])("the token just replaced, %i ms later, gives %i", async (delay, status) => {
    const { server, ana } = await startTeam();
    const { body } = await refresh(server, ana.refreshToken);
    server.advance(delay);
    expect((await refresh(server, ana.refreshToken)).status).toBe(status);
    expect((await refresh(server, body.refreshToken)).status).toBe(status);
  });

  test("a token older than that ends the sign-in at once, and enters the trail", async () => {
    const { server, admin, ana } = await startTeam();
    const second = (await refresh(server, ana.refreshToken)).body;
    const third = (await refresh(server, second.refreshToken)).body;
    expect((await refresh(server, ana.refreshToken)).status).toBe(401);
    expect((await server.withToken(third.accessToken).get("/me")).status).toBe(401);
    expect((await trailOf(admin))[0]).toBe("access.token_reused");
  });
});

describe("the end of a sign-in", () => {
  /** Lets time pass, refreshes, and makes one call. */
  function keepGoing(server, { refreshToken }) {
    return async (delay, headers) => {
      server.advance(delay);
      const { status, body } = await refresh(server, refreshToken);
      if (status !== 200) return status;
      refreshToken = body.refreshToken;
      return (await server.withToken(body.accessToken).post("/auth/heartbeat", {}, headers)).status;
    };
  }

  test("comes after 30 idle minutes, which refreshes and background calls do not put off", async () => {
    const { server, ana } = await startTeam();
    const after = keepGoing(server, ana);
    expect(await after(30 * MINUTE - 1)).toBe(204);
    expect(await after(30 * MINUTE - 1, { "x-background": "1" })).toBe(204);
    expect(await after(1)).toBe(401);
  });

  test("comes after 12 hours, however busy the user", async () => {
    const { server, ana } = await startTeam();
    const after = keepGoing(server, ana);
    for (let minutes = 24; minutes < 12 * 60; minutes += 24) await after(24 * MINUTE);
    expect(await after(24 * MINUTE - 1)).toBe(204);
    expect(await after(1)).toBe(401);
  });

  test("old sign-ins are pruned, apart from the one that says when the user was last active", async () => {
    const { server, admin, ana } = await startTeam();
    const lastActiveAt = server.advance(HOUR);
    await logIn(server, ana.email);
    server.advance(31 * DAY);
    await server.runJobs();
    const kept = await server.db.selectFrom("signIns").select("userId").execute();
    expect(kept.filter(({ userId }) => userId === ana.id)).toHaveLength(1);
    expect(await server.db.selectFrom("refreshTokens").selectAll().execute()).toEqual([]);
    expect((await admin.get(`/users/${ana.id}`)).body).toMatchObject({ lastActiveAt });
  });
});
