import { IDLE_LIMIT } from "@staydesk/domain/accounts/signInLimits";
import { SECOND } from "@staydesk/domain/common/dates";
import { createRequest } from "@staydesk/domain/requests/endpoints";
import {
  cancelReservation,
  createReservation,
  getReservation,
  listReservations,
} from "@staydesk/domain/reservations/endpoints";
import { act, render, screen } from "@testing-library/react-native";
import { Text } from "react-native";
import { CALL_LIMIT } from "@/api/apiClient";
import { CrashBoundary } from "@/components/connection/CrashBoundary";
import { queueComment } from "@/stores/commentDelivery";
import { device } from "../support/device";
import { launchApp, renderApp } from "../support/renderApp";
import { advance, setOnline, settle } from "../support/settle";
import { sampleRequest } from "../support/standIn/requests";
import { sampleBooking } from "../support/standIn/reservations";
import { createStandIn } from "../support/standIn/standIn";
import { hotels, offers, PASSWORD, people } from "../support/standIn/world";
import { button, expectText, press, type } from "../support/steps";

let server, reservation, detailUrl;
beforeEach(async () => {
  server = createStandIn();
  reservation = await server.as(people.agent)(createReservation, { body: sampleBooking() });
  detailUrl = `/reservations/${reservation.id}`;
});

async function fillNewReservation() {
  const { checkIn, checkOut, rooms, adults } = sampleBooking();
  const stay = new URLSearchParams({ checkIn, checkOut, rooms, adults });
  const url = `/search/hotels/${hotels.grand.id}/offers/${offers.flexible.id}?${stay}`;
  const app = await renderApp({ server, url });
  await type("Lead guest", "Hugo Guest");
  return app;
}

test("a slow server gets a Retry after 15 seconds", async () => {
  server.force("slow", { on: listReservations });
  await renderApp({ server, url: "/reservations" });
  await advance(CALL_LIMIT);
  await expectText("The server took too long to answer");

  server.heal();
  await press("Retry");
  await expectText(/Greta Guest/);
});

test("an unreachable server counts as offline, and the screen loads when it is back", async () => {
  server.force("unreachable");
  await renderApp({ server, url: detailUrl });
  await expectText("Not available offline");

  server.heal();
  await advance(5 * SECOND);
  await expectText(reservation.number);
  expect(screen.queryByText("Offline")).toBeNull();
});

test("a mistyped link is not found", async () => {
  await renderApp({ server, url: "/requests/nope" });
  await expectText("Not found");
});

test("a 403 signs out with the reason", async () => {
  server.force("restricted", { on: getReservation });
  await renderApp({ server, url: detailUrl });

  await expectText("Access restricted to authorized company users");
  expect(device.secureStore.size).toBe(0);
});

test("a 409 on Cancel says that a colleague was first", async () => {
  server.force("conflict", { on: cancelReservation });
  await renderApp({ server, url: detailUrl });
  await press("Cancel");
  await press("Cancel reservation");
  await expectText("Changed by a colleague");
});

test("a changed price is shown before anything is booked", async () => {
  server.force("priceChanged", { on: createReservation });
  await fillNewReservation();
  await press("Confirm");
  await expectText("EUR 999.00");
});

test("after a restart offline, an opened reservation is readable and cannot be changed", async () => {
  const { unmount } = await renderApp({ server, url: detailUrl });
  await advance(SECOND);
  unmount();
  device.isConnected = false;
  server.force("unreachable");
  await launchApp(server, detailUrl);

  await expectText(/^Last loaded/);
  await expectText("Greta Guest");
  expect(button("Amend")).toBeDisabled();
  expect(button("Cancel")).toBeDisabled();
});

test("after a restart, a Confirm whose reply was lost is found and shown", async () => {
  const { unmount } = await fillNewReservation();
  server.force("lost", { on: createReservation, times: 1 });
  await press("Confirm");
  unmount();
  await launchApp(server);

  await expectText("Your reservation went through");
  await press("View");
  await expectText("Hugo Guest");
  expect(server.callsTo(createReservation)).toHaveLength(1);
});

test("signing out by hand warns of unsent comments", async () => {
  const { id } = await server.as(people.agent)(createRequest, { body: sampleRequest() });
  await renderApp({ server, url: "/company/account" });
  await setOnline(false);
  await act(() => queueComment(id, "Unsent"));
  await press("Sign out");
  await expectText("1 comment has not been sent. Signing out discards it.");

  await press("Discard and sign out");
  expect(button("Sign in")).toBeOnTheScreen();
});

describe.each([
  ["on resume", () => act(() => device.setAppState("active"))],
  ["at a restart", ({ unmount }) => (unmount(), launchApp(server))],
])("after an idle sign-out %s", (_, comeBack) => {
  test.each([
    ["the same user is back where they were", people.agent, true],
    ["another user starts afresh", people.colleague, false],
  ])("%s", async (_, { email }, returns) => {
    const app = await renderApp({ server, url: detailUrl });
    jest.setSystemTime(Date.now() + IDLE_LIMIT);
    await comeBack(app);
    expect(screen.queryByText(reservation.number)).toBeNull();

    await settle();
    await type("Company e-mail", email);
    await type("Password", PASSWORD);
    await press("Sign in");
    expect(screen.queryByText(reservation.number) !== null).toBe(returns);
  });
});

test("the place that is kept for a restart leaves out what was searched for", async () => {
  await renderApp({ server, url: "/reservations?status=confirmed&q=greta" });
  const { path } = JSON.parse(device.storage.get("staydesk.place"));
  expect(path).toBe("/reservations?status=confirmed");
});

test("a crash shows a way back", async () => {
  jest.spyOn(console, "error").mockImplementationOnce(() => {});
  let broken = true;
  function Fragile() {
    if (broken) throw new Error("Broken");
    return <Text>Working</Text>;
  }
  render(<Fragile />, { wrapper: CrashBoundary });
  await expectText("Something went wrong");

  broken = false;
  await press("Restart");
  await expectText("Working");
});
