import {
  createReservation,
  editReservation,
  getRebookOffers,
  rebookReservation,
} from "@staydesk/domain/reservations/endpoints";
import { screen } from "@testing-library/react-native";
import { device } from "../../support/device";
import { renderApp, setOnline } from "../../support/renderApp";
import { priced } from "../../support/standIn/catalog";
import { book, sampleBooking } from "../../support/standIn/reservations";
import { createStandIn } from "../../support/standIn/standIn";
import { hotels, inDays, offers, people } from "../../support/standIn/world";
import { button, expectText, press, type } from "../../support/steps";

/** The app on a reservation that the agent has made. `stored` overrides what the server keeps. */
async function openReservation({ booking, stored, user, path = "" } = {}) {
  const server = createStandIn();
  const { id } = await server.as(people.agent)(createReservation, { body: sampleBooking(booking) });
  const [record] = server.world.reservations;
  Object.assign(record, stored);
  await renderApp({ server, user, url: `/reservations/${id}${path}` });
  return { server, record };
}

const nonRefundable = { offerId: offers.cheapest.id, expectedTotal: "300.00" };

test("a charged cancellation names its cost and needs the extra confirmation", async () => {
  const { record } = await openReservation({ booking: nonRefundable });
  await press("Cancel");
  await expectText("Cancelling costs EUR 300.00");
  expect(button("Cancel reservation")).toBeDisabled();

  await press("I accept the charge of EUR 300.00", "checkbox");
  await press("Cancel reservation");
  await expectText("Cancelled with a charge of EUR 300.00");
  expect(record.status).toBe("cancelled");
});

test("after check-in day Cancel is disabled with the reason, and the voucher still shares", async () => {
  await openReservation({ stored: { checkIn: inDays(-2) } });
  await expectText("A reservation cannot be cancelled after check-in day");
  expect(button("Cancel")).toBeDisabled();
  await press("Voucher");
  expect(device.shared).toEqual([expect.stringContaining("voucher.pdf")]);
});

test("offline, a reservation stays readable and cannot be changed", async () => {
  const { record } = await openReservation();
  await expectText(record.number);
  await setOnline(false);
  await expectText("This needs a connection");
  expect(button("Amend")).toBeDisabled();
  expect(button("Cancel")).toBeDisabled();
});

test("a hold counts down, has no voucher, and is released free", async () => {
  await openReservation({ booking: { hold: true } });
  await expectText(/^Held for another 23 h 59 min$/);
  expect(screen.queryByRole("button", { name: "Voucher" })).toBeNull();
  await press("Release");
  await press("Release hold");
  await expectText("Cancelled free of charge");
});

test("a colleague's change is shown, and what was typed can be put back", async () => {
  const { server, record } = await openReservation({ path: "/amend" });
  await type("Notes", "Late arrival");
  await server.as(people.admin)(editReservation, {
    params: { id: record.id },
    body: { version: 1, notes: "Cot needed", clientReference: "PO-7" },
  });
  await press("Save");
  await expectText("Changed by a colleague");
  await expectText("Notes: Late arrival");
  expect(screen.getByLabelText("Notes")).toHaveDisplayValue("Cot needed");

  await press("Use my changes");
  await press("Save");
  expect(record).toMatchObject({ notes: "Late arrival", clientReference: "PO-7", version: 3 });
});

test("a colleague may amend, but only the owner or an admin sets the selling price", async () => {
  await openReservation({ path: "/amend", user: people.colleague });
  expect(await screen.findByLabelText("Lead guest")).toHaveDisplayValue("Greta Guest");
  expect(screen.queryByLabelText("Selling price")).toBeNull();
});

test("a price drop opens the comparison in one tap, and rebooks", async () => {
  const drop = {
    supplier: "Alpha Beds",
    total: "330.00",
    saving: "30.00",
    freeCancelUntil: inDays(28),
  };
  const { server, record } = await openReservation({
    stored: { priceDrop: { ...drop, offerId: offers.flexible.id } },
  });
  server.world.offers[0].rate = 11000;
  server.on(getRebookOffers, ({ world }) => ({
    hotel: hotels.grand,
    offers: [priced(world, world.offers[0], record)],
  }));
  server.on(rebookReservation, (context) =>
    book({ ...context, body: sampleBooking({ ...context.body, notes: "", clientReference: "" }) })
  );

  await press("Rebook and save");
  await expectText("Saving");
  await expectText("EUR 30.00");
  await press("Confirm rebooking");
  await expectText(server.world.reservations[0].number);
  expect(server.callsTo(rebookReservation)).toMatchObject([
    { body: { version: 1, expectedTotal: "330.00", acceptCharge: false } },
  ]);
});
