import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import { reserve, startAgency } from "../support/bookings";
import { addCompany, addUser } from "../support/people";
import {
  changeRequest,
  commentOn,
  logRequest,
  readRequest,
  requestOf,
  subjectsListed,
} from "../support/requests";

describe("logging a request", () => {
  test("starts it open, shared and numbered within its company", async () => {
    const { server, agent } = await startAgency();
    const stranger = (await addCompany(server)).agent;
    const logged = await Promise.all([agent, agent, agent, stranger].map((it) => logRequest(it)));

    expect(logged.map(({ number }) => number).sort()).toEqual([1001, 1001, 1002, 1003]);
    expect(logged[0]).toMatchObject({
      ...requestOf(),
      status: "open",
      visibility: "company",
      version: 1,
      history: [{ fromStatus: null, toStatus: "open", byName: "Alex Agent" }],
    });
  });

  test("lists it with every field of its own", async () => {
    const { agent } = await startAgency();
    const { closesAt, reservations, comments, history, events, ...fields } =
      await logRequest(agent);
    expect((await agent.get("/requests")).body.items).toEqual([fields]);
  });

  test("happens once per idempotency key", async () => {
    const { agent } = await startAgency();
    const send = () => agent.post("/requests", requestOf(), { "idempotency-key": "once" });
    const [first, second] = await Promise.all([send(), send()]);
    expect(second.body).toEqual(first.body);
    expect(await subjectsListed(agent)).toHaveLength(1);
  });

  test("names the faulty field and saves nothing", async () => {
    const { server, company, agent } = await startAgency();
    const gone = await addUser(server, company.id, { fullName: "Gus Gone", status: "deactivated" });
    const faults = [
      ["subject", " "],
      ["subject", "x".repeat(121)],
      ["clientName", "a\u0000b"],
      ["clientName", "x".repeat(121)],
      ["clientContact", "x".repeat(201)],
      ["description", "x".repeat(4001)],
      ["priority", "urgent"],
      ["followUpAt", "2027-02-30T09:00:00Z"],
      ["followUpAt", "2200-01-01T09:00:00Z"],
      ["assigneeId", gone.id],
      ["assigneeId", (await addCompany(server)).agent.id],
    ];
    for (const [field, value] of faults) {
      const { status, body } = await agent.post("/requests", requestOf({ [field]: value }));
      expect([status, Object.keys(body.fields)]).toEqual([400, [field]]);
    }
    expect(await subjectsListed(agent)).toEqual([]);
    await logRequest(agent, {
      clientName: "x".repeat(120),
      clientContact: "x".repeat(200),
      subject: "x".repeat(120),
      description: "x".repeat(4000),
      followUpAt: "2199-12-31T09:00:00Z",
    });
  });
});

describe("editing", () => {
  test("of two saves from one version, one is changed by a colleague", async () => {
    const { agent, colleague } = await startAgency();
    const { id, version } = await logRequest(agent);
    const replies = await Promise.all(
      [agent, colleague].map((user) =>
        user.patch(`/requests/${id}`, { version, assigneeId: user.id })
      )
    );
    expect(replies.map(({ body }) => body.code).sort()).toEqual(["version_conflict", undefined]);
  });

  test("writes each change into the timeline, and nothing for no change", async () => {
    const { agent, colleague } = await startAgency();
    const request = await logRequest(agent);
    expect(await changeRequest(agent, request, requestOf())).toEqual(request);

    const changed = await changeRequest(agent, request, {
      assigneeId: colleague.id,
      priority: "high",
      followUpAt: "2027-03-04T09:00:00+01:00",
      subject: "Three rooms in Lyon",
    });
    expect(changed.events).toMatchObject([
      { kind: "assignee", value: "Cora Colleague", byName: "Alex Agent" },
      { kind: "priority", value: "high" },
      { kind: "followUp", value: "2027-03-04T08:00:00.000Z" },
      { kind: "edited" },
    ]);
    expect(await subjectsListed(agent, { q: "lyon" })).toHaveLength(1);
    expect(await subjectsListed(agent, { q: "paris" })).toEqual([]);
  });
});

describe("comments", () => {
  test("keep their order of arrival and leave the version alone", async () => {
    const { agent, colleague } = await startAgency();
    const request = await logRequest(agent);
    for (const body of ["A", "B", "C"]) await commentOn(colleague, request, body);

    const { comments, version } = await readRequest(agent, request);
    expect(comments.map(({ body }) => body)).toEqual(["A", "B", "C"]);
    expect([comments[0].authorName, version]).toEqual(["Cora Colleague", 1]);
  });

  test("post once per id, which serves no other text, author or request", async () => {
    const { agent, colleague } = await startAgency();
    const [request, other] = [await logRequest(agent), await logRequest(agent)];
    const comment = { id: randomUUID(), body: "Sent the quote." };
    const send = (user, { id }, body) => user.post(`/requests/${id}/comments`, body);

    const twins = await Promise.all([send(agent, request, comment), send(agent, request, comment)]);
    expect(twins[1]).toMatchObject({ status: 201, body: twins[0].body });
    expect((await send(agent, request, { ...comment, body: "Other" })).status).toBe(422);
    expect((await send(colleague, request, comment)).status).toBe(422);
    expect((await send(agent, other, comment)).status).toBe(422);
    expect((await readRequest(agent, request)).comments).toHaveLength(1);
  });

  test("take 1 to 4,000 characters, on a closed request too", async () => {
    const { agent } = await startAgency();
    const closed = await changeRequest(agent, await logRequest(agent), { status: "closed" });
    const statusFor = async (body) =>
      (await agent.post(`/requests/${closed.id}/comments`, { id: randomUUID(), body })).status;

    expect(await statusFor(" \n")).toBe(400);
    expect(await statusFor("x".repeat(4000))).toBe(201);
    expect(await statusFor("x".repeat(4001))).toBe(400);
  });
});

test("what is sent twice enters the activity trail once", async () => {
  const { admin, agent, offer } = await startAgency();
  const reservationId = (await reserve(agent, offer)).id;
  const request = await logRequest(agent);
  const path = `/requests/${request.id}`;
  const comment = { id: randomUUID(), body: "Sent the quote." };
  for (const send of [
    () => changeRequest(agent, request, { priority: "high" }),
    () => agent.post(`${path}/comments`, comment),
    () => agent.post(`${path}/reservations`, { reservationId }),
    () => agent.delete(`${path}/reservations/${reservationId}`),
  ]) {
    await send();
    await send();
  }

  const { items } = (await admin.get("/activity")).body;
  const trail = items.filter(({ subjectId }) => subjectId === request.id);
  expect(trail.map(({ action }) => action).reverse()).toEqual(
    ["created", "changed", "commented", "linked", "unlinked"].map((verb) => `request.${verb}`)
  );
});
