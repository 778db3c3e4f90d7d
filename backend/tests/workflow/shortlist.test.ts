import { optionState } from "@staydesk/domain/workflow/shortlist";
import { describe, expect, test } from "vitest";
import { bookingOf, reserve, roomsLeft, STAY } from "../support/bookings";
import { addHotel, addOffer, setRates } from "../support/catalog";
import { changeRequest, logRequest, readRequest } from "../support/requests";
import { cancel, startQuoting } from "./support";

describe("a shortlist", () => {
  test("takes five offers across hotels, each once, and refuses a sixth", async () => {
    const { server, offer, add } = await startQuoting();
    await add(offer);
    expect((await add(offer)).body.options).toHaveLength(1);

    const others = [];
    while (others.length < 6) others.push(await addOffer(server, await addHotel(server)));
    const replies = await Promise.all(others.map((other) => add(other)));
    expect(replies.map(({ status }) => status).sort()).toEqual([201, 201, 201, 201, 409, 409]);
    expect(replies.find(({ status }) => status === 409).body.code).toBe("shortlist_full");
  });

  test("takes no rooms, and no offer that cannot be sold", async () => {
    const { agent, offer, add } = await startQuoting();
    await add(offer);
    expect(await roomsLeft(agent, offer)).toBe(5);
    expect((await add(offer, { rooms: 6 })).body.code).toBe("unavailable");
    expect((await add(offer, { checkIn: "2027-02-28" })).body.fields).toHaveProperty("checkIn");
  });

  test("starts at the company's markup, and rounds another half up, once", async () => {
    const { agent, offer, path, add } = await startQuoting({ offer: { rates: ["0.10", "0.10"] } });
    expect((await add(offer)).body).toMatchObject({
      markup: "10",
      options: [{ sellingPrice: "0.22" }],
    });
    const { body } = await agent.patch(path, { version: 1, markup: "12.5" });
    expect(body.options[0].sellingPrice).toBe("0.23");
    expect((await agent.patch(path, { version: 1, markup: "0" })).status).toBe(409);
    expect((await agent.patch(path, { version: 2, markup: "100.01" })).status).toBe(400);
    expect((await agent.patch(path, { version: 2, markup: "0" })).body.markup).toBe("0");
  });

  test("keeps its selling price when the net moves, until it is repriced", async () => {
    const { server, agent, offer, path, add, options } = await startQuoting();
    await add(offer);
    await setRates(server, offer, { rates: ["150", "150"] });

    const [moved] = await options();
    expect(moved).toMatchObject({ sellingPrice: "220.00", current: { total: "300.00" } });
    expect(optionState(moved)).toBe("changed");
    const [repriced] = (await agent.patch(path, { version: 1, reprice: true })).body.options;
    expect([repriced.sellingPrice, optionState(repriced)]).toEqual(["330.00", "unchanged"]);
  });

  test.each([
    [
      "changed",
      "stricter terms",
      ({ server, offer }) => setRates(server, offer, { freeCancelDays: 3 }),
    ],
    ["gone", "no rooms", ({ server, offer }) => setRates(server, offer, { allotment: 0 })],
    ["unchanged", "check-in day", ({ server }) => server.setTime("2027-03-10T22:59Z")],
    ["gone", "check-in passed", ({ server }) => server.setTime("2027-03-10T23:00Z")],
  ])("marks an option %s: %s", async (state, _cause, happen) => {
    const quoting = await startQuoting();
    await quoting.add(quoting.offer);
    await happen(quoting);
    expect((await quoting.options()).map(optionState)).toEqual([state]);
  });

  test("loses an option, and is frozen once its request is closed", async () => {
    const { agent, offer, request, path, add } = await startQuoting();
    const [option] = (await add(offer)).body.options;
    await agent.delete(`/requests/${(await logRequest(agent)).id}/shortlist/${option.id}`);
    expect((await agent.get(path)).body.options).toHaveLength(1);
    expect((await agent.delete(`${path}/${option.id}`)).body.options).toEqual([]);
    await changeRequest(agent, request, { status: "closed" });
    expect((await add(offer)).body.code).toBe("invalid_state");
  });
});

describe("booking for a request", () => {
  test("links the two, keeps the quoted price, and shows on the shortlist", async () => {
    const { agent, offer, request, add, options } = await startQuoting({ offer: { allotment: 1 } });
    await add(offer);
    const quoted = { requestId: request.id, sellingPrice: "215.00", hold: true };
    const { id, number, ...held } = await reserve(agent, offer, quoted);

    expect(held).toMatchObject({ totalPrice: "200.00", sellingPrice: "215.00" });
    expect(held.requests).toMatchObject([{ id: request.id, clientName: "Acme Tools" }]);
    expect(await options()).toMatchObject([
      {
        reservation: { id, number, status: "pending" },
        sellingPrice: "215.00",
        current: { total: "200.00" },
      },
    ]);
    await cancel(agent, { id, version: held.version });
    expect(await options()).toMatchObject([{ reservation: null, sellingPrice: "220.00" }]);
  });

  test("books nothing for a request that the agent may not see", async () => {
    const { agent, colleague, offer } = await startQuoting();
    const hidden = await logRequest(colleague, { visibility: "own" });
    const reply = await agent.post("/reservations", bookingOf(offer, { requestId: hidden.id }));
    expect(reply.status).toBe(404);
    expect(await roomsLeft(agent, offer)).toBe(5);
  });

  test("does not show a colleague's private reservation on the shortlist", async () => {
    const { colleague, offer, request, add, options } = await startQuoting();
    await add(offer);
    await reserve(colleague, offer, { requestId: request.id, visibility: "own" });
    expect(await options()).toMatchObject([{ reservation: null }]);
  });

  test("carries the link over to a rebooking", async () => {
    const { agent, offer, request } = await startQuoting();
    const { id, version } = await reserve(agent, offer, { requestId: request.id });
    const longer = { ...STAY, checkOut: "2027-03-13", offerId: offer.id, expectedTotal: "300.00" };
    const { body } = await agent.post(`/reservations/${id}/rebook`, { version, ...longer });

    expect(body.requests).toMatchObject([{ id: request.id }]);
    expect((await readRequest(agent, request)).reservationId).toBe(body.id);
  });
});
