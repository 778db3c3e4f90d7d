import { describe, expect, test } from "vitest";
import { leadGuests, reserve, startAgency } from "../support/bookings";
import { addCompany } from "../support/people";

const idsOf = (reservations) => reservations.map(({ id }) => id);
const listed = async (user, query = {}) =>
  idsOf((await user.get("/reservations", query)).body.items);

describe("the list", () => {
  test("shows an own reservation to its agent and to admins, and to no other company", async () => {
    const { server, admin, agent, colleague, offer } = await startAgency();
    const own = await reserve(agent, offer, { visibility: "own" });
    const shared = await reserve(agent, offer);

    expect(await listed(agent)).toEqual([shared.id, own.id]);
    expect(await listed(admin)).toEqual([shared.id, own.id]);
    expect(await listed(colleague)).toEqual([shared.id]);
    expect(await listed(colleague, { q: own.number })).toEqual([]);
    expect(await listed(colleague, { scope: "mine" })).toEqual([]);
    expect(await listed((await addCompany(server)).admin)).toEqual([]);
  });

  test("filters by status and by check-in, both ends included", async () => {
    const { agent, offer } = await startAgency();
    const early = await reserve(agent, offer);
    const late = await reserve(agent, offer, { checkIn: "2027-03-14", checkOut: "2027-03-16" });
    await agent.post(`/reservations/${early.id}/cancel`, { version: 1 });

    expect(await listed(agent, { status: "cancelled" })).toEqual([early.id]);
    expect(await listed(agent, { from: "2027-03-14" })).toEqual([late.id]);
    expect(await listed(agent, { to: "2027-03-10" })).toEqual([early.id]);
    expect(await listed(agent, { from: "2027-03-11", to: "2027-03-13" })).toEqual([]);
  });

  test("finds any guest, the reference and the number by the start of their words", async () => {
    const { agent, offer } = await startAgency();
    const companion = { roomIndex: 0, fullName: "Søren Großmann", isLead: false };
    const guests = [...leadGuests(1, "Łucja Cœur"), companion];
    const { id, number } = await reserve(agent, offer, { guests, clientReference: "PO-2027/114" });
    await reserve(agent, offer);

    for (const q of ["lucja coeur", "grossm SOR", "po-2027/114", number.toLowerCase()]) {
      expect(await listed(agent, { q })).toEqual([id]);
    }
    for (const q of ["ucja", "lucja gwen", "%ucja", "_ucja"])
      expect(await listed(agent, { q })).not.toContain(id);
  });

  test("finds a guest by the amended name, and no longer by the old one", async () => {
    const { agent, offer } = await startAgency();
    const { id } = await reserve(agent, offer);
    await agent.patch(`/reservations/${id}`, { version: 1, guests: leadGuests(1, "Nora Guest") });
    expect(await listed(agent, { q: "nora guest" })).toEqual([id]);
    expect(await listed(agent, { q: "gwen" })).toEqual([]);
    await agent.patch(`/reservations/${id}`, { version: 2, guests: leadGuests(1) });
    expect(await listed(agent, { q: "gwen" })).toEqual([id]);
  });

  test.each(["newest", "checkIn"])("pages by %s without gaps or repeats", async (sort) => {
    const { agent, offer } = await startAgency();
    for (const day of [14, 10, 14, 12, 10]) {
      await reserve(agent, offer, { checkIn: `2027-03-${day}`, checkOut: `2027-03-${day + 2}` });
    }
    const paged = [];
    let cursor = "";
    do {
      const { body } = await agent.get("/reservations", { sort, limit: 2, cursor });
      paged.push(...body.items);
      cursor = body.nextCursor;
    } while (cursor);

    const days = paged.map(({ checkIn }) => Number(checkIn.slice(-2)));
    expect(days).toEqual(sort === "newest" ? [10, 12, 14, 10, 14] : [10, 10, 12, 14, 14]);
    expect(idsOf(paged)).toEqual(await listed(agent, { sort }));
  });

  test("gives 50 at a time, or up to 200", async () => {
    const { agent, offer } = await startAgency({ offer: { allotment: 51 } });
    await Promise.all(Array.from({ length: 51 }, () => reserve(agent, offer)));
    expect(await listed(agent)).toHaveLength(50);
    expect(await listed(agent, { limit: 200 })).toHaveLength(51);
    expect((await agent.get("/reservations", { limit: 201 })).body.fields).toHaveProperty("limit");
  });

  test("refuses a cursor that it did not make", async () => {
    const { agent } = await startAgency();
    const { status, body } = await agent.get("/reservations", { cursor: "WzFd" });
    expect([status, Object.keys(body.fields)]).toEqual([400, ["cursor"]]);
  });
});
