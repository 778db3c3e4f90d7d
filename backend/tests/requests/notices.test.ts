import { DAY } from "@staydesk/domain/common/dates";
import { expect, test } from "vitest";
import { reserve, startAgency } from "../support/bookings";
import { changeRequest, commentOn, logRequest, noticesOf, readRequest } from "../support/requests";

const kindsOf = async (user) => (await noticesOf(user)).map(({ kind }) => kind);
const unreadOf = async (user) => (await user.get("/notices/count")).body.unread;

test("an assignment tells the assignee, unless they took it themselves", async () => {
  const { agent, colleague } = await startAgency();
  const request = await logRequest(agent, { assigneeId: agent.id });
  await changeRequest(agent, request, { assigneeId: colleague.id });

  expect(await noticesOf(agent)).toEqual([]);
  expect(await noticesOf(colleague)).toMatchObject([
    {
      kind: "assigned",
      subjectType: "request",
      subjectId: request.id,
      reference: "#1001",
      title: request.subject,
      byName: "Alex Agent",
      unread: true,
    },
  ]);
});

test("a comment tells the author, the assignee and earlier commenters, once", async () => {
  const { admin, agent, colleague } = await startAgency();
  const request = await logRequest(agent);
  await commentOn(admin, request);
  await changeRequest(colleague, request, { assigneeId: colleague.id });
  const { id, body } = await commentOn(agent, request);
  await agent.post(`/requests/${request.id}/comments`, { id, body });

  for (const user of [admin, agent, colleague]) expect(await kindsOf(user)).toEqual(["commented"]);
  expect([await unreadOf(agent), await unreadOf(colleague)]).toEqual([0, 1]);
});

test("a follow-up tells the assignee, or else the author, and makes no new version", async () => {
  const { server, admin, agent } = await startAgency();
  const followUpAt = "2027-03-02T10:00:00Z";
  const request = await logRequest(agent, { followUpAt });
  await changeRequest(admin, await logRequest(agent, { followUpAt }), { assigneeId: admin.id });
  await changeRequest(agent, await logRequest(agent, { followUpAt }), { status: "resolved" });
  server.advance(3 * DAY);
  await Promise.all([server.runJobs(), server.runJobs()]);

  for (const user of [admin, agent]) expect(await kindsOf(user)).toEqual(["followUpDue"]);
  expect(await readRequest(agent, request)).toMatchObject({ overdue: true, version: 1 });
});

test("a reservation's owner hears of a colleague's change", async () => {
  const { agent, colleague, hotel, offer } = await startAgency();
  const { id, number } = await reserve(agent, offer);
  await colleague.patch(`/reservations/${id}`, { version: 1, notes: "Late arrival" });
  expect(await noticesOf(agent)).toMatchObject([
    {
      kind: "reservationChanged",
      subjectType: "reservation",
      reference: number,
      title: hotel.name,
    },
  ]);
});

test("marks are the reader's own, for one record or for all", async () => {
  const { admin, agent, colleague } = await startAgency();
  const first = await logRequest(agent, { assigneeId: colleague.id });
  await logRequest(agent, { assigneeId: colleague.id });
  await commentOn(admin, first);
  const marks = async () => (await colleague.get("/requests")).body.items.map((it) => it.unread);
  expect([await unreadOf(colleague), await marks()]).toEqual([3, [true, true]]);

  await colleague.post("/notices/read", { subjectId: first.id });
  expect([await unreadOf(colleague), await marks()]).toEqual([1, [true, false]]);
  await colleague.post("/notices/read", {});
  expect([await unreadOf(colleague), await unreadOf(agent)]).toEqual([0, 1]);
});

test("changing a request reads its notices", async () => {
  const { agent, colleague } = await startAgency();
  const request = await logRequest(agent, { assigneeId: colleague.id });
  await changeRequest(colleague, request, { status: "in_progress" });
  expect(await unreadOf(colleague)).toBe(0);
});

test("a notice is kept for 90 days", async () => {
  const { server, agent, colleague } = await startAgency();
  await logRequest(agent, { assigneeId: colleague.id });
  for (const [wait, kept] of [
    [90 * DAY, 1],
    [1, 0],
  ]) {
    server.advance(wait);
    await server.runJobs();
    expect(await noticesOf(colleague)).toHaveLength(kept);
  }
});
