import { expect, test } from "vitest";
import { startAgency } from "../support/bookings";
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
