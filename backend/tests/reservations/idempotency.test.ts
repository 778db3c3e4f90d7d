import { DAY } from "@staydesk/domain/common/dates";
import { describe, expect, test } from "vitest";
import { bookingOf, reserve, roomsLeft, startAgency, STAY } from "../support/bookings";

describe("an idempotency key", () => {
  const key = { "idempotency-key": "tap-1" };

  test("books once however often, and however soon, the call is repeated", async () => {
    const { agent, offer } = await startAgency();
    const confirm = () => agent.post("/reservations", bookingOf(offer), key);
    const replies = await Promise.all([confirm(), confirm(), confirm()]);
    for (const reply of replies)
      expect(reply).toMatchObject({ status: 201, body: replies[0].body });
    expect(await roomsLeft(agent, offer)).toBe(4);
  });

  test("is refused with another body, and belongs to one user", async () => {
    const { agent, colleague, offer } = await startAgency();
    await agent.post("/reservations", bookingOf(offer), key);
    const other = bookingOf(offer, { notes: "Late arrival" });
    expect((await agent.post("/reservations", other, key)).body.code).toBe("idempotency_mismatch");
    expect((await colleague.get("/reservations/attempts/tap-1")).status).toBe(404);
    expect((await colleague.post("/reservations", other, key)).status).toBe(201);
  });

  test("is refused for the same body on another reservation", async () => {
    const { agent, offer } = await startAgency();
    const cancel = ({ id }) => agent.post(`/reservations/${id}/cancel`, { version: 1 }, key);
    await cancel(await reserve(agent, offer));
    expect((await cancel(await reserve(agent, offer))).body.code).toBe("idempotency_mismatch");
  });

  test("of a rebooking finds the new reservation", async () => {
    const { agent, offer } = await startAgency();
    const { id, version } = await reserve(agent, offer);
    const again = { ...STAY, version, offerId: offer.id, expectedTotal: "200.00" };
    const { body } = await agent.post(`/reservations/${id}/rebook`, again, key);
    expect((await agent.get("/reservations/attempts/tap-1")).body).toEqual(body);
  });

  test("is not used up by a refusal", async () => {
    const { agent, offer } = await startAgency();
    await agent.post("/reservations", bookingOf(offer, { expectedTotal: "1" }), key);
    expect((await agent.get("/reservations/attempts/tap-1")).status).toBe(404);
    expect((await agent.post("/reservations", bookingOf(offer), key)).status).toBe(201);
  });

  test("of a booking outlives pruning, while an amendment's does not", async () => {
    const { server, agent, offer } = await startAgency();
    const { body: booked } = await agent.post("/reservations", bookingOf(offer), key);
    const amend = () =>
      agent.patch(
        `/reservations/${booked.id}`,
        { version: 1, notes: "x" },
        { "idempotency-key": "a" }
      );
    await amend();

    server.advance(7 * DAY);
    await server.runJobs();
    expect((await amend()).status).toBe(200);

    server.advance(1);
    await server.runJobs();
    expect((await amend()).body.code).toBe("version_conflict");
    expect((await agent.get("/reservations/attempts/tap-1")).body.id).toBe(booked.id);
  });
});
