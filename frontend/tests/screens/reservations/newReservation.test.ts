import { createRequest } from "@staydesk/domain/requests/endpoints";
import { createReservation } from "@staydesk/domain/reservations/endpoints";
import { addOption, editShortlist } from "@staydesk/domain/workflow/endpoints";
import { act, screen } from "@testing-library/react-native";
import { CallFailure } from "@/api/errors";
import { navigationRef, openScreen } from "@/navigation/navigate";
import { renderApp } from "../../support/renderApp";
import { advance, setOnline } from "../../support/settle";
import { sampleRequest } from "../../support/standIn/requests";
import { createStandIn } from "../../support/standIn/standIn";
import { hotels, inDays, offers, people } from "../../support/standIn/world";
import { button, expectText, press, type } from "../../support/steps";

const stay = { checkIn: inDays(30), checkOut: inDays(33), rooms: 1, adults: 2 };

/** A request whose shortlist quotes `offer` at 10% over its net total. */
async function requestQuoting(offer) {
  const server = createStandIn();
  const call = server.as(people.agent);
  const { id } = await call(createRequest, { body: sampleRequest() });
  await call(addOption, { params: { id }, body: { offerId: offer.id, ...stay } });
  await call(editShortlist, { params: { id }, body: { version: 1, markup: "10" } });
  return { server, requestId: id };
}

async function openForm({ server = createStandIn(), ...params } = {}) {
  const query = new URLSearchParams({ ...stay, ...params });
  await renderApp({
    server,
    url: `/search/hotels/${hotels.grand.id}/offers/${offers.flexible.id}?${query}`,
  });
  await screen.findByRole("button", { name: "Confirm" });
  return { server, world: server.world };
}

test("each room needs a lead guest, and a further guest left blank is left out", async () => {
  const { server, world } = await openForm({ rooms: 2 });
  await type("Lead guest, room 1", "Greta Guest");
  await press("Confirm");
  await expectText("Enter the guest's name");
  expect(server.callsTo(createReservation)).toEqual([]);

  await type("Lead guest, room 2", "Hugo Guest");
  await press("Add a guest to room 1");
  await type("Guest 2, room 1", "Ida Guest");
  await press("Add a guest to room 2");
  await press("Confirm");

  await expectText(world.reservations[0].number);
  expect(world.reservations[0].guests).toEqual([
    { roomIndex: 0, fullName: "Greta Guest", isLead: true },
    { roomIndex: 0, fullName: "Ida Guest", isLead: false },
    { roomIndex: 1, fullName: "Hugo Guest", isLead: true },
  ]);
});

test("a changed price waits to be accepted, and the hold and the quoted price both stay", async () => {
  const { world } = await openForm(await requestQuoting(offers.flexible));
  await type("Lead guest", "Greta Guest");
  world.offers[0].rate = 13000;
  await press("Hold");
  await expectText("EUR 30.00 more");
  await expectText(/^The quoted selling price stays, so this comes out/);

  await press("Not now");
  await press("Hold");
  await expectText("Price changed");
  expect(world.reservations).toEqual([]);

  await press("Accept new price");
  expect(world.reservations).toMatchObject([
    { status: "pending", totalPrice: "390.00", sellingPrice: "396.00" },
  ]);
});

test("a sold-out offer leads to the others, with the guests kept", async () => {
  const { world } = await openForm();
  await type("Lead guest", "Greta Guest");
  world.offers[0].allotment = 0;
  await press("Confirm");
  await expectText("No longer available");

  await press("See other offers");
  await press(/^Select Beta Rooms/);
  expect(await screen.findByLabelText("Lead guest")).toHaveDisplayValue("Greta Guest");
  expect(screen.queryByRole("button", { name: "Hold" })).toBeNull();
  await press("Confirm");
  expect(world.reservations).toMatchObject([{ supplier: "Beta Rooms", leadGuest: "Greta Guest" }]);
});

