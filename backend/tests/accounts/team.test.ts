import { describe, expect, test } from "vitest";
import { changeColleague } from "#core/accounts/team/changes";
import { contextOf } from "#core/context";
import { reserve, startAgency } from "../support/bookings";
import { addCompany, addUser } from "../support/people";
import { changeRequest, logRequest, readRequest } from "../support/requests";
import { changeUser, invite, logIn, outcome, refresh, reset, startTeam } from "./support";

describe("the company profile", () => {
  test("changes field by field, from the latest version", async () => {
    const { admin, agent } = await startTeam();
    const changes = { billingAddress: "1 Quai\nLyon", country: "JP", defaultMarkup: "12.5" };
    const { body } = await admin.patch("/company", { version: 1, ...changes });
    expect(body).toMatchObject({ ...changes, legalName: "Test Travel", version: 2 });
    expect((await agent.get("/me")).body.company).toEqual(body);
    const late = await admin.patch("/company", { version: 1, taxId: "1" });
    expect(outcome(late)).toBe("409 version_conflict");
  });

  test("names each bad field, and never takes a status", async () => {
    const { admin } = await startTeam();
    const bad = { legalName: " ", country: "ZZ", defaultCurrency: "EURO", defaultMarkup: "101" };
    const { body } = await admin.patch("/company", { version: 1, ...bad });
    expect(Object.keys(body.fields)).toEqual(Object.keys(bad));
    const sly = await admin.patch("/company", { version: 1, status: "suspended" });
    expect(sly.body.status).toBe("active");
  });
});

test("the users list pages by address, and shows only admins who was active when", async () => {
  const { admin, agent, ana } = await startTeam();
  const first = (await admin.get("/users", { limit: 3 })).body;
  const second = (await admin.get("/users", { limit: 3, cursor: first.nextCursor })).body;
  const names = [...first.items, ...second.items].map(({ fullName }) => fullName);
  expect(names).toEqual(["Ada Admin", "Alex Agent", "Ana Agent", "Cora Colleague"]);
  expect(first.items[2]).toMatchObject({ lastActiveAt: ana.createdAt, twoStep: false });
  const seenByAgent = (await agent.get(`/users/${ana.id}`)).body;
  expect(seenByAgent).toMatchObject({ lastActiveAt: null, twoStep: null });
});

describe("a role", () => {
  test("changes for a sign-in that is under way", async () => {
    const { admin, ana } = await startTeam();
    await changeUser(admin, ana, { role: "admin" });
    expect((await ana.get("/activity")).status).toBe(200);
    await changeUser(admin, ana, { role: "agent" });
    expect(outcome(await ana.get("/activity"))).toBe("422 admin_required");
    const stale = await admin.patch(`/users/${ana.id}`, { version: ana.version, role: "admin" });
    expect(outcome(stale)).toBe("409 version_conflict");
  });

  test("of the last active admin stays, and an invited admin does not count", async () => {
    const { admin, ana } = await startTeam();
    await invite(admin, "ben@x.test", "admin");
    for (const change of [{ role: "agent" }, { status: "deactivated" }]) {
      expect(outcome(await changeUser(admin, admin, change))).toBe("409 last_admin");
    }
    await changeUser(admin, ana, { role: "admin" });
    expect((await changeUser(admin, admin, { role: "agent" })).body.role).toBe("agent");
  });

  test("that is lost while a change waits for the lock stops that change", async () => {
    const { server, admin, agent, ana } = await startTeam();
    const onceAdmin = { user: { ...ana.user, role: "admin" }, company: ana.company };
    const context = contextOf(onceAdmin, server.db, server.platform.clock());
    const change = changeColleague(context, agent.id, { version: 1, role: "admin" });
    await expect(change).rejects.toMatchObject({ code: "admin_required" });
    expect((await admin.get(`/users/${agent.id}`)).body.role).toBe("agent");
  });

  test(
    "200 rounds of two admins demoting each other always leave one",
    { timeout: 120_000 },
    async () => {
      const { server, company, admin } = await startTeam();
      const rival = await addUser(server, company.id, { fullName: "Rhea Rival", role: "admin" });
      const pair = [admin, rival];
      const versions = [1, 1];
      const change = (by, of, role) =>
        pair[by].patch(`/users/${pair[of].id}`, { version: versions[of], role });

      for (let round = 0; round < 200; round++) {
        const replies = await Promise.all([change(0, 1, "agent"), change(1, 0, "agent")]);
        expect(replies.filter(({ status }) => status === 200)).toHaveLength(1);
        const winner = replies.findIndex(({ status }) => status === 200);
        versions[1 - winner]++;
        expect((await change(winner, 1 - winner, "admin")).status).toBe(200);
        versions[1 - winner]++;
      }
    }
  );
});

