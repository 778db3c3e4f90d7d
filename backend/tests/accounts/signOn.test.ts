import { DAY, SECOND } from "@staydesk/domain/common/dates";
import { describe, expect, test } from "vitest";
import { staydesk } from "../support/command";
import { addCompany } from "../support/people";
import { startProvider } from "./provider";
import { REQUEST, signOnPage, VERIFIER } from "./signOnPage";
import { accept, changeUser, enrol, invite, outcome, PASSWORD, reset, startTeam } from "./support";

const RESTRICTED = {
  status: 403,
  html: expect.stringContaining("Access restricted to authorized company users"),
};

async function startPage() {
  const team = await startTeam();
  const page = signOnPage(team.server);
  const signOn = (fields) => page.submit({ email: team.ana.email, password: PASSWORD, ...fields });
  return { ...team, page, signOn };
}

describe("the server's own page", () => {
  test("asks for the address, then the password, and returns a code and the state", async () => {
    const { page, signOn, ana } = await startPage();
    const query = new URLSearchParams({ ...REQUEST, email: ana.email });
    const first = await page.open(`/api/auth/sso?${query}`);
    expect(first.html).toContain('type="email" value="ana@x.test"');
    expect(first.html).not.toContain('name="password"');
    expect((await page.submit({ email: ana.email })).html).toContain('name="password"');
    const done = await signOn();
    expect(done.location).toMatch(/^staydesk:\/\/sso\?code=[\w-]{43}&state=a-state-from-the-app$/);
    expect((await page.exchange(done)).body.user).toEqual(ana.user);
  });

  test("sends a code nowhere but to the app", async () => {
    const { signOn } = await startPage();
    for (const redirectUri of ["https://elsewhere.test/sso", "//sso", "/sso/", "staydesk://sso?"]) {
      expect(await signOn({ redirectUri })).toMatchObject({ status: 400, location: undefined });
    }
  });

  test("shows the form again with the reason, and what was typed as text", async () => {
    const { page, signOn, admin, ana } = await startPage();
    const wrong = await signOn({ password: "a guess" });
    expect(wrong.html).toMatch(/Wrong e-mail or password.*name="password"/s);
    const { html } = await page.submit({ email: '"><script>' });
    expect(html).toContain('value="&#34;&#62;&#60;script&#62;"');
    await changeUser(admin, ana, { status: "deactivated" });
    expect(await signOn()).toMatchObject(RESTRICTED);
  });

  test("says how long to wait after too many wrong passwords", async () => {
    const { signOn } = await startPage();
    for (let tries = 0; tries < 5; tries++) await signOn({ password: "a guess" });
    const html = expect.stringContaining("Too many attempts. Try again in a minute");
    expect(await signOn()).toMatchObject({ status: 429, html });
  });

  test("asks for the second step too", async () => {
    const { server, page, signOn, ana } = await startPage();
    const { nextCode } = await enrol(server, ana);
    const asked = await signOn();
    expect(asked.location).toBeUndefined();
    const skipped = await page.exchange({ location: `staydesk://sso?code=${asked.token}` });
    expect(skipped.status).toBe(401);
    expect((await page.submitCode(asked, "a guess")).status).toBe(401);
    expect((await page.exchange(await page.submitCode(asked, nextCode()))).status).toBe(200);
    expect((await page.submitCode(asked, nextCode())).html).toContain("has expired");
  });
});

describe("the one-time code", () => {
  test.each([
    [60 * SECOND - 1, "200"],
    [60 * SECOND, "401 sign_on_expired"],
  ])("after %i ms gives %s", async (delay, expected) => {
    const { server, page, signOn } = await startPage();
    const done = await signOn();
    server.advance(delay);
    expect(outcome(await page.exchange(done))).toBe(expected);
  });

  test("has one winner, and is spent by a wrong verifier or a password reset", async () => {
    const { server, page, signOn, admin, ana } = await startPage();
    const [raced, stolen, outdated] = [await signOn(), await signOn(), await signOn()];
    const replies = await Promise.all([1, 2, 3].map(() => page.exchange(raced)));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 401, 401]);
    expect((await page.exchange(stolen, `${VERIFIER}x`)).status).toBe(401);
    expect((await page.exchange(stolen)).status).toBe(401);
    await reset(server, (await admin.post(`/users/${ana.id}/password-reset`)).body.resetUrl);
    expect((await page.exchange(outdated)).status).toBe(401);
  });
});

