import { DAY } from "@staydesk/domain/common/dates";
import { describe, expect, test } from "vitest";
import { bookingOf, reserve, roomsLeft, startAgency } from "../support/bookings";
import { setRates } from "../support/catalog";

const hold = (user, offer, overrides = {}) => reserve(user, offer, { hold: true, ...overrides });

const confirm = (user, { id, version }, expectedTotal = "200.00") =>
  user.post(`/reservations/${id}/confirm`, { version, expectedTotal });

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

  test("is one of at most 50 in a company, also under a race", async () => {
    const { agent, offer } = await startAgency({ offer: { allotment: 99 } });
    const replies = await Promise.all(
      Array.from({ length: 55 }, () =>
        agent.post("/reservations", bookingOf(offer, { hold: true }))
      )
    );
    expect(replies.filter(({ status }) => status === 201)).toHaveLength(50);
    expect(replies.filter(({ body }) => body.code === "too_many_holds")).toHaveLength(5);
  });
});
