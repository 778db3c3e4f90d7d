import { DAY } from "@staydesk/domain/common/dates";
import { describe, expect, test } from "vitest";
import { bookingOf, reserve, roomsLeft, startAgency, STAY } from "../support/bookings";
import { namesOf } from "../catalog/support";
import { addHotel, addOffer, setRates } from "../support/catalog";

const hold = (user, offer, overrides = {}) => reserve(user, offer, { hold: true, ...overrides });

const confirm = (user, { id, version }, expectedTotal = "200.00", expectedFreeCancelUntil) =>
  user.post(`/reservations/${id}/confirm`, { version, expectedTotal, expectedFreeCancelUntil });

describe("a hold", () => {
  test("takes its rooms, which then count as available to it alone", async () => {
    const { agent, offer } = await startAgency({ offer: { allotment: 1 } });
    const held = await hold(agent, offer);

    expect(held).toMatchObject({ status: "pending", holdExpiresAt: "2027-03-02T10:00:00.000Z" });
    expect((await agent.post("/reservations", bookingOf(offer))).body.code).toBe("unavailable");
    expect((await confirm(agent, held)).body).toMatchObject({
      status: "confirmed",
      holdExpiresAt: null,
    });
    expect(await roomsLeft(agent, offer)).toBe(0);
  });

  test("ends with free cancellation if that comes sooner", async () => {
    const { agent, offer } = await startAgency({ offer: { freeCancelDays: 9 } });
    expect((await hold(agent, offer)).holdExpiresAt).toBe("2027-03-01T23:00:00.000Z");
  });

  test("can be taken until free cancellation ends, and released free even after", async () => {
    const options = { now: "2027-03-01T22:59:59.999Z", offer: { freeCancelDays: 9 } };
    const { server, agent, offer } = await startAgency(options);
    const { id, version } = await hold(agent, offer);
    server.advance(1);

    const late = await agent.post("/reservations", bookingOf(offer, { hold: true }));
    expect(late.body.code).toBe("not_holdable");
    const released = await agent.post(`/reservations/${id}/cancel`, { version });
    expect(released.body.cancellationCharge).toBe("0.00");
  });

  test("gives its room back to search when it expires", async () => {
    const { server, agent, offer } = await startAgency({ offer: { allotment: 1 } });
    await hold(agent, offer);
    expect(await namesOf(agent)).toEqual([]);
    server.advance(DAY);
    await server.runJobs();
    expect(await namesOf(agent)).toHaveLength(1);
  });

  test("is confirmed once, on the terms of that moment, and then lasts through its stay", async () => {
    const { server, agent, offer } = await startAgency();
    const held = await hold(agent, offer);
    await setRates(server, offer, { rates: ["110", "110"], freeCancelDays: 3 });

    const { body } = await confirm(agent, held, "220.00", "2027-03-07");
    expect(body).toMatchObject({ totalPrice: "220.00", freeCancelUntil: "2027-03-07" });
    expect(body.history.at(-1).changes).toEqual(["totalPrice"]);
    expect((await confirm(agent, body)).body.code).toBe("invalid_state");

    server.setTime("2027-03-12T22:59:59.999Z");
    await server.runJobs();
    expect((await agent.get(`/reservations/${held.id}`)).body.status).toBe("confirmed");
  });

  test.each([{ refundable: false }, { freeCancelDays: 10 }])("is refused on %o", async (terms) => {
    const { agent, offer } = await startAgency({ offer: terms });
    const { body } = await agent.post("/reservations", bookingOf(offer, { hold: true }));
    expect(body.code).toBe("not_holdable");
  });

  test("lasts 24 hours, cannot be confirmed after, and then cancels itself", async () => {
    const { server, agent, offer } = await startAgency();
    const held = await hold(agent, offer);
    server.advance(DAY - 1);
    await server.runJobs();
    expect(await roomsLeft(agent, offer)).toBe(4);

    server.advance(1);
    expect((await confirm(agent, held)).body.code).toBe("invalid_state");
    await Promise.all([server.runJobs(), server.runJobs()]);
    const { body } = await agent.get(`/reservations/${held.id}`);
    expect(body.history).toMatchObject([
      { toStatus: "pending" },
      { toStatus: "cancelled", byUser: null },
    ]);
    expect(await roomsLeft(agent, offer)).toBe(5);
  });

  test("that has expired is not said to be changed by a colleague", async () => {
    const { server, agent, offer } = await startAgency();
    const { id, version } = await hold(agent, offer);
    server.advance(DAY);
    await server.runJobs();

    const body = { ...STAY, version, offerId: offer.id, expectedTotal: "200.00" };
    for (const action of ["confirm", "cancel", "rebook"]) {
      const refused = await agent.post(`/reservations/${id}/${action}`, body);
      expect(refused.body.code).toBe("invalid_state");
    }
    const edited = await agent.patch(`/reservations/${id}`, { version, clientReference: "PO-7" });
    expect(edited.body.code).toBe("invalid_state");
  });

  test("has its price checked again: a markup follows the net, and a quoted price stays", async () => {
    const { server, agent, offer } = await startAgency({ company: { defaultMarkup: 1000 } });
    const markedUp = await hold(agent, offer);
    const quoted = await hold(agent, offer, { sellingPrice: "250" });
    await setRates(server, offer, { rates: ["110", "110"] });

    expect((await confirm(agent, markedUp)).body).toMatchObject({
      code: "price_changed",
      total: "220.00",
    });
    expect((await confirm(agent, markedUp, "220.00")).body.sellingPrice).toBe("242.00");
    expect((await confirm(agent, quoted, "220.00")).body.sellingPrice).toBe("250.00");
  });

  test("is not confirmed on stricter terms that the caller has not named", async () => {
    const { server, agent, offer } = await startAgency();
    const held = await hold(agent, offer);
    await setRates(server, offer, { freeCancelDays: 7 });

    expect((await confirm(agent, held)).body).toMatchObject({
      code: "price_changed",
      total: "200.00",
      freeCancelUntil: "2027-03-03",
    });
  });

  test("takes a new selling price on confirming only from its owner or an admin", async () => {
    const { agent, colleague, offer } = await startAgency();
    const { id, version } = await hold(agent, offer);
    const priced = { version, expectedTotal: "200.00", sellingPrice: "230" };

    expect((await colleague.post(`/reservations/${id}/confirm`, priced)).status).toBe(422);
    const { body } = await agent.post(`/reservations/${id}/confirm`, priced);
    expect(body).toMatchObject({ sellingPrice: "230.00", quoted: true });
    expect(body.history.at(-1).changes).toEqual(["sellingPrice"]);
  });

  test("cannot be amended", async () => {
    const { agent, offer } = await startAgency();
    const { id } = await hold(agent, offer);
    const { body } = await agent.patch(`/reservations/${id}`, { version: 1, notes: "Cot" });
    expect(body.code).toBe("invalid_state");
  });

  test("is one of at most 50 live ones in a company, also under a race", async () => {
    const { server, agent, offer } = await startAgency({ offer: { allotment: 99 } });
    await reserve(agent, offer);
    await Promise.all(Array.from({ length: 49 }, () => hold(agent, offer)));
    // At one hotel, its lock alone would put the calls in turn.
    const elsewhere = [];
    while (elsewhere.length < 6) elsewhere.push(await addOffer(server, await addHotel(server)));
    const replies = await Promise.all(
      elsewhere.map((other) => agent.post("/reservations", bookingOf(other, { hold: true })))
    );
    expect(replies.filter(({ status }) => status === 201)).toHaveLength(1);
    expect(replies.filter(({ body }) => body.code === "too_many_holds")).toHaveLength(5);

    const { id, version } = replies.find(({ status }) => status === 201).body;
    const again = { ...STAY, version, offerId: offer.id, expectedTotal: "200.00" };
    expect((await agent.post(`/reservations/${id}/rebook`, again)).status).toBe(201);
    server.advance(DAY);
    await hold(agent, offer);
  });
});