describe("leaving", () => {
  test("ends every sign-in and link at once, and reactivating revives neither", async () => {
    const { server, admin, ana } = await startTeam();
    const { resetUrl } = (await admin.post(`/users/${ana.id}/password-reset`)).body;
    await changeUser(admin, ana, { status: "deactivated" });
    const tries = [ana.get("/me"), refresh(server, ana.refreshToken), logIn(server, ana.email)];
    expect((await Promise.all(tries)).map(outcome)).toEqual(Array(3).fill("403 access_restricted"));

    await changeUser(admin, ana, { status: "active" });
    expect(outcome(await ana.get("/me"))).toBe("401 token_expired");
    expect(outcome(await reset(server, resetUrl))).toBe("409 link_expired");
    expect((await logIn(server, ana.email)).status).toBe(200);
  });

  test("hands upcoming reservations and open requests to a colleague, and nothing else", async () => {
    const { admin, agent, colleague, offer } = await startAgency();
    const upcoming = await reserve(agent, offer, { visibility: "own" });
    const cancelled = await reserve(agent, offer, { visibility: "own" });
    await agent.post(`/reservations/${cancelled.id}/cancel`, { version: 1 });
    const assigned = () => logRequest(admin, { assigneeId: agent.id });
    const requests = [await assigned(), await assigned(), await assigned()];
    await changeRequest(admin, requests[2], { status: "closed" });
    const work = await admin.get(`/users/${agent.id}/work`);
    expect(work.body).toEqual({ reservations: 1, requests: 2 });

    await changeUser(admin, agent, { status: "deactivated", handOverTo: colleague.id });
    const mine = (await colleague.get("/reservations", { scope: "mine" })).body.items;
    expect(mine).toMatchObject([{ id: upcoming.id, createdBy: agent.id }]);
    const after = await Promise.all(requests.map((request) => readRequest(admin, request)));
    const assignees = after.map(({ assigneeId }) => assigneeId);
    expect(assignees).toEqual([colleague.id, colleague.id, agent.id]);
  });

  test("without a successor, returns open requests to the queue and lets the rest wait", async () => {
    const { admin, agent, colleague, offer } = await startAgency();
    await reserve(agent, offer);
    const request = await logRequest(admin, { assigneeId: agent.id });
    const work = async () => (await admin.get(`/users/${agent.id}/work`)).body;

    await changeUser(admin, agent, { status: "deactivated" });
    expect((await readRequest(admin, request)).assigneeId).toBeNull();
    expect(await work()).toEqual({ reservations: 1, requests: 0 });
    await changeUser(admin, agent, { handOverTo: colleague.id });
    expect(await work()).toEqual({ reservations: 0, requests: 0 });
  });

  test("for a holiday is a hand-over alone, which leaves the colleague active", async () => {
    const { admin, agent, colleague, offer } = await startAgency();
    await reserve(agent, offer);
    const { body } = await changeUser(admin, agent, { handOverTo: colleague.id });
    expect(body.status).toBe("active");
    expect((await admin.get(`/users/${colleague.id}/work`)).body.reservations).toBe(1);
  });

  test("changes nothing unless the successor is another active colleague", async () => {
    const { server, admin, ana } = await startTeam();
    const invited = await invite(admin, "ben@x.test");
    const stranger = (await addCompany(server)).agent;
    for (const { id } of [ana, invited, stranger]) {
      const { body } = await changeUser(admin, ana, { status: "deactivated", handOverTo: id });
      expect(body.fields).toHaveProperty("handOverTo");
    }
    expect((await ana.get("/me")).status).toBe(200);
  });
});
