import { STAY } from "../../support/bookings";
import { privateRequest, privateReservation } from "../records";

const optionOf = ({ offer }) => ({ offerId: offer.id, ...STAY });

const onShortlist = (body) => async (world) => {
  const { id } = await privateRequest(world);
  const { options } = (await world.owner.post(`/requests/${id}/shortlist`, optionOf(world))).body;
  return { params: { id, optionId: options[0].id }, body: body?.(world) };
};

const onReservation = async (world) => ({ params: await privateReservation(world) });
const inMarch = () => ({ params: { month: "2027-03" } });

export const rows = {
  "GET /requests/:id/shortlist": ["privateRecord", onShortlist()],
  "POST /requests/:id/shortlist": [
    "privateRecord",
    onShortlist((world) => ({ ...optionOf(world), rooms: 2 })),
  ],
  "PATCH /requests/:id/shortlist": [
    "privateRecord",
    onShortlist(() => ({ version: 1, markup: "5" })),
  ],
  "DELETE /requests/:id/shortlist/:optionId": ["privateRecord", onShortlist()],
  "GET /requests/:id/quote": ["privateRecord", onShortlist()],
  "GET /reservations/:id/voucher": ["privateRecord", onReservation],
  "GET /reservations/:id/calendar": ["privateRecord", onReservation],
  "GET /reservations/attention": ["member"],
  "GET /reservations/export": ["member"],
  "GET /statements/:month": ["member", inMarch],
  "GET /statements/:month/export": ["member", inMarch],
};
