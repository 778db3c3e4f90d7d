import { describe, expect, test } from "vitest";
import { leadGuests, reserve, roomsLeft, startAgency } from "../support/bookings";

const cancel = (user, { id, version }, body = {}, headers = {}) =>
  user.post(`/reservations/${id}/cancel`, { version, ...body }, headers);

const amend = (user, { id, version }, body, headers = {}) =>
  user.patch(`/reservations/${id}`, { version, ...body }, headers);

describe("amending", () => {
  test("changes guests and notes, and the history names who changed what", async () => {
    const { agent, colleague, offer } = await startAgency();
    const guests = leadGuests(1, "Nora Newcomer");
    const { body } = await amend(colleague, await reserve(agent, offer), { guests, notes: "Cot" });

    expect(body).toMatchObject({
      status: "amended",
      version: 2,
      guests,
      leadGuest: "Nora Newcomer",
    });
    expect(body.history.at(-1)).toMatchObject({
      fromStatus: "confirmed",
      toStatus: "amended",
      byName: "Cora Colleague",
      changes: ["guests", "notes"],
    });
    expect((await amend(agent, body, { notes: "Two cots" })).body.version).toBe(3);
  });

  test("lets one of two saves from the same version win", async () => {
    const { agent, colleague, offer } = await startAgency();
    const booked = await reserve(agent, offer);
    const replies = await Promise.all([
      amend(agent, booked, { notes: "Sea view" }),
      amend(colleague, booked, { notes: "Quiet room" }),
    ]);
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect(replies.find(({ status }) => status === 409).body).toEqual({
      code: "version_conflict",
      message: "Changed by a colleague",
    });
  });

  test("does not take a retry for a colleague's change", async () => {
    const { agent, offer } = await startAgency();
    const booked = await reserve(agent, offer);
    const save = () => amend(agent, booked, { notes: "Cot" }, { "idempotency-key": "k" });
    const first = await save();
    expect(await save()).toMatchObject({ status: 200, body: first.body });
  });

  test("refuses new dates, and guests that do not fit the rooms", async () => {
    const { agent, offer } = await startAgency();
    const booked = await reserve(agent, offer);
    const faultsOf = async (body) => Object.keys((await amend(agent, booked, body)).body.fields);
    expect(await faultsOf({ checkOut: "2027-03-13" })).toEqual(["checkOut"]);
    expect(await faultsOf({ guests: leadGuests(2) })).toEqual(["guests"]);
    expect(await faultsOf({ guests: leadGuests(2), version: 9 })).toEqual(["guests"]);
  });

  test("leaves visibility and reference to the owner or an admin, and they are no amendment", async () => {
    const { admin, agent, colleague, offer } = await startAgency();
    const booked = await reserve(agent, offer);
    expect((await amend(colleague, booked, { visibility: "own" })).status).toBe(422);

    const { body: referenced } = await amend(admin, booked, { clientReference: "PO-9" });
    const { body: hidden } = await amend(agent, referenced, { visibility: "own" });
    expect(hidden).toMatchObject({ status: "confirmed", clientReference: "PO-9", version: 3 });
    expect((await colleague.get(`/reservations/${booked.id}`)).status).toBe(404);
  });

  test("a selling price makes it a quoted one", async () => {
    const { agent, offer } = await startAgency();
    const booked = await reserve(agent, offer);
    const { body } = await amend(agent, booked, { sellingPrice: "231.5" });
    expect([booked.quoted, body.quoted, body.sellingPrice]).toEqual([false, true, "231.50"]);
  });

  test("with nothing new changes nothing", async () => {
    const { agent, offer } = await startAgency();
    const booked = await reserve(agent, offer);
    expect((await amend(agent, booked, { guests: booked.guests, notes: "" })).body).toEqual(booked);
  });
});

