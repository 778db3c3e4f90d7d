import { SECOND } from "@staydesk/domain/common/dates";
import { getUnreadCount } from "@staydesk/domain/notices/endpoints";
import { Refusal } from "@staydesk/domain/refusal";
import {
  addComment,
  createRequest,
  editRequest,
  getRequestOverview,
} from "@staydesk/domain/requests/endpoints";
import { createReservation } from "@staydesk/domain/reservations/endpoints";
import { fireEvent, screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import { CALL_LIMIT } from "@/api/apiClient";
import { followUpOn } from "@/utils/followUps";
import { renderApp, setOnline } from "../../support/renderApp";
import { advance } from "../../support/settle";
import { sampleRequest } from "../../support/standIn/requests";
import { sampleBooking } from "../../support/standIn/reservations";
import { createStandIn } from "../../support/standIn/standIn";
import { inDays, people } from "../../support/standIn/world";
import { press, type } from "../../support/steps";

/** A stand-in on which a colleague has logged these. */
async function withRequests(...requests) {
  const server = createStandIn();
  for (const changes of requests) {
    await server.as(people.colleague)(createRequest, { body: sampleRequest(changes) });
  }
  return { server, request: server.world.requests[0] };
}

async function openRequest(changes, { path = "", user } = {}) {
  const { server, request } = await withRequests(changes);
  await renderApp({ server, user, url: `/requests/${request.id}${path}` });
  return { server, request };
}

const colleagueSaves = (server, { id, version }, fields) =>
  server.as(people.colleague)(editRequest, { params: { id }, body: { version, ...fields } });

describe("the queue", () => {
  test("opens on the user's own requests, and each view lists its own", async () => {
    const { server } = await withRequests(
      { subject: "Assigned", assigneeId: people.agent.id },
      { subject: "Forgotten", followUpAt: followUpOn(inDays(-2)) }
    );
    await renderApp({ server, url: "/requests" });
    expect(await screen.findByText("Assigned")).toBeOnTheScreen();
    expect(screen.getByLabelText("Unread")).toBeOnTheScreen();
    expect(screen.queryByText("Forgotten")).toBeNull();

    await press(/^Overdue/, "radio");
    expect(await screen.findByText("Overdue · 8 Mar")).toBeOnTheScreen();
    await press(/^Waiting on client/, "radio");
    expect(await screen.findByText("Nothing is waiting on a client")).toBeOnTheScreen();
  });

  test("opens on all requests for a user who has none", async () => {
    const { server } = await withRequests({});
    await renderApp({ server, url: "/requests" });
    expect(await screen.findByText("Two rooms in Paris")).toBeOnTheScreen();
  });

  test("searches every view, and then returns to the one it left", async () => {
    const { server } = await withRequests({ assigneeId: people.agent.id }, { subject: "A cot" });
    await renderApp({ server, url: "/requests" });
    await type("Search requests", "cot");
    expect(await screen.findByText("A cot")).toBeOnTheScreen();

    await type("Search requests", "");
    expect(await screen.findByText("Two rooms in Paris")).toBeOnTheScreen();
    expect(screen.queryByText("A cot")).toBeNull();
  });

  test("a notice opens its request, which reads it", async () => {
    const { server } = await withRequests({ assigneeId: people.agent.id });
    await renderApp({ server, url: "/requests" });
    expect(await screen.findByLabelText("Requests, 1 new")).toBeOnTheScreen();
    await press("Notices, 1 unread");
    await press(/Ben Colleague assigned you a request/);

    expect(await screen.findByText("Request logged")).toBeOnTheScreen();
    expect(await server.as(people.agent)(getUnreadCount)).toEqual({ unread: 0 });
  });

  test("an admin's overview words the load and the median", async () => {
    const server = createStandIn();
    const load = { open: 3, overdue: 1 };
    server.on(getRequestOverview, () => ({
      ...load,
      unassigned: { open: 0, overdue: 0 },
      agents: [{ ...people.agent, ...load }],
      resolved: 4,
      medianSecondsToResolve: 60 * 3600,
    }));
    await renderApp({ server, user: people.admin, url: "/requests" });
    await press("Overview");
    expect(await screen.findByText("2.5 days")).toBeOnTheScreen();
    expect(screen.getByLabelText("Ana Agent: 3 open, 1 overdue")).toBeOnTheScreen();
  });
});

describe("the form", () => {
  test("fills in an earlier client, and keeps the draft through a failed save", async () => {
    const { server } = await withRequests({});
    await renderApp({ server, url: "/requests/new" });
    fireEvent(await screen.findByLabelText("Client name"), "focus");
    await type("Client name", "acm");
    await press(/Acme Tools/);
    await type("Subject", "x".repeat(121));
    expect(screen.getByText("Use at most 120 characters")).toBeOnTheScreen();
    await type("Subject", "A room in Lyon");
    await press(/^Follow-up/);
    await press(/^In 3 days/, "menuitem");

    server.force(() => Promise.reject(new Refusal("internal_error")), {
      on: createRequest,
      times: 1,
    });
    await press("Create request");
    expect(screen.getByText("Something went wrong on the server")).toBeOnTheScreen();
    await press("Create request");
    expect(await screen.findByText("Request logged")).toBeOnTheScreen();
    expect(server.world.requests[0]).toMatchObject({
      clientContact: "travel@acme.test",
      subject: "A room in Lyon",
      assigneeId: people.agent.id,
      followUpAt: followUpOn(inDays(3)),
    });
  });

  test("after a colleague's save, keeps both their change and what was typed", async () => {
    const { server, request } = await openRequest({}, { path: "/edit" });
    await type("Subject", "Three rooms");
    await colleagueSaves(server, request, { description: "Near the fair" });
    await press("Save");
    expect(await screen.findByText("Changed by a colleague")).toBeOnTheScreen();
    expect(await screen.findByDisplayValue("Near the fair")).toBeOnTheScreen();

    await press("Save");
    expect(request).toMatchObject({ subject: "Three rooms", description: "Near the fair" });
  });

  test("shows a colleague's text before replacing it, each time that they save", async () => {
    const { server, request } = await openRequest({}, { path: "/edit" });
    await type("Description", "Near the fair");
    for (const description of ["Step-free", "Step-free, with a cot"]) {
      await colleagueSaves(server, request, { description });
      await setOnline(false);
      await setOnline(true);
      await press("Save");
      expect(screen.getByText(`Description: ${description}`)).toBeOnTheScreen();
      expect(request.description).toBe(description);
    }
  });

  test("edited after a lost reply, logs one request with the edits", async () => {
    const { server } = await renderApp({ url: "/requests/new" });
    await type("Client name", "Acme Tools");
    await type("Subject", "Rome");
    server.force("lost", { on: createRequest, times: 1 });
    await press("Create request");
    await advance(10 * SECOND);
    await type("Subject", "Rome in May");
    await press("Create request");
    expect(server.world.requests).toMatchObject([{ subject: "Rome in May" }]);
  });
});

describe("the detail", () => {
  test("tells of a change that is refused after the agent has left", async () => {
    const { server, request } = await openRequest({});
    server.force("late", { on: editRequest });
    await press("Take this request");
    await colleagueSaves(server, request, { priority: "high" });
    await press("Back");
    await advance(CALL_LIMIT / 2);
    expect(screen.getByText(/^Check request #\d+. Changed by a colleague/)).toBeOnTheScreen();
  });

  test("takes a request in one tap, but not over a colleague's change", async () => {
    const { server, request } = await openRequest({});
    await screen.findByText("Request logged");
    await colleagueSaves(server, request, { priority: "high" });
    await press("Take this request");
    expect(await screen.findByText("Changed by a colleague")).toBeOnTheScreen();
    expect(await screen.findByLabelText("Priority: High")).toBeOnTheScreen();

    await press("Take this request");
    expect(request.assigneeId).toBe(people.agent.id);
  });

  test("shows quick changes at once, and saves one after the other", async () => {
    const { server, request } = await openRequest({});
    const afterASecond = (answer) => new Promise((go) => setTimeout(go, SECOND)).then(answer);
    server.force(afterASecond, { on: editRequest });
    await press("Take this request");
    await press("Priority: Normal");
    await press("High", "radio");
    expect(screen.getByLabelText("Assignee: Ana Agent")).toBeOnTheScreen();
    expect(screen.getByLabelText("Priority: High")).toBeOnTheScreen();

    await advance(2 * SECOND);
    expect(request).toMatchObject({ assigneeId: people.agent.id, priority: "high", version: 3 });
  });

  test("takes back a change that timed out, and offers Retry", async () => {
    const { server, request } = await openRequest({});
    server.force("slow", { on: editRequest, times: 1 });
    await press("Take this request");
    await advance(CALL_LIMIT);
    expect(screen.getByLabelText("Assignee: Unassigned")).toBeOnTheScreen();

    await press("Retry");
    expect(request.assigneeId).toBe(people.agent.id);
  });

  test("leads to the client's other requests", async () => {
    const { server, request } = await withRequests(
      { subject: "A cot" },
      { clientName: "Else" },
      {}
    );
    await renderApp({ server, url: `/requests/${request.id}` });
    await press("1 other request");
    await press(/A cot/);
    expect(screen.getByText("#1001 · Acme Tools")).toBeOnTheScreen();
  });

  test("links and unlinks a reservation, and calls the client", async () => {
    const { server } = await openRequest({ clientContact: "Jo, +44 (0)20 7946 0142" });
    const { number } = await server.as(people.agent)(createReservation, { body: sampleBooking() });
    await press("Link reservation");
    await press(/Greta Guest/);
    await press(`Actions for ${number}`);
    await press("Unlink", "menuitem");
    expect(screen.queryByText(number)).toBeNull();

    jest.mocked(Linking.openURL).mockResolvedValue(true);
    await press(/^Call/);
    expect(Linking.openURL).toHaveBeenCalledWith("tel:+442079460142");
  });
});

describe("a comment", () => {
  test("written offline waits, and a refused one can be sent again", async () => {
    const { server, request } = await openRequest({});
    await screen.findByText("Request logged");
    await setOnline(false);
    await type("Comment", "From the airport");
    await press("Send");
    expect(await screen.findByText("Will be sent when you are back online")).toBeOnTheScreen();
    expect(screen.getByLabelText("Status: Open")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Status: Open" })).toBeNull();

    server.force("conflict", { on: addComment, times: 1 });
    await setOnline(true);
    await press("Retry");
    expect(request.comments).toMatchObject([{ body: "From the airport" }]);
    expect(screen.getAllByText("From the airport")).toHaveLength(1);
  });

  test("can be written offline on a request that was only listed", async () => {
    const { server, request } = await withRequests({ description: "Near the fair" });
    await renderApp({ server, url: "/requests" });
    await setOnline(false);
    await press(/Two rooms in Paris/);
    expect(screen.getByText("Near the fair")).toBeOnTheScreen();
    await type("Comment", "From the airport");
    await press("Send");

    await setOnline(true);
    expect(request.comments).toMatchObject([{ body: "From the airport" }]);
  });

  test("keeps its text when its request is made private before it is sent", async () => {
    const { server, request } = await openRequest({});
    await setOnline(false);
    await type("Comment", "From the airport");
    await press("Send");
    await press("Back");
    await colleagueSaves(server, request, { visibility: "own" });
    await setOnline(true);
    await press("View");

    expect(screen.getByText("From the airport")).toBeOnTheScreen();
    expect(screen.queryByText("Two rooms in Paris")).toBeNull();
    await press("Discard");
    expect(screen.queryByText("From the airport")).toBeNull();
  });

  test("that is half written is marked in the queue, and is there on return", async () => {
    await openRequest({});
    await type("Comment", "The hotel says");
    await press("Back");
    await press(/Draft/);
    expect(screen.getByDisplayValue("The hotel says")).toBeOnTheScreen();
  });
});

test("a reservation links and unlinks a request from its own side", async () => {
  const { server } = await withRequests({});
  const { id } = await server.as(people.agent)(createReservation, { body: sampleBooking() });
  await renderApp({ server, url: `/reservations/${id}` });
  await press("Link CRM request");
  await press(/Two rooms in Paris/);
  await press("Actions for #1001");
  await press("Unlink", "menuitem");
  expect(screen.queryByText("Two rooms in Paris")).toBeNull();
});
