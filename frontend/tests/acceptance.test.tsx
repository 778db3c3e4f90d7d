import { getOffers, searchHotels } from "@staydesk/domain/catalog/endpoints";
import { createReservation, editReservation } from "@staydesk/domain/reservations/endpoints";
import { screen } from "@testing-library/react-native";
import { renderApp, setOnline } from "./support/renderApp";
import { sampleBooking } from "./support/standIn/reservations";
import { createStandIn } from "./support/standIn/standIn";
import { hotels, inDays, PASSWORD, people } from "./support/standIn/world";
import { button, expectText, pickDate, press, type } from "./support/steps";

// The product's eleven promises, each through the real navigator from the app's first screen.

let server;
beforeEach(() => {
  server = createStandIn();
});

const book = (changes) =>
  server.as(people.agent)(createReservation, { body: sampleBooking(changes) });

async function openTab(name, user = people.agent) {
  const app = await renderApp({ server, user });
  await press(new RegExp(`^${name}`), "tab");
  return app;
}

async function searchThreeNights() {
  await renderApp({ server });
  await type("Destination", "grand coeur");
  await pickDate("Check-in", inDays(30));
  await pickDate("Check-out", inDays(33));
  await press("Search");
}

async function openReservation() {
  await openTab("Reservations");
  await press(/Greta Guest/);
}

test("an account with no company is turned away and shown nothing", async () => {
  await renderApp({ server, user: null });
  await type("Company e-mail", people.noCompany.email);
  await type("Password", PASSWORD);
  await press("Sign in");

  await expectText("Access restricted to authorized company users");
  expect(screen.queryAllByRole("tab")).toEqual([]);
});

test("a new company has no reservations yet", async () => {
  await openTab("Reservations");
  await expectText("No reservations yet");
});

test("results show the lower total of two suppliers", async () => {
  await searchThreeNights();
  expect(await screen.findByRole("button", { name: /Grand Cœur/ })).toHaveTextContent(/300\.00/);
  await expectText(/2 suppliers/);
});

test("a check-out before check-in is an inline error, and Search is disabled", async () => {
  await renderApp({ server });
  await type("Destination", "Paris");
  await pickDate("Check-in", inDays(30));
  await pickDate("Check-out", inDays(28));

  await expectText("Check-out must be after check-in");
  expect(button("Search")).toBeDisabled();
});

test("a raised rate books nothing until the new total is accepted", async () => {
  await searchThreeNights();
  await press(/Grand Cœur/);
  await press(/^Select Alpha Beds/);
  await type("Lead guest", "Greta Guest");
  server.world.offers[0].rate = 13000;
  await press("Confirm");

  await expectText("Price changed");
  await expectText("EUR 390.00");
  expect(server.world.reservations).toEqual([]);

  await press("Accept new price");
  expect(server.world.reservations).toMatchObject([{ totalPrice: "390.00", status: "confirmed" }]);
});

test("cancelling is recorded and gives the room back", async () => {
  await book();
  await openReservation();
  await press("Cancel");
  await press("Cancel reservation");

  await expectText("Cancelled free of charge");
  expect(server.world.reservations[0].history.at(-1)).toMatchObject({
    fromStatus: "confirmed",
    toStatus: "cancelled",
  });
  const stay = { params: { id: hotels.grand.id }, query: sampleBooking() };
  const { offers } = await server.as(people.agent)(getOffers, stay);
  expect(offers.map(({ roomsLeft }) => roomsLeft)).toEqual([5, 5]);
});

test("the second of two amendments is told of the first", async () => {
  const { id, version } = await book();
  await openReservation();
  await press("Amend");
  await type(/^Notes/, "Mine");
  const theirs = { params: { id }, body: { version, notes: "Theirs" } };
  await server.as(people.colleague)(editReservation, theirs);
  await press("Save");

  await expectText("Changed by a colleague");
  expect(server.world.reservations[0].notes).toBe("Theirs");
});

test("an agent's own reservation is listed for the admin and not for a colleague", async () => {
  await book({ visibility: "own" });
  const { unmount } = await openTab("Reservations", people.colleague);
  await expectText("No reservations yet");
  unmount();

  await openTab("Reservations", people.admin);
  await expectText(/Greta Guest/);
});

test("a high-priority request starts open and leads to its reservation", async () => {
  const { number } = await book();
  await openTab("Requests");
  await press("New request");
  await type("Client name", "Acme");
  await type(/^Client contact/, "acme@sample.test");
  await type("Subject", "A cot in the room");
  await press("High", "radio");
  await press(/^Linked reservation/);
  await press(new RegExp(number));
  await press("Create request");

  await expectText("Open");
  expect(server.world.requests).toMatchObject([{ status: "open", priority: "high" }]);
  await press(/Grand Cœur/);
  expect(button("Copy the booking number")).toBeOnTheScreen();
});

test("the only admin cannot become an agent, and is told why", async () => {
  await openTab("Company", people.admin);
  await press(/Users/);
  await press(/ada@sample.test/);
  await press(/Change role/);
  await press("Make agent");

  await expectText(/needs at least one active admin/);
});

test("offline, Search is disabled and loaded reservations stay readable", async () => {
  await book();
  await openTab("Reservations");
  await expectText(/Greta Guest/);
  server.force("unreachable");
  await setOnline(false);

  await press("Search", "tab");
  await type("Destination", "Paris");
  await expectText("Offline");
  expect(button("Search")).toBeDisabled();
  expect(server.callsTo(searchHotels)).toEqual([]);

  await press(/^Reservations/, "tab");
  await expectText(/Greta Guest/);
});
