import { DAY, HOUR } from "@staydesk/domain/common/dates";
import { requestStatuses } from "@staydesk/domain/requests/rules";
import { describe, expect, test } from "vitest";
import { startAgency } from "../support/bookings";
import { changeRequest, logRequest, readRequest } from "../support/requests";

describe("status", () => {
  test.each(["agent", "admin"])("every change, as an %s", async (role) => {
    const agency = await startAgency();
    for (const from of requestStatuses) {
      for (const to of requestStatuses.filter((status) => status !== from)) {
        const logged = await logRequest(agency.agent);
        const { id, version } = await changeRequest(agency.admin, logged, { status: from });
        const reply = await agency[role].patch(`/requests/${id}`, { version, status: to });

        if (from === "closed" && role === "agent") {
          expect(reply).toMatchObject({ status: 422, body: { code: "admin_required" } });
          expect((await readRequest(agency.agent, logged)).status).toBe("closed");
        } else {
          expect(reply.body).toMatchObject({ status: to, version: version + 1 });
          const event = { fromStatus: from, toStatus: to, byUser: agency[role].id };
          expect(reply.body.history.at(-1)).toMatchObject(event);
        }
      }
    }
  });

  test("a closed request takes no edit until it is reopened", async () => {
    const { admin } = await startAgency();
    const closed = await changeRequest(admin, await logRequest(admin), { status: "closed" });
    const edit = { version: closed.version, priority: "high" };

    const refused = await admin.patch(`/requests/${closed.id}`, edit);
    expect(refused).toMatchObject({ status: 409, body: { code: "request_closed" } });
    const reopened = await admin.patch(`/requests/${closed.id}`, { ...edit, status: "open" });
    expect(reopened.body).toMatchObject({ status: "open", priority: "high" });
  });
});

describe("closing by the clock", () => {
  async function resolvedRequest() {
    const agency = await startAgency();
    const logged = await logRequest(agency.agent);
    const request = await changeRequest(agency.agent, logged, { status: "resolved" });
    async function after(milliseconds) {
      agency.server.advance(milliseconds);
      await Promise.all([agency.server.runJobs(), agency.server.runJobs()]);
      return readRequest(agency.agent, request);
    }
    return { ...agency, request, after };
  }

  test("waits at 13 days 23 hours, and happens once at 14 days", async () => {
    const { request, after } = await resolvedRequest();
    expect(request.closesAt).toBe("2027-03-15T10:00:00.000Z");
    expect((await after(13 * DAY + 23 * HOUR)).status).toBe("resolved");

    const closed = await after(HOUR);
    expect(closed).toMatchObject({ status: "closed", closesAt: null });
    expect(closed.history.slice(2)).toMatchObject([{ toStatus: "closed", byUser: null }]);
  });

  test("counts from the latest resolve, whatever was edited since", async () => {
    const { agent, request, after } = await resolvedRequest();
    await after(10 * DAY);
    await changeRequest(agent, request, { status: "open" });
    await changeRequest(agent, request, { status: "resolved" });
    await after(DAY);
    await changeRequest(agent, request, { priority: "low" });

    expect((await after(13 * DAY - 1)).status).toBe("resolved");
    expect((await after(1)).status).toBe("closed");
  });

  test("an agent cannot reopen in the moment before the job runs", async () => {
    const { server, agent, request } = await resolvedRequest();
    server.advance(14 * DAY);
    const { id, version } = request;
    expect((await agent.patch(`/requests/${id}`, { version, status: "open" })).status).toBe(422);
  });
});
