import { expect } from "vitest";
import { addHotel, addOffer } from "./catalog";
import { addCompany } from "./people";
import { startServer } from "./server";

export const STAY = { checkIn: "2027-03-10", checkOut: "2027-03-12", rooms: 1, adults: 2 };

export const leadGuests = (rooms, fullName = "Gwen Guest") =>
  Array.from({ length: rooms }, (_, roomIndex) => ({ roomIndex, fullName, isLead: true }));

/** The body of `POST /reservations` for `STAY` at the default offer's price. */
export const bookingOf = (offer, overrides = {}) => ({
  offerId: offer.id,
  ...STAY,
  expectedTotal: "200.00",
  guests: leadGuests(overrides.rooms ?? 1),
  visibility: "company",
  ...overrides,
});

export async function reserve(user, offer, overrides) {
  const { status, body } = await user.post("/reservations", bookingOf(offer, overrides));
  expect({ status, body }).toMatchObject({ status: 201 });
  return body;
}

export async function roomsLeft(user, offer, stay = {}) {
  const { body } = await user.get(`/hotels/${offer.hotelId}/offers`, { ...STAY, ...stay });
  return body.offers.find(({ id }) => id === offer.id)?.roomsLeft ?? 0;
}

/** A server with one company, and one hotel in Paris with one offer. */
export async function startAgency({
  offer: offerOptions = {},
  company: columns = {},
  ...options
} = {}) {
  const server = await startServer(options);
  const company = await addCompany(server, columns);
  const hotel = await addHotel(server);
  const offer = await addOffer(server, hotel, offerOptions);
  const { admin, agent, colleague } = company;
  return { server, company, admin, agent, colleague, hotel, offer };
}
