import { getRebookOffers, rebookReservation } from "@staydesk/domain/reservations/endpoints";
import { screen } from "@testing-library/react-native";
import { priced } from "../../support/standIn/catalog";
import { book, sampleBooking } from "../../support/standIn/reservations";
import { createStandIn } from "../../support/standIn/standIn";
import { hotels, inDays, offers } from "../../support/standIn/world";
import { button, expectText, pickDate, press } from "../../support/steps";
import { nonRefundable, openReservation } from "./openReservation";

function rebookingServer() {
  const server = createStandIn();
  server.on(getRebookOffers, ({ world, query }) => ({
    hotel: hotels.grand,
    offers: world.offers
      .filter(({ hotelId }) => hotelId === hotels.grand.id)
      .map((offer) => priced(world, offer, { ...query, rooms: 1, adults: 2 })),
  }));
  server.on(rebookReservation, (context) =>
    book({ ...context, body: sampleBooking({ ...context.body, notes: "", clientReference: "" }) })
  );
  return server;
}

const offerFrom = (supplier) => new RegExp(`^Select ${supplier}`);

test("a price drop opens the comparison in one tap, and rebooks at the old selling price", async () => {
  const priceDrop = {
    offerId: offers.flexible.id,
    supplier: "Alpha Beds",
    total: "330.00",
    saving: "30.00",
    freeCancelUntil: inDays(28),
  };
  const { server } = await openReservation({ server: rebookingServer(), stored: { priceDrop } });
  server.world.offers[0].rate = 11000;

  await press("Rebook and save");
  await expectText("Saving");
  await expectText("EUR 30.00");
  await expectText("Selling price 330.00");
  await press("Keep the selling price at EUR 360.00", "checkbox");
  await press("Confirm rebooking");
  await expectText(server.world.reservations[0].number);
  expect(server.callsTo(rebookReservation)).toMatchObject([
    { body: { version: 1, expectedTotal: "330.00", sellingPrice: "360.00", acceptCharge: false } },
  ]);
});

test("new dates keep the length of stay, and a charged swap needs the extra confirmation", async () => {
  const { server } = await openReservation({
    server: rebookingServer(),
    booking: nonRefundable,
    path: "/amend",
  });
  await press("Rebook");
  await expectText("Cancelling costs EUR 300.00");
  expect(screen.queryByText("EUR 60.00 more")).toBeNull();
  expect(screen.queryByRole("button", { name: offerFrom("Beta Rooms") })).toBeNull();

  await pickDate("Check-in", inDays(40));
  await press(offerFrom("Beta Rooms"));
  await expectText("Extra cost");
  expect(button("Confirm rebooking")).toBeDisabled();
  await press("I accept the charge of EUR 300.00", "checkbox");
  await press("Confirm rebooking");
  expect(server.callsTo(rebookReservation)).toMatchObject([
    { body: { checkIn: inDays(40), checkOut: inDays(43), acceptCharge: true } },
  ]);
});

test("a hold is only moved to an offer that can be held", async () => {
  await openReservation({
    server: rebookingServer(),
    booking: { hold: true },
    path: `/rebook?checkIn=${inDays(40)}&checkOut=${inDays(42)}`,
  });
  await expectText("EUR 120.00 less");
  await press(offerFrom("Alpha Beds"));
  expect(button("Hold instead")).toBeEnabled();
  expect(screen.queryByText("Beta Rooms", { includeHiddenElements: true })).toBeNull();
});
