import { DAY } from "@staydesk/domain/common/dates";
import { describe, expect, test } from "vitest";
import { addCompany } from "../support/people";
import {
  accept,
  changeUser,
  invite,
  join,
  logIn,
  NEW_PASSWORD,
  outcome,
  reset,
  startTeam,
  tokenOf,
} from "./support";

describe("an invite", () => {
  test("says what it offers, and makes an active user with that role", async () => {
    const { server, admin } = await startTeam();
    const invited = await admin.post("/users", { email: " Ben@X.test", role: "admin" });
    expect(invited).toMatchObject({
      status: 201,
      body: { email: "ben@x.test", status: "invited" },
    });
    const { inviteUrl } = invited.body;
    expect(inviteUrl).toMatch(/^http:\/\/127\.0\.0\.1:8080\/invite#token=[\w-]{43}$/);

    const preview = await server.nobody.post("/auth/invites/preview", {
      token: tokenOf(inviteUrl),
    });
    expect(preview.body).toEqual({
      email: "ben@x.test",
      role: "admin",
      companyName: "Test Travel",
      singleSignOn: false,
    });
    const { user } = (await accept(server, inviteUrl, { fullName: "Ben Boss" })).body;
    expect(user).toMatchObject({ fullName: "Ben Boss", role: "admin", status: "active" });
    expect((await logIn(server, "ben@x.test")).status).toBe(200);
  });

  test("is never made from the Host header, nor stored readable", async () => {
    const { server, admin } = await startTeam();
    const invitation = { email: "ben@x.test", role: "agent" };
    const { body } = await admin.post("/users", invitation, { host: "elsewhere.test" });
    expect(body.inviteUrl).not.toContain("elsewhere");
    const stored = await server.db.selectFrom("oneTimeTokens").selectAll().execute();
    expect(stored).toHaveLength(1);
    expect(JSON.stringify(stored)).not.toContain(tokenOf(body.inviteUrl));
  });

  test.each([
    [7 * DAY - 1, "200"],
    [7 * DAY, "409 link_expired"],
  ])("used after %i ms gives %s", async (delay, expected) => {
    const { server, admin } = await startTeam();
    const { inviteUrl } = await invite(admin, "ben@x.test");
    server.advance(delay);
    expect(outcome(await accept(server, inviteUrl))).toBe(expected);
  });

  test("sent again on day 8, in another case, is one user and one link that works once", async () => {
    const { server, admin } = await startTeam();
    const first = await invite(admin, "Ben@x.test");
    server.advance(8 * DAY);
    const second = await invite(admin, "ben@x.test");
    expect(second.id).toBe(first.id);
    expect(outcome(await accept(server, first.inviteUrl))).toBe("409 link_expired");
    expect(outcome(await accept(server, second.inviteUrl))).toBe("200");
    expect(outcome(await accept(server, second.inviteUrl))).toBe("409 link_expired");
  });

  test("outlives the clean-up of dead links, and is no reset link", async () => {
    const { server, admin } = await startTeam();
    const { inviteUrl } = await invite(admin, "ben@x.test");
    await server.runJobs();
    expect(outcome(await reset(server, inviteUrl))).toBe("409 link_expired");
    expect(outcome(await accept(server, inviteUrl))).toBe("200");
  });

  test("dies when it is resent or revoked", async () => {
    const { server, admin } = await startTeam();
    const first = await invite(admin, "ben@x.test");
    const second = (await admin.post(`/users/${first.id}/invite`)).body;
    expect(outcome(await accept(server, first.inviteUrl))).toBe("409 link_expired");
    expect((await admin.delete(`/users/${first.id}/invite`)).body.status).toBe("deactivated");
    expect(outcome(await accept(server, second.inviteUrl))).toBe("409 link_expired");
  });

  test("has one winner among those who use it at once", async () => {
    const { server, admin } = await startTeam();
    const { inviteUrl } = await invite(admin, "ben@x.test");
    const replies = await Promise.all([1, 2, 3, 4].map(() => accept(server, inviteUrl)));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409]);
  });

  test("cannot take over an active colleague, nor be skipped by activating them", async () => {
    const { admin, ana } = await startTeam();
    const again = await admin.post("/users", { email: ana.email, role: "admin" });
    expect(outcome(again)).toBe("409 already_member");
    expect(outcome(await admin.post(`/users/${ana.id}/invite`))).toBe("409 invalid_state");
    const ben = await invite(admin, "ben@x.test");
    expect(outcome(await changeUser(admin, ben, { status: "active" }))).toBe("409 invalid_state");
  });
});

describe("a new password", () => {
  const phrase = "mQ7 ferry–öland, 42 quiet herons ".repeat(4);

  test.each([
    ["14 characters", phrase.slice(0, 14), 400],
    ["15 characters", phrase.slice(0, 15), 200],
    ["128 characters", phrase.slice(0, 128), 200],
    ["129 characters", phrase.slice(0, 129), 400],
    ["only small letters", "ferryheronsmosslamp", 200],
    ["a common one twice", "passwordpassword", 400],
    ["a run of keys", "qwertyuiopasdfghjkl", 400],
    ["the user's own address", "benedict@agency.test", 400],
  ])("of %s", async (_name, password, status) => {
    const { server, admin } = await startTeam();
    const { inviteUrl } = await invite(admin, "benedict@agency.test");
    const reply = await accept(server, inviteUrl, { password });
    expect(reply.status).toBe(status);
    if (status === 200) return;
    expect(reply.body.fields).toHaveProperty("password");
    expect((await accept(server, inviteUrl)).status).toBe(200);
  });
});

describe("an address in two companies", () => {
  test("can be invited unnoticed, but joins only after leaving the first", async () => {
    const { server, admin, ana } = await startTeam();
    const other = await addCompany(server);
    const invited = await invite(other.admin, ana.email);
    expect(invited).toMatchObject({ status: "invited", fullName: "", lastActiveAt: null });
    const joinOther = () => accept(server, invited.inviteUrl, { password: NEW_PASSWORD });
    expect(outcome(await joinOther())).toBe("409 address_in_use");
    expect((await logIn(server, ana.email)).status).toBe(200);

    await changeUser(admin, ana, { status: "deactivated" });
    expect((await joinOther()).body.company.id).toBe(other.id);
    expect(outcome(await logIn(server, ana.email))).toBe("401 invalid_credentials");
  });

  test("is invited afresh when the first company reactivates it", async () => {
    const { server, admin, ana } = await startTeam();
    await changeUser(admin, ana, { status: "deactivated" });
    const other = await addCompany(server);
    await join(server, other.admin, ana.email);

    const { body } = await changeUser(admin, ana, { status: "active" });
    expect(body.status).toBe("invited");
    expect(outcome(await admin.post(`/users/${ana.id}/password-reset`))).toBe("409 invalid_state");
    expect(outcome(await accept(server, body.inviteUrl))).toBe("409 address_in_use");
  });

  test("joins one of them when both invites are accepted at once", async () => {
    const { server, admin } = await startTeam();
    const other = await addCompany(server);
    const invites = [await invite(admin, "ben@x.test"), await invite(other.admin, "ben@x.test")];
    const replies = await Promise.all(invites.map(({ inviteUrl }) => accept(server, inviteUrl)));
    expect(replies.map(outcome).sort()).toEqual(["200", "409 address_in_use"]);
  });
});
