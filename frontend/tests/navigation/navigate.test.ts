import { createRequest } from "@staydesk/domain/requests/endpoints";
import { createReservation } from "@staydesk/domain/reservations/endpoints";
import { act, screen, waitFor } from "@testing-library/react-native";
import { navigationRef, openScreen } from "@/navigation/navigate";
import { renderApp } from "../support/renderApp";
import { sampleRequest } from "../support/standIn/requests";
import { sampleBooking } from "../support/standIn/reservations";
import { createStandIn } from "../support/standIn/standIn";
import { people } from "../support/standIn/world";
import { expectText, press, type } from "../support/steps";

async function start(urlFor) {
  const server = createStandIn();
  const call = server.as(people.agent);
  const request = await call(createRequest, { body: sampleRequest() });
  const { id } = await call(createReservation, { body: sampleBooking() });
  await renderApp({ server, url: urlFor(request.id) });
  return { openReservation: () => act(async () => openScreen("Reservation", { id })) };
}

const inFront = () => navigationRef.getCurrentRoute().name;

test("a reservation opens on top of a request, and Back returns there", async () => {
  const { openReservation } = await start((id) => `/requests/${id}`);
  await openReservation();
  expect(inFront()).toBe("Reservation");
  await press("Back");
  expect(inFront()).toBe("Request");
});

test("from Search it opens in its own tab, which a second press takes to the list", async () => {
  const { openReservation } = await start(() => "/search");
  await openReservation();
  expect(screen.getByRole("tab", { name: "Reservations" })).toBeSelected();
  await press("Reservations", "tab");
  await waitFor(() => expect(inFront()).toBe("Reservations"));
});

test("a client dismissed in Results is gone from the form behind them", async () => {
  await start((id) => `/search?requestId=${id}`);
  await type("Destination", "Paris");
  await press("Search");
  await expectText("For Acme Tools");
  await press("Dismiss");
  await press("Back");
  expect(inFront()).toBe("Search");
  expect(screen.queryByText("For Acme Tools")).toBeNull();
});
