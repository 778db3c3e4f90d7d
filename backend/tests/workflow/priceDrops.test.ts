import { expect, test, vi } from "vitest";
import { checkPrices } from "#core/reservations/priceDrops";
import { reserve, STAY, startAgency } from "../support/bookings";
import { addOffer, setRates } from "../support/catalog";
import { countOf } from "./support";

const CHEAPER = { supplier: "Beta", rates: ["90", "90"], freeCancelDays: 2 };

/** A stay for 200.00 that cancels free through 8 March. */
async function startWatching(offerOptions = {}) {
  const agency = await startAgency({ offer: { freeCancelDays: 2, ...offerOptions } });
  const { server, agent, offer } = agency;
  const stay = await reserve(agent, offer);

  async function seen() {
    const { priceDrop } = (await agent.get(`/reservations/${stay.id}`)).body;
    const { items } = (await agent.get("/reservations", { q: stay.number })).body;
    expect(items[0].priceDrop).toEqual(priceDrop);
    expect(await countOf(agent, "priceDrops", { scope: "mine" })).toBe(priceDrop ? 1 : 0);
    return priceDrop;
  }
  /** The drop on the detail, the list and the card: the same before and after the job stores it. */
  async function drop() {
    const before = await seen();
    await server.runJobs();
    expect(await seen()).toEqual(before);
    return before;
  }
  return { ...agency, stay, drop };
}

test("the cheapest like offer from any supplier shows, and Rebook takes it", async () => {
  const { server, agent, hotel, stay, drop } = await startWatching();
  expect(await drop()).toBeNull();
  await addOffer(server, hotel, { ...CHEAPER, supplier: "Gamma", rates: ["100", "99.99"] });
  expect(await drop()).toMatchObject({ saving: "0.01" });
  const { id: offerId } = await addOffer(server, hotel, { ...CHEAPER, roomType: "DOUBLE" });
  const found = await drop();
  expect(found).toMatchObject({ offerId, supplier: "Beta", total: "180.00", saving: "20.00" });

  const rebooking = { ...STAY, version: stay.version, offerId, expectedTotal: found.total };
  const { body } = await agent.post(`/reservations/${stay.id}/rebook`, rebooking);
  expect(body).toMatchObject({ totalPrice: "180.00", priceDrop: null });
  expect(await drop()).toBeNull();
});

test.each([
  { rates: ["100", "100"] },
  { roomType: "Twin" },
  { board: "RO" },
  { currency: "USD" },
  { refundable: false },
  { freeCancelDays: 3 },
  { maxAdults: 1 },
  { allotment: 0 },
])("an offer with %o is no drop", async (difference) => {
  const { server, hotel, drop } = await startWatching();
  await addOffer(server, hotel, { ...CHEAPER, ...difference });
  expect(await drop()).toBeNull();
});

test("the reservation's own last room counts when its own rate falls", async () => {
  const { server, offer, drop } = await startWatching({ allotment: 1 });
  await setRates(server, offer, { ...CHEAPER, allotment: 1 });
  expect(await drop()).toMatchObject({ offerId: offer.id });
});

test("a stored drop goes at once when someone takes the last cheap room", async () => {
  const { server, colleague, hotel, drop } = await startWatching();
  const cheaper = await addOffer(server, hotel, { ...CHEAPER, allotment: 1 });
  expect(await drop()).not.toBeNull();
  await reserve(colleague, cheaper, { expectedTotal: "180.00" });
  expect(await drop()).toBeNull();
});

test("a drop ends with free cancellation", async () => {
  const { server, hotel, drop } = await startWatching();
  await addOffer(server, hotel, CHEAPER);
  server.setTime("2027-03-08T22:59:59.999Z");
  expect(await drop()).not.toBeNull();
  server.advance(1);
  expect(await drop()).toBeNull();
});

test("every drop counts at once, however many stays wait for the job", async () => {
  const { server, agent, hotel, offer } = await startAgency({ offer: { allotment: 60 } });
  for (let count = 0; count < 45; count++) await reserve(agent, offer);
  await addOffer(server, hotel, { ...CHEAPER, freeCancelDays: 0 });
  expect(await countOf(agent, "priceDrops")).toBe(45);
});

test("a hotel that changes while the job prices its stays is not taken as checked", async () => {
  const { server, hotel, drop } = await startWatching();
  const transaction = server.db.transaction.bind(server.db);
  vi.spyOn(server.db, "transaction").mockReturnValueOnce({
    async execute(store) {
      await addOffer(server, hotel, CHEAPER);
      return transaction().execute(store);
    },
  });
  await checkPrices(server.platform);
  expect(await drop()).toMatchObject({ saving: "20.00" });
});