test("from a request, the client is the lead guest and the reservation is linked", async () => {
  const { server, requestId } = await requestQuoting(offers.cheapest);
  await openForm({ server, requestId });
  await expectText(/^From the request/);
  await press("Confirm");
  expect(server.world.reservations).toMatchObject([
    { leadGuest: sampleRequest().clientName, requestId, sellingPrice: "360.00" },
  ]);
});

test("leaving asks before it drops typed names, also those carried over from another offer", async () => {
  await openForm();
  await type("Lead guest", "Greta Guest");
  await press("Back");
  await press("Keep editing");
  await press("Change offer");
  await press(/^Select Beta Rooms/);
  expect(screen.getByLabelText("Lead guest")).toHaveDisplayValue("Greta Guest");

  await press("Back");
  await press("Discard");
  await press(/^Select Beta Rooms/);
  expect(screen.getByLabelText("Lead guest")).toHaveDisplayValue("");
});

test("a different Confirm after a lost reply tells of the first, and books nothing", async () => {
  const { server, world } = await openForm();
  await type("Lead guest", "Greta Guest");
  const timeOut = (answer) => answer().then(() => Promise.reject(new CallFailure("timeout")));
  server.force(timeOut, { on: createReservation, times: 1 });
  await press("Confirm");
  await type("Lead guest", "Hugo Guest");
  await press("Confirm");

  await expectText("An earlier attempt went through");
  await press(`Open ${world.reservations[0].number}`);
  await expectText("Booking number");
  expect(world.reservations).toMatchObject([{ leadGuest: "Greta Guest" }]);
});

test("Retry books nothing more once the banner has told of the booking", async () => {
  const { server, world } = await openForm();
  await type("Lead guest", "Greta Guest");
  server.force("lost", { on: createReservation, times: 1 });
  await press("Confirm");
  await advance(10_000);
  await expectText("Your reservation went through");
  await press("Dismiss");
  await press("Retry");

  await expectText("Booking number");
  expect(world.reservations).toHaveLength(1);
});

test("a slow Confirm closes its own form, and not the one that the agent has moved on to", async () => {
  const { server, world } = await openForm();
  await type("Lead guest", "Greta Guest");
  server.force("late", { on: createReservation });
  await press("Confirm");
  await act(async () => openScreen("NewRequest"));
  await type("Subject", "Spring fair");
  await advance(10_000);

  expect(world.reservations).toHaveLength(1);
  expect(screen.getByLabelText("Subject")).toHaveDisplayValue("Spring fair");
  await press("Search", "tab");
  expect(navigationRef.getCurrentRoute().name).toBe("Compare");
});

test("a Confirm that is refused after the agent has moved on says so", async () => {
  const { server, world } = await openForm();
  await type("Lead guest", "Greta Guest");
  server.force("late", { on: createReservation });
  await press("Confirm");
  world.offers[0].allotment = 0;
  await press("Requests", "tab");
  await advance(8000);
  await expectText("The booking for Greta Guest did not finish");
});

test("a search begun from another tab asks before it drops typed names", async () => {
  await openForm();
  await type("Lead guest", "Greta Guest");
  await press("Requests", "tab");
  await act(async () => openScreen("Search"));
  await press("Keep editing");
  expect(screen.getByLabelText("Lead guest")).toHaveDisplayValue("Greta Guest");
});

test("a fresh search does not inherit the guests of an abandoned one", async () => {
  await openForm();
  await type("Lead guest", "Greta Guest");
  await press("Change offer");
  await press("Back");
  await type("Destination", "Paris");
  await press("Search");
  await press(/Grand Cœur/);
  await press(/^Select Beta Rooms/);
  expect(screen.getByLabelText("Lead guest")).toHaveDisplayValue("");
});

test("Confirm is disabled offline, with the reason", async () => {
  await openForm();
  await setOnline(false);
  expect(button("Confirm")).toBeDisabled();
  await expectText("This needs a connection");
});