describe("cancelling", () => {
  test("records the event and gives the rooms back, once", async () => {
    const { agent, colleague, offer } = await startAgency();
    const booked = await reserve(agent, offer, { rooms: 2, expectedTotal: "400.00" });
    const { body: cancelled } = await cancel(agent, booked);

    expect(cancelled).toMatchObject({ status: "cancelled", cancellationCharge: "0.00" });
    expect(cancelled.history.at(-1)).toMatchObject({
      fromStatus: "confirmed",
      toStatus: "cancelled",
    });
    expect((await cancel(colleague, booked)).body.code).toBe("version_conflict");
    expect((await cancel(agent, booked)).body.code).toBe("invalid_state");
    expect((await cancel(agent, cancelled)).body.code).toBe("invalid_state");
    for (const change of [{ notes: "x" }, { clientReference: "x" }]) {
      expect((await amend(agent, cancelled, change)).body.code).toBe("invalid_state");
    }
    expect(await roomsLeft(agent, offer)).toBe(5);
  });

  test("gives the rooms back once when two people cancel together", async () => {
    const { agent, colleague, offer } = await startAgency();
    const booked = await reserve(agent, offer);
    await Promise.all([cancel(agent, booked), cancel(colleague, booked)]);
    expect(await roomsLeft(agent, offer)).toBe(5);
  });

  test("names the cost of a non-refundable stay, and waits for it to be accepted", async () => {
    const options = { offer: { refundable: false, rates: ["103.20", "103.25"] } };
    const { agent, offer } = await startAgency(options);
    const booked = await reserve(agent, offer, { expectedTotal: "206.45" });

    expect((await cancel(agent, booked)).body).toMatchObject({
      code: "charge_not_accepted",
      charge: "206.45",
    });
    const { body } = await cancel(agent, booked, { acceptCharge: true });
    expect(body.cancellationCharge).toBe("206.45");
  });

  // Paris is one hour ahead of UTC in March.
  test.each([
    ["2027-03-08T22:59:59.999Z", { status: "cancelled", cancellationCharge: "0.00" }],
    ["2027-03-08T23:00:00.000Z", { status: "cancelled", cancellationCharge: "200.00" }],
    ["2027-03-10T22:59:59.999Z", { status: "cancelled", cancellationCharge: "200.00" }],
    ["2027-03-10T23:00:00.000Z", { code: "too_late" }],
  ])("at %s goes by the hotel's day", async (instant, outcome) => {
    const { server, agent, offer } = await startAgency({ offer: { freeCancelDays: 2 } });
    const booked = await reserve(agent, offer);
    server.setTime(instant);
    expect((await cancel(agent, booked, { acceptCharge: true })).body).toMatchObject(outcome);
  });
});

describe("a stay", () => {
  test("is completed by the system, once, when check-out day is over at the hotel", async () => {
    const { server, agent, offer } = await startAgency();
    const { id } = await reserve(agent, offer);
    const historyAt = async (instant) => {
      server.setTime(instant);
      await Promise.all([server.runJobs(), server.runJobs()]);
      return (await agent.get(`/reservations/${id}`)).body.history;
    };

    expect(await historyAt("2027-03-12T22:59:59.999Z")).toHaveLength(1);
    expect(await historyAt("2027-03-12T23:00:00.000Z")).toMatchObject([
      { toStatus: "confirmed" },
      { toStatus: "completed", byUser: null },
    ]);
  });

  test("can be noted as a no-show from check-in day, and keeps its status", async () => {
    const { server, agent, offer } = await startAgency();
    const { id } = await reserve(agent, offer);
    const note = () => agent.post(`/reservations/${id}/no-show`, { version: 1, noShow: true });

    server.setTime("2027-03-09T22:59:59.999Z");
    expect((await note()).body.code).toBe("not_started");
    server.advance(1);
    expect((await note()).body).toMatchObject({ noShow: true, status: "confirmed" });
  });

  test("that was cancelled has no no-show", async () => {
    const { server, agent, offer } = await startAgency();
    const { id } = await reserve(agent, offer);
    const note = (version) => agent.post(`/reservations/${id}/no-show`, { version, noShow: true });
    server.setTime("2027-03-10T20:00Z");

    expect((await cancel(agent, (await note(1)).body)).body.noShow).toBe(false);
    expect((await note(3)).body.code).toBe("invalid_state");
  });
});
