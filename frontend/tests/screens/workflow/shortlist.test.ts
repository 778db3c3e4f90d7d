import { createRequest } from "@staydesk/domain/requests/endpoints";
import { addOption, getShortlist } from "@staydesk/domain/workflow/endpoints";
import { screen } from "@testing-library/react-native";
import { navigationRef } from "@/navigation/navigate";
import { device } from "../../support/device";
import { renderApp, setOnline } from "../../support/renderApp";
import { sampleRequest } from "../../support/standIn/requests";
import { createStandIn } from "../../support/standIn/standIn";
import { byId, inDays, offers, people } from "../../support/standIn/world";
import { button, press, type } from "../../support/steps";

const STAY = { checkIn: inDays(30), checkOut: inDays(33), rooms: 1, adults: 2 };

/** Opens a shortlist of `listed`, after `meanwhile` has happened to the suppliers' offers. */
async function openShortlist(listed, meanwhile) {
  const server = createStandIn();
  const call = server.as(people.agent);
  const { id } = await call(createRequest, { body: sampleRequest() });
  for (const offer of listed) {
    await call(addOption, { params: { id }, body: { offerId: offer.id, ...STAY } });
  }
  meanwhile?.((offer) => byId(server.world.offers, offer.id));
  await renderApp({ server, url: `/requests/${id}/shortlist` });
  return { server, requestId: id };
}

test("an empty shortlist leads to a search for its request", async () => {
  const { requestId } = await openShortlist([]);
  expect(screen.queryByRole("button", { name: "Share quote" })).toBeNull();
  await press("Find hotels");
  expect(navigationRef.getCurrentRoute()).toMatchObject({ name: "Search", params: { requestId } });
  expect(await screen.findByText("For Acme Tools")).toBeOnTheScreen();

  await press("Dismiss");
  expect(screen.queryByText("For Acme Tools")).toBeNull();
  expect(navigationRef.getCurrentRoute().params.requestId).toBeUndefined();
});

test("a markup sets the selling price, which the quote and a hold then carry", async () => {
  const { server, requestId } = await openShortlist([offers.flexible, offers.cheapest]);
  await press("Markup 0%");
  await type("Percentage", "101");
  expect(button("Save")).toBeDisabled();
  await type("Percentage", "12,5");
  await press("Save");
  expect(screen.getByText("EUR 405.00")).toBeOnTheScreen();
  expect(screen.getByText("Net 360.00 · margin 45.00")).toBeOnTheScreen();

  await press("Share quote");
  expect(device.shared).toHaveLength(1);

  expect(screen.queryByRole("button", { name: "Hold option 2" })).toBeNull();
  await press("Hold option 1");
  await press("Hold");
  expect(server.world.reservations).toMatchObject([
    { requestId, status: "pending", totalPrice: "360.00", sellingPrice: "405.00" },
  ]);
});

test("what changed or went is marked, and a price moves only when the agent says so", async () => {
  await openShortlist([offers.flexible, offers.petit], (stored) => {
    stored(offers.flexible).rate = 13000;
    stored(offers.petit).allotment = 0;
  });
  expect(screen.getByText("Net up by EUR 30.00")).toBeOnTheScreen();
  expect(screen.getByText("Net 390.00 · margin -30.00")).toBeOnTheScreen();
  expect(screen.getByText("No longer available")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Book option 2" })).toBeNull();

  await press("Update prices");
  await press("Remove option 2");
  await press("Remove");
  expect(screen.getByText("EUR 390.00")).toBeOnTheScreen();
  expect(screen.queryByText(/Net up|No longer available/)).toBeNull();
});

test("offline, the shortlist stays readable and its actions wait", async () => {
  const { server } = await openShortlist([offers.flexible]);
  await setOnline(false);
  expect(screen.getByText("EUR 360.00")).toBeOnTheScreen();
  for (const name of ["Share quote", "Book option 1", "Markup 0%"]) {
    expect(button(name)).toBeDisabled();
  }

  const checks = server.callsTo(getShortlist).length;
  await setOnline(true);
  expect(server.callsTo(getShortlist).length).toBeGreaterThan(checks);
});
