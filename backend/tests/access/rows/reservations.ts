import { randomUUID } from "node:crypto";
import { bookingOf, STAY } from "../../support/bookings";
import { privateReservation } from "../records";

const dates = { checkIn: STAY.checkIn, checkOut: STAY.checkOut };

const changing = (fields, booking) => async (world) => ({
  params: await privateReservation(world, booking),
  body: { version: 1, ...fields?.(world) },
});

const reading = (query) => async (world) => ({ params: await privateReservation(world), query });

export const rows = {
  "GET /reservations": ["member"],
  "POST /reservations": ["member", ({ offer }) => ({ body: bookingOf(offer) })],
  "GET /reservations/attempts/:key": [
    "personalRecord",
    async ({ owner, offer }) => {
      const key = randomUUID();
      await owner.post("/reservations", bookingOf(offer), { "idempotency-key": key });
      return { params: { key } };
    },
  ],
  "GET /reservations/:id": ["privateRecord", reading()],
  "GET /reservations/:id/offers": ["privateRecord", reading(dates)],
  "PATCH /reservations/:id": ["privateRecord", changing(() => ({ notes: "Late arrival" }))],
  "POST /reservations/:id/cancel": ["privateRecord", changing()],
  "POST /reservations/:id/confirm": [
    "privateRecord",
    changing(() => ({ expectedTotal: "200.00" }), { hold: true }),
  ],
  "POST /reservations/:id/rebook": [
    "privateRecord",
    changing(({ offer }) => ({
      offerId: offer.id,
      checkIn: "2027-03-11",
      checkOut: "2027-03-13",
      expectedTotal: "200.00",
    })),
  ],
  // Last, because it moves the clock to the stay.
  "POST /reservations/:id/no-show": [
    "privateRecord",
    async (world) => {
      world.server.setTime("2027-03-10T10:00Z");
      const call = await changing(() => ({ noShow: true }))(world);
      world.server.setTime("2027-03-11T10:00Z");
      return call;
    },
  ],
};
