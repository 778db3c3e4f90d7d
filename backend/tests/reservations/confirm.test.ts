import { describe, expect, test } from "vitest";
import { bookingOf, leadGuests, reserve, roomsLeft, startAgency } from "../support/bookings";
import { addHotel, addOffer, setRates } from "../support/catalog";
import { addCompany } from "../support/people";

const THREE_NIGHTS = { checkOut: "2027-03-13" };
const COMPANION = { roomIndex: 0, fullName: "Cal Companion", isLead: false };

describe("confirming", () => {
  test("takes the rooms, freezes the terms and starts the history", async () => {
    const { server, agent, offer } = await startAgency({ offer: { freeCancelDays: 2 } });
    const { id, number } = await reserve(agent, offer, { clientReference: " PO-7 " });
    await setRates(server, offer, { rates: ["150", "150"], freeCancelDays: 9 });

    expect(number).toMatch(/^[2-9B-DF-HJ-NP-TV-XZ]{8}$/);
    expect(await roomsLeft(agent, offer)).toBe(4);
    expect((await agent.get(`/reservations/${id}`)).body).toMatchObject({
      status: "confirmed",
      totalPrice: "200.00",
      freeCancelUntil: "2027-03-08",
      clientReference: "PO-7",
      nights: [
        { date: "2027-03-10", rate: "100.00" },
        { date: "2027-03-11", rate: "100.00" },
      ],
      history: [{ fromStatus: null, toStatus: "confirmed", byUser: agent.id }],
    });
  });

  test.each([
    ["EUR", ["100.10", "100.20", "100.30"], 3, "901.80"],
    ["KWD", ["42.755", "42.755", "42.755"], 2, "256.530"],
    ["JPY", ["10000", "10000", "10000"], 1, "30000"],
  ])("totals %s exactly", async (currency, rates, rooms, expectedTotal) => {
    const { agent, offer } = await startAgency({ offer: { currency, rates } });
    const booked = await reserve(agent, offer, { ...THREE_NIGHTS, rooms, expectedTotal });
    expect(booked.totalPrice).toBe(expectedTotal);
  });

  test("adds the default markup, rounded half up once", async () => {
    const options = { company: { defaultMarkup: 1250 }, offer: { rates: ["100.02", "100.02"] } };
    const { agent, offer } = await startAgency(options);
    expect((await reserve(agent, offer, { expectedTotal: "200.04" })).sellingPrice).toBe("225.05");
  });

  test.each([
    ["higher", { rates: ["110", "100"] }, "210.00", "2027-03-10"],
    ["lower", { rates: ["90", "100"] }, "190.00", "2027-03-10"],
    ["stricter", { freeCancelDays: 3 }, "200.00", "2027-03-07"],
  ])("books nothing when the terms became %s", async (_, change, total, freeCancelUntil) => {
    const { server, agent, offer } = await startAgency();
    await setRates(server, offer, change);
    const shown = bookingOf(offer, { expectedFreeCancelUntil: "2027-03-10" });

    expect(await agent.post("/reservations", shown)).toMatchObject({
      status: 409,
      body: { code: "price_changed", total, freeCancelUntil },
    });
    expect((await agent.get("/reservations")).body.items).toEqual([]);
    expect(await roomsLeft(agent, offer)).toBe(5);
  });

  test("takes the longest stay for the largest party", async () => {
    const { agent, offer } = await startAgency({
      offer: { rates: Array(30).fill("1"), allotment: 9 },
    });
    const guests = [...leadGuests(9), COMPANION, COMPANION, COMPANION];
    const stay = { checkOut: "2027-04-09", rooms: 9, adults: 4, guests, expectedTotal: "270" };
    expect((await reserve(agent, offer, stay)).nights).toHaveLength(30);
  });

  test("does not need the check-out night", async () => {
    const { server, agent, offer } = await startAgency();
    await setRates(server, offer, { from: "2027-03-12", rates: ["100"], allotment: 0 });
    await reserve(agent, offer);
    const longer = bookingOf(offer, { ...THREE_NIGHTS, expectedTotal: "300.00" });
    expect((await agent.post("/reservations", longer)).body.code).toBe("unavailable");
  });

  test.each([
    ["an unpriced night", { rates: ["100", null, "100"] }],
    ["a room too small", { maxAdults: 1 }],
  ])("is unavailable with %s", async (_, options) => {
    const { agent, offer } = await startAgency({ offer: options });
    expect((await agent.post("/reservations", bookingOf(offer))).body.code).toBe("unavailable");
  });

  test("goes by the hotel's day", async () => {
    const { server, agent, offer } = await startAgency({ now: "2027-03-11T03:00:00.000Z" });
    const losAngeles = await addHotel(server, { timezone: "America/Los_Angeles" });
    await reserve(agent, await addOffer(server, losAngeles));
    expect(await agent.post("/reservations", bookingOf(offer))).toMatchObject({
      status: 400,
      body: { fields: { checkIn: "Check-in must be today or later" } },
    });
  });

  test("counts one night across a clock change", async () => {
    const { server, agent } = await startAgency();
    const berlin = await addHotel(server, { timezone: "Europe/Berlin" });
    const offer = await addOffer(server, berlin, { from: "2027-10-30" });
    const stay = { checkIn: "2027-10-31", checkOut: "2027-11-01", expectedTotal: "100" };
    expect((await reserve(agent, offer, stay)).nights).toEqual([
      { date: "2027-10-31", rate: "100.00" },
    ]);
  });

  test("sells the last five rooms once among 100 confirms from two companies", async () => {
    const { server, agent, offer } = await startAgency();
    const rival = (await addCompany(server)).agent;
    const replies = await Promise.all(
      Array.from({ length: 100 }, (_, n) =>
        (n % 2 ? agent : rival).post("/reservations", bookingOf(offer))
      )
    );
    expect(replies.filter(({ status }) => status === 201)).toHaveLength(5);
    expect(replies.filter(({ body }) => body.code === "unavailable")).toHaveLength(95);
  });

  test.each([
    ["checkOut", { checkOut: "2027-03-10" }],
    ["checkOut", { checkOut: "2027-04-10" }],
    ["checkIn", { checkIn: "2027-02-30" }],
    ["rooms", { rooms: 10, guests: leadGuests(9) }],
    ["adults", { adults: 0 }],
    ["expectedTotal", { expectedTotal: 200 }],
    ["guests", { rooms: 2, guests: leadGuests(1) }],
    ["guests", { guests: [...leadGuests(1), ...leadGuests(1)] }],
    ["guests", { guests: [...leadGuests(1), COMPANION, COMPANION] }],
    ["guests", { guests: [...leadGuests(1), { ...COMPANION, roomIndex: 1 }] }],
    ["guests.0.fullName", { guests: leadGuests(1, "  ") }],
    ["notes", { notes: "a\u0000b" }],
    ["sellingPrice", { sellingPrice: "250.001" }],
  ])("names a bad %s and changes nothing", async (field, fault) => {
    const { agent, offer } = await startAgency();
    const { status, body } = await agent.post("/reservations", bookingOf(offer, fault));
    expect(status).toBe(400);
    expect(Object.keys(body.fields)).toContain(field);
    expect(await roomsLeft(agent, offer)).toBe(5);
  });

  test("names bad input before a rule refuses", async () => {
    const { agent, offer } = await startAgency({ offer: { allotment: 0 } });
    const { body } = await agent.post("/reservations", bookingOf(offer, { sellingPrice: "0" }));
    expect(body.fields).toHaveProperty("sellingPrice");
  });
});
