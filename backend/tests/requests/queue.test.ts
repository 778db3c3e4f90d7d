import { DAY, HOUR } from "@staydesk/domain/common/dates";
import { queueViews } from "@staydesk/domain/requests/queue";
import { priorities, requestStatuses } from "@staydesk/domain/requests/rules";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { startAgency } from "../support/bookings";
import { changeRequest, commentOn, logRequest, subjectsListed } from "../support/requests";

const TOMORROW = "2027-03-02T10:00:00.000Z";

describe("the queue", () => {
  test("puts the overdue first, then work by priority and age, then what waits or is done", async () => {
    const { server, agent } = await startAgency();
    const plan = [
      ["closed", { status: "closed" }],
      ["waiting", { status: "waiting_client", priority: "high" }],
      ["low", { priority: "low" }],
      ["older", {}],
      ["newer", { status: "in_progress" }],
      ["resolved", { status: "resolved", followUpAt: TOMORROW }],
      ["high", { priority: "high" }],
      ["overdue", { status: "waiting_client", priority: "low", followUpAt: TOMORROW }],
    ];
    for (const [subject, fields] of plan) {
      await changeRequest(agent, await logRequest(agent, { subject }), fields);
      server.advance(HOUR);
    }

    server.setTime(Date.parse(TOMORROW) - 1);
    await server.runJobs();
    expect(await subjectsListed(agent, { view: "overdue" })).toEqual([]);
    server.advance(1);
    await server.runJobs();
    expect(await subjectsListed(agent, { view: "overdue" })).toEqual(["overdue"]);
    expect((await subjectsListed(agent, { sort: "urgency" })).join(" ")).toBe(
      "overdue high older newer low waiting resolved closed"
    );
  });

  test("puts the longest overdue first, and the last resolved first", async () => {
    const { server, agent } = await startAgency();
    for (const [subject, fields] of [
      ["yesterday", { followUpAt: "2027-02-28T09:00:00Z" }],
      ["weeks", { followUpAt: "2027-02-01T09:00:00Z" }],
      ["earlier", { status: "resolved" }],
      ["latest", { status: "resolved" }],
    ]) {
      await changeRequest(agent, await logRequest(agent, { subject }), fields);
      server.advance(HOUR);
    }
    const listed = await subjectsListed(agent, { sort: "urgency" });
    expect(listed.join(" ")).toBe("weeks yesterday latest earlier");
  });

  test("filters, searches and raises what was last touched", async () => {
    const { server, agent, colleague } = await startAgency();
    const first = await logRequest(agent, { subject: "Łódź fair", assigneeId: colleague.id });
    await logRequest(agent, { subject: "Retreat", clientName: "Grand Cœur", priority: "high" });
    await changeRequest(agent, first, { status: "in_progress", clientContact: "ewa@targi.test" });
    server.advance(HOUR);
    await commentOn(agent, first);

    for (const [query, subjects] of [
      [{}, ["Łódź fair", "Retreat"]],
      [{ status: "in_progress" }, ["Łódź fair"]],
      [{ assigneeId: colleague.id }, ["Łódź fair"]],
      [{ priority: "high" }, ["Retreat"]],
      [{ q: "lodz acme" }, ["Łódź fair"]],
      [{ q: "Ewa@targi.test" }, ["Łódź fair"]],
      [{ q: "#1002" }, ["Retreat"]],
      [{ q: "air" }, []],
      [{ client: "GRAND COEUR" }, ["Retreat"]],
      [{ client: "Grand" }, []],
    ]) {
      expect([query, await subjectsListed(agent, query)]).toEqual([query, subjects]);
    }
  });

  test.each(["urgency", "updated"])("pages by %s without a gap or a repeat", async (sort) => {
    const { agent } = await startAgency();
    for (const subject of "abcde") await logRequest(agent, { subject });

    const paged = [];
    let cursor;
    do {
      const { body } = await agent.get("/requests", { sort, limit: 2, ...(cursor && { cursor }) });
      paged.push(...body.items.map(({ subject }) => subject));
      cursor = body.nextCursor;
    } while (cursor);
    expect(paged).toEqual(await subjectsListed(agent, { sort }));
    expect(paged).toHaveLength(5);
  });

  test("every count equals its list, for every user, through random changes", async () => {
    const { server, admin, agent, colleague } = await startAgency();
    const users = [admin, agent, colleague];
    const steps = fc.record({
      author: fc.constantFrom(...users),
      which: fc.nat(5),
      days: fc.constantFrom(0, 1, 8),
      fields: fc.record({
        status: fc.constantFrom(...requestStatuses),
        priority: fc.constantFrom(...priorities),
        visibility: fc.constantFrom("own", "company"),
        assigneeId: fc.constantFrom(null, ...users.map(({ id }) => id)),
        followUpAt: fc.constantFrom(null, TOMORROW, "2027-04-01T00:00:00Z"),
      }),
    });

    const requests = [];
    for (const { author, which, days, fields } of fc.sample(steps, { seed: 7, numRuns: 25 })) {
      if (requests[which]) {
        const { id } = requests[which];
        const { version } = (await admin.get(`/requests/${id}`)).body;
        await admin.patch(`/requests/${id}`, { version, ...fields });
      } else {
        requests[which] = await logRequest(author, fields);
      }
      server.advance(days * DAY);
      await server.runJobs();

      for (const user of users) {
        const listed = {};
        for (const view of queueViews) listed[view] = (await subjectsListed(user, { view })).length;
        expect((await user.get("/requests/counts")).body).toEqual(listed);
      }
    }
  });
});

