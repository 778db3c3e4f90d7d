import { describe, expect, test } from "vitest";
import { bookingOf, reserve, startAgency } from "../support/bookings";
import { startQuoting } from "../workflow/support";

const entriesOf = async (admin, kind) =>
  (await admin.get("/activity", { kind })).body.items.map(({ action, detail }) => [action, detail]);

describe("the activity trail", () => {
  test("takes a call that is repeated with its key once, and a refused one never", async () => {
    const { admin, agent, offer } = await startAgency();
    const hold = () =>
      agent.post("/reservations", bookingOf(offer, { hold: true }), { "idempotency-key": "k" });
    const [{ body }] = await Promise.all([hold(), hold()]);
    await agent.post("/reservations", bookingOf(offer, { expectedTotal: "1" }));
    expect(await entriesOf(admin, "reservation")).toEqual([["reservation.held", body.number]]);
  });

  test("leaves out a save that changed nothing", async () => {
    const { admin, agent, offer } = await startAgency();
    const { id, number } = await reserve(agent, offer, { notes: "Cot" });
    expect((await agent.patch(`/reservations/${id}`, { version: 1, notes: "Cot" })).status).toBe(
      200
    );
    expect(await entriesOf(admin, "reservation")).toEqual([["reservation.created", number]]);
  });

  test("takes a shortlist's change once, however often it is sent", async () => {
    const { admin, agent, offer, path, add } = await startQuoting();
    await add(offer);
    const [option] = (await add(offer)).body.options;
    await agent.delete(`${path}/${option.id}`);
    await agent.delete(`${path}/${option.id}`);
    expect((await entriesOf(admin, "request")).map(([action]) => action)).toEqual([
      "request.unshortlisted",
      "request.shortlisted",
      "request.created",
    ]);
  });
});

test.each(["activity", "statusEvents"])("the database lets nobody rewrite %s", async (table) => {
  const { server, agent, offer } = await startAgency();
  await reserve(agent, offer);
  const backdate = server.db.updateTable(table).set({ at: "2020-01-01T00:00:00.000Z" });
  await expect(backdate.execute()).rejects.toThrow("append-only");
  await expect(server.db.deleteFrom(table).execute()).rejects.toThrow("append-only");
});
