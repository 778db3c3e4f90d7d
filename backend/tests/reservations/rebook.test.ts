import { DAY, HOUR } from "@staydesk/domain/common/dates";
import { describe, expect, test } from "vitest";
import { reserve, roomsLeft, startAgency } from "../support/bookings";
import { namesOf } from "../catalog/support";
import { addHotel, addOffer } from "../support/catalog";
import { noticesOf } from "../support/requests";

const DAY_LATER = { checkIn: "2027-03-11", checkOut: "2027-03-13" };

const rebook = (user, { id, version, offerId }, body = {}) =>
  user.post(`/reservations/${id}/rebook`, {
    version,
    offerId,
    ...DAY_LATER,
    expectedTotal: "200.00",
    ...body,
  });

describe("rebooking", () => {
  test("over its own last room carries everything across, and the two point at each other", async () => {
    const { agent, colleague, offer } = await startAgency({ offer: { allotment: 1 } });
    const old = await reserve(agent, offer, { clientReference: "PO-7", notes: "Cot" });
    const preview = await colleague.get(`/reservations/${old.id}/offers`, DAY_LATER);
    expect(preview.body.offers).toMatchObject([{ id: offer.id, total: "200.00" }]);

    const { status, body: next } = await rebook(colleague, old);
    expect(status).toBe(201);
    expect(next).toMatchObject({
      ...DAY_LATER,
      status: "confirmed",
      createdBy: agent.id,
      ownerId: agent.id,
      history: [{ byUser: colleague.id }],
      guests: old.guests,
      clientReference: "PO-7",
      notes: "Cot",
      rebookedFrom: { id: old.id },
    });
    expect((await agent.get(`/reservations/${old.id}`)).body).toMatchObject({
      status: "cancelled",
      rebookedTo: { id: next.id, number: next.number },
    });
    expect(await roomsLeft(agent, offer, { checkOut: "2027-03-11" })).toBe(1);
    expect(await roomsLeft(agent, offer, DAY_LATER)).toBe(0);
    expect(await noticesOf(agent)).toMatchObject([{ subjectId: old.id, detail: "rebooked" }]);
  });

  test.each([
    ["price_changed", { expectedTotal: "190.00" }],
    ["unavailable", { checkOut: "2027-03-25" }],
    ["version_conflict", { version: 2 }],
  ])("refused as %s leaves the old stay untouched", async (code, fault) => {
    const { agent, offer } = await startAgency();
    const old = await reserve(agent, offer);
    expect((await rebook(agent, old, fault)).body.code).toBe(code);
    expect((await agent.get("/reservations")).body.items).toMatchObject([
      { id: old.id, version: 1 },
    ]);
    expect(await roomsLeft(agent, offer)).toBe(4);
  });

  test("at another hotel puts the old room back in search, and drops a quoted price", async () => {
    const { server, agent, hotel, offer } = await startAgency({ offer: { allotment: 1 } });
    const other = await addOffer(server, await addHotel(server, { name: "Other" }), {
      allotment: 1,
    });
    const old = await reserve(agent, offer, { sellingPrice: "250" });
    expect(await namesOf(agent)).toEqual(["Other"]);

    const { checkIn, checkOut } = old;
    const { body } = await rebook(agent, old, { offerId: other.id, checkIn, checkOut });
    expect(body.sellingPrice).toBe("200.00");
    expect(await namesOf(agent)).toEqual([hotel.name]);
    const preview = await agent.get(`/reservations/${old.id}/offers`, { checkIn, checkOut });
    expect(preview.body.offers).toMatchObject([{ roomsLeft: 1 }]);
  });

  test("keeps a private reservation private, and never names it to a colleague", async () => {
    const { agent, colleague, offer } = await startAgency();
    const old = await reserve(agent, offer, { visibility: "own" });
    const { body: next } = await rebook(agent, old);
    expect(next.visibility).toBe("own");

    await agent.patch(`/reservations/${next.id}`, { version: 1, visibility: "company" });
    const { body } = await colleague.get(`/reservations/${next.id}`);
    expect(body.rebookedFrom).toEqual({ private: true });
  });

  test("takes a selling price only from the owner or an admin", async () => {
    const { agent, colleague, offer } = await startAgency();
    const old = await reserve(agent, offer);
    const priced = { sellingPrice: "230" };

    expect((await rebook(colleague, old, priced)).body.code).toBe("admin_required");
    expect((await rebook(agent, old, priced)).body.sellingPrice).toBe("230.00");
  });

  test.each([{ checkIn: "2027-02-28" }, { sellingPrice: "230.001" }])(
    "names the fault in %o before any rule refuses",
    async (fault) => {
      const { agent, offer } = await startAgency({ offer: { refundable: false } });
      const { body } = await rebook(agent, await reserve(agent, offer), fault);
      expect(body.code).toBe("invalid_input");
      expect(Object.keys(body.fields)).toEqual(Object.keys(fault));
    }
  );

  test("works only where Cancel would", async () => {
    const { server, agent, offer } = await startAgency({ offer: { refundable: false } });
    const [first, second] = [await reserve(agent, offer), await reserve(agent, offer)];
    expect((await rebook(agent, first)).body.code).toBe("charge_not_accepted");
    expect((await rebook(agent, first, { acceptCharge: true })).status).toBe(201);
    expect((await agent.get(`/reservations/${first.id}`)).body.cancellationCharge).toBe("200.00");

    server.setTime("2027-03-11T10:00:00.000Z");
    expect((await rebook(agent, second, { acceptCharge: true })).body.code).toBe("too_late");
  });

  test("a hold gives a new hold, on an offer that can be held, until it has expired", async () => {
    const { server, agent, hotel, offer } = await startAgency();
    const { id: offerId } = await addOffer(server, hotel, { refundable: false });
    const held = await reserve(agent, offer, { hold: true });
    server.advance(HOUR);
    expect((await rebook(agent, held, { offerId })).body.code).toBe("not_holdable");

    const { body: next } = await rebook(agent, held);
    expect(next).toMatchObject({ status: "pending", holdExpiresAt: "2027-03-02T11:00:00.000Z" });
    server.advance(DAY);
    expect((await rebook(agent, next)).body.code).toBe("invalid_state");
  });

  test("keeps a quoted price for the same stay, and not for other dates", async () => {
    const { server, agent, hotel, offer } = await startAgency();
    const cheaper = await addOffer(server, hotel, { supplier: "Beta", rates: ["90", "90", "90"] });
    const old = await reserve(agent, offer, { sellingPrice: "250" });
    const sameStay = { checkIn: old.checkIn, checkOut: old.checkOut, offerId: cheaper.id };

    const { body: next } = await rebook(agent, old, { ...sameStay, expectedTotal: "180.00" });
    expect(next).toMatchObject({ totalPrice: "180.00", sellingPrice: "250.00" });
    expect((await rebook(agent, next, { expectedTotal: "180.00" })).body.sellingPrice).toBe(
      "180.00"
    );
  });
});