test("earlier clients are suggested once each, with their latest known contact", async () => {
  const { agent } = await startAgency();
  await logRequest(agent, { clientName: "Søren Holm", clientContact: "old@holm.test" });
  await logRequest(agent, { clientName: "Søren Holm", clientContact: "new@holm.test" });
  await logRequest(agent, { clientName: "Soren Holm", clientContact: "" });
  await logRequest(agent, { clientName: "Acme", subject: "Rooms for Søren" });

  expect((await agent.get("/requests/clients", { q: "sor" })).body.items).toEqual([
    { clientName: "Soren Holm", clientContact: "new@holm.test" },
  ]);
});

test("the overview gives each agent's load, and the median of the last 30 days", async () => {
  const { server, admin, agent } = await startAgency();
  const overview = async () => (await admin.get("/requests/overview")).body;
  async function resolveAfter(hours, status = "resolved") {
    const request = await logRequest(agent);
    server.advance(hours * HOUR);
    await changeRequest(agent, request, { status });
  }
  expect((await overview()).medianSecondsToResolve).toBeNull();

  await resolveAfter(100);
  server.advance(30 * DAY);
  expect((await overview()).resolved).toBe(1);
  for (const hours of [9, 1, 2]) await resolveAfter(hours);
  expect((await overview()).medianSecondsToResolve).toBe(2 * 3600);
  await resolveAfter(4, "closed");

  await logRequest(agent, { assigneeId: agent.id, followUpAt: TOMORROW, visibility: "own" });
  await logRequest(agent, { assigneeId: agent.id });
  await logRequest(agent);
  expect(await overview()).toMatchObject({
    open: 3,
    overdue: 1,
    unassigned: { open: 1, overdue: 0 },
    agents: [{ fullName: "Alex Agent", open: 2, overdue: 1 }, { open: 0 }, { open: 0 }],
    resolved: 4,
    medianSecondsToResolve: 3 * 3600,
  });
});

test("the time to resolve ends before closing, and a reopened request has none", async () => {
  const { server, admin, agent } = await startAgency();
  const [closed, reopened] = [await logRequest(agent), await logRequest(agent)];
  server.advance(HOUR);
  for (const request of [closed, reopened]) {
    await changeRequest(agent, request, { status: "resolved" });
  }
  server.advance(DAY);
  await changeRequest(agent, closed, { status: "closed" });
  await changeRequest(agent, reopened, { status: "open" });

  const { body } = await admin.get("/requests/overview");
  expect(body).toMatchObject({ resolved: 1, medianSecondsToResolve: 3600 });
});
