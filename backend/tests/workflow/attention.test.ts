import { HOUR } from "@staydesk/domain/common/dates";
import { describe, expect, test } from "vitest";
import { contextOf } from "#core/context";
import { countUpcomingReservations, handOverReservations } from "#core/reservations/handOver";
import { reserve, startAgency } from "../support/bookings";
import { addHotel, addOffer } from "../support/catalog";
import { noticesOf } from "../support/requests";
import { cancel, countOf } from "./support";

const kindsOf = async (user) => (await noticesOf(user)).map(({ kind }) => kind);

describe("the attention cards", () => {
  test.each([
    ["deadlines", "2027-03-07T22:59:59.999Z", 0],
    ["deadlines", "2027-03-07T23:00:00.000Z", 1],
    ["deadlines", "2027-03-10T22:59:59.999Z", 1],
    ["deadlines", "2027-03-10T23:00:00.000Z", 0],
    ["arrivals", "2027-03-03T22:59:59.999Z", 0],
    ["arrivals", "2027-03-03T23:00:00.000Z", 1],
    ["arrivals", "2027-03-10T22:59:59.999Z", 1],
    ["arrivals", "2027-03-10T23:00:00.000Z", 0],
  ])("count %s in Paris at %s as %i", async (kind, instant, count) => {
    const { server, agent, offer } = await startAgency();
    await reserve(agent, offer);
    server.setTime(instant);
    expect(await countOf(agent, kind)).toBe(count);
  });

  test("count arrivals by each hotel's own day", async () => {
    const { server, agent } = await startAgency();
    for (const timezone of ["Pacific/Kiritimati", "Pacific/Pago_Pago"]) {
      await reserve(agent, await addOffer(server, await addHotel(server, { timezone })));
    }
    for (const instant of ["2027-03-03T10:00Z", "2027-03-11T10:59Z"]) {
      server.setTime(instant);
      expect(await countOf(agent, "arrivals")).toBe(1);
    }
  });

  test("count a hold only as a hold, until it expires, and nothing that was cancelled", async () => {
    const { server, agent, offer } = await startAgency({ now: "2027-03-08T10:00:00.000Z" });
    await reserve(agent, offer, { hold: true });
    await cancel(agent, await reserve(agent, offer));
    const { body } = await agent.get("/reservations/attention");
    expect(body).toEqual({ holds: 1, deadlines: 0, arrivals: 0, priceDrops: 0 });
    server.advance(24 * HOUR);
    expect(await countOf(agent, "holds")).toBe(0);
  });

  test("count only what the user may see, within the scope", async () => {
    const { agent, colleague, admin, offer } = await startAgency();
    await reserve(colleague, offer, { hold: true, visibility: "own" });
    await reserve(colleague, offer, { hold: true });
    expect(await countOf(admin, "holds")).toBe(2);
    expect(await countOf(agent, "holds")).toBe(1);
    expect(await countOf(agent, "holds", { scope: "mine" })).toBe(0);
  });
});

describe("the owner is told", () => {
  test("three hours before a hold expires, once, and again when it has", async () => {
    const { server, agent, offer } = await startAgency();
    await reserve(agent, offer, { hold: true });
    for (const [wait, kinds] of [
      [21 * HOUR - 1, []],
      [1, ["holdExpiring"]],
      [HOUR, ["holdExpiring"]],
      [2 * HOUR, ["reservationChanged", "holdExpiring"]],
    ]) {
      server.advance(wait);
      await Promise.all([server.runJobs(), server.runJobs()]);
      expect(await kindsOf(agent)).toEqual(kinds);
    }
  });

  test("three days before free cancellation ends, also of a hold that was confirmed", async () => {
    const { server, agent, offer } = await startAgency();
    const { id, version } = await reserve(agent, offer, { hold: true });
    await agent.post(`/reservations/${id}/confirm`, { version, expectedTotal: "200.00" });
    await cancel(agent, await reserve(agent, offer));

    server.setTime("2027-03-07T22:59:59.999Z");
    await server.runJobs();
    expect(await kindsOf(agent)).toEqual([]);
    server.advance(1);
    await server.runJobs();
    expect(await kindsOf(agent)).toEqual(["freeCancelEnding"]);
  });

  test("of a colleague's change, but not of a deadline missed in downtime or a stay's end", async () => {
    const { server, agent, colleague, offer } = await startAgency();
    const { id, version } = await reserve(agent, offer);
    await colleague.patch(`/reservations/${id}`, { version, notes: "Late arrival" });
    server.setTime("2027-03-14T00:00Z");
    await server.runJobs();
    expect(await kindsOf(agent)).toEqual(["reservationChanged"]);
    expect(await kindsOf(colleague)).toEqual([]);
  });

  test("only while they may still see the reservation", async () => {
    const { server, company, admin, agent, colleague, offer } = await startAgency();
    const { id } = await reserve(agent, offer, { visibility: "own" });
    const context = contextOf({ user: admin, company }, server.db, server.platform.clock());
    await handOverReservations(context, agent.id, colleague.id);
    await admin.patch(`/reservations/${id}`, { version: 2, notes: "Late arrival" });
    expect(await kindsOf(colleague)).toEqual(["reservationChanged"]);

    await handOverReservations(context, colleague.id, agent.id);
    expect(await kindsOf(colleague)).toEqual([]);
  });
});

test("a hand-over moves what is upcoming, with its reminders, and credits stay", async () => {
  const { server, company, admin, agent, colleague, offer } = await startAgency();
  const { id } = await reserve(agent, offer, { visibility: "own" });
  await cancel(agent, await reserve(agent, offer));
  const context = contextOf({ user: admin, company }, server.db, server.platform.clock());

  expect(await countUpcomingReservations(context, agent.id)).toBe(1);
  expect(await handOverReservations(context, agent.id, colleague.id)).toBe(1);
  const { body } = await colleague.get(`/reservations/${id}`);
  expect(body).toMatchObject({ createdBy: agent.id, ownerId: colleague.id, version: 2 });
  expect(body.history.at(-1)).toMatchObject({ byUser: admin.id, changes: ["owner"] });
  expect((await agent.get(`/reservations/${id}`)).status).toBe(200);
  expect((await agent.get("/statements/2027-03")).body.currencies).toMatchObject([{ stays: 1 }]);
  expect((await colleague.get("/statements/2027-03")).body.currencies).toEqual([]);

  server.setTime("2027-03-09T00:00Z");
  await server.runJobs();
  expect(await kindsOf(colleague)).toEqual(["freeCancelEnding"]);
});
