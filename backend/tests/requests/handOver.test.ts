import { expect, test } from "vitest";
import { startAgency } from "../support/bookings";
import { staydesk } from "../support/command";
import { changeRequest, logRequest, noticesOf, subjectsListed } from "../support/requests";

async function leaverWithWork() {
  const agency = await startAgency();
  const { admin, agent } = agency;
  for (const status of ["open", "waiting_client", "closed"]) {
    const fields = { subject: status, assigneeId: agent.id, visibility: "own" };
    await changeRequest(agent, await logRequest(agent, fields), { status });
  }
  const deactivate = (extras) =>
    admin.patch(`/users/${agent.id}`, { version: 1, status: "deactivated", ...extras });
  return { ...agency, deactivate };
}

test("a leaver's open requests pass to their successor, who is told", async () => {
  const { colleague, deactivate } = await leaverWithWork();
  await deactivate({ handOverTo: colleague.id });

  expect(await subjectsListed(colleague)).toEqual(["waiting_client", "open"]);
  expect((await colleague.get("/requests/counts")).body).toMatchObject({ all: 2, mine: 2 });
  expect(await noticesOf(colleague)).toMatchObject([{ kind: "assigned" }, { kind: "assigned" }]);
});

test("without a successor they become unassigned, and closed ones keep their assignee", async () => {
  const { admin, agent, deactivate } = await leaverWithWork();
  await deactivate();

  expect(await subjectsListed(admin, { view: "unassigned" })).toEqual(["waiting_client", "open"]);
  expect(await subjectsListed(admin, { assigneeId: agent.id })).toEqual(["closed"]);
});

test("they also become unassigned when the operator releases the leaver's address", async () => {
  const { server, admin, agent } = await leaverWithWork();
  await staydesk(server, "user", "release", agent.email);

  expect(await subjectsListed(admin, { view: "unassigned" })).toEqual(["waiting_client", "open"]);
});

test("a request reopened after its assignee has left goes back to the queue", async () => {
  const { admin, agent, colleague } = await startAgency();
  const resolvedBy = async (user) =>
    changeRequest(user, await logRequest(user, { assigneeId: user.id }), { status: "resolved" });
  const assigneeAfter = async (request, fields) =>
    (await changeRequest(admin, request, fields)).assigneeId;
  const [left, passedOn] = [await resolvedBy(agent), await resolvedBy(agent)];
  await admin.patch(`/users/${agent.id}`, { version: 1, status: "deactivated" });

  expect(await assigneeAfter(left, { status: "closed" })).toBe(agent.id);
  expect(await assigneeAfter(left, { status: "open" })).toBeNull();
  expect(await assigneeAfter(passedOn, { status: "open", assigneeId: admin.id })).toBe(admin.id);
  expect(await assigneeAfter(await resolvedBy(colleague), { status: "open" })).toBe(colleague.id);
  expect((await admin.get("/requests/counts")).body).toMatchObject({ unassigned: 1, mine: 1 });
});