describe("a company's own provider", () => {
  async function startConnected() {
    const team = await startPage();
    const provider = await startProvider();
    expect(await provider.connect(team.server, team.company.id)).toMatchObject({ code: 0 });
    const arrive = (claims) => team.page.through(provider, claims);
    const enter = async (claims) => (await team.page.exchange(await arrive(claims))).body.user;
    return { ...team, provider, arrive, enter };
  }

  test("links by verified address the first time, and by subject from then on", async () => {
    const { arrive, enter, ana } = await startConnected();
    const unverified = { sub: "17", email: ana.email, email_verified: false };
    expect(await arrive(unverified)).toMatchObject(RESTRICTED);
    expect(await enter({ sub: "17", email: "ANA@x.test" })).toEqual(ana.user);
    expect(await enter({ sub: "17", email: "renamed@x.test" })).toEqual(ana.user);
    expect(await arrive({ sub: "18", email: ana.email })).toMatchObject(RESTRICTED);
  });

  test("links a new subject once the user is invited afresh", async () => {
    const { admin, ana, enter } = await startConnected();
    for (const sub of ["17", "17", "18"]) {
      await changeUser(admin, ana, { status: "deactivated" });
      await invite(admin, ana.email);
      expect(await enter({ sub, email: ana.email })).toMatchObject({ id: ana.id });
    }
  });

  test("that is replaced passes none of its subjects on to the next", async () => {
    const { server, company, page, ana, enter } = await startConnected();
    await enter({ sub: "17", email: ana.email });
    const next = await startProvider();
    await next.connect(server, company.id);
    const stranger = await page.through(next, { sub: "17", email: "stranger@x.test" });
    expect(stranger).toMatchObject(RESTRICTED);
  });

  test("accepts a live invite, but not an expired one", async () => {
    const { server, admin, arrive, enter } = await startConnected();
    await invite(admin, "cy@x.test");
    server.advance(7 * DAY);
    const { inviteUrl } = await invite(admin, "ben@x.test");
    expect(await arrive({ sub: "3", email: "cy@x.test" })).toMatchObject(RESTRICTED);
    const ben = await enter({ sub: "2", email: "ben@x.test", name: "Ben Berg" });
    expect(ben).toMatchObject({ fullName: "Ben Berg", role: "agent", status: "active" });
    expect(outcome(await accept(server, inviteUrl))).toBe("409 link_expired");
  });

  test("cannot vouch for a stranger, another company's user or someone who left", async () => {
    const { server, admin, ana, arrive, enter } = await startConnected();
    await enter({ sub: "17", email: ana.email });
    await changeUser(admin, ana, { status: "deactivated" });
    const outsider = (await addCompany(server)).admin;
    const people = { 1: "stranger@x.test", 2: outsider.email, 17: ana.email };
    for (const [sub, email] of Object.entries(people)) {
      expect(await arrive({ sub, email })).toMatchObject(RESTRICTED);
    }
  });

  test("does not skip the second step, and its answer works once", async () => {
    const { server, page, provider, ana } = await startConnected();
    const { nextCode } = await enrol(server, ana);
    const { location } = await page.submit({ email: ana.email });
    const wayBack = await provider.visit(location, { sub: "17", email: ana.email });
    const asked = await page.open(wayBack);
    expect((await page.exchange(await page.submitCode(asked, nextCode()))).status).toBe(200);
    expect((await page.open(wayBack)).status).toBe(401);
  });

  test("is reported when it is down, and can be disconnected", async () => {
    const { server, company, admin, page, provider, ana } = await startConnected();
    const connected = { issuer: provider.issuer, domains: ["x.test"] };
    expect((await admin.get("/company/security")).body.provider).toEqual(connected);
    const other = await addCompany(server);
    expect((await provider.connect(server, other.id)).stderr).toContain("another company");

    provider.goDown();
    expect((await page.submit({ email: ana.email })).html).toContain("did not confirm");
    await staydesk(server, "company", "disconnect", company.id);
    expect((await page.submit({ email: ana.email })).html).toContain('name="password"');
  });
});
