import Sqlite from "better-sqlite3";
import { expect, test, vi } from "vitest";
import { sqlitePath } from "#infrastructure/database/database";
import { lockHotel } from "#core/catalog/hotels";
import { reserve, startAgency } from "../support/bookings";

// Statistics are fixed, so these plans, made on a nearly empty database, are a full one's too.

/** The steps of every query that SQLite runs for `work`. */
async function stepsOf(server, work) {
  const file = new Sqlite(sqlitePath(server.environment.DATA_DIR));
  const all = vi.spyOn(Object.getPrototypeOf(file.prepare("select 1")), "all");
  try {
    await work();
    const { contexts, calls } = all.mock;
    return contexts
      .flatMap(({ source }, at) => file.prepare(`explain query plan ${source}`).all(...calls[at]))
      .map((step) => step.detail);
  } finally {
    all.mockRestore();
    file.close();
  }
}

const readsEveryRow = (step) =>
  /^SCAN (reservations|requests|activity|hotels)\b(?!.*checked_at)/.test(step) ||
  /^SEARCH (reservations|requests|activity) .*\(company_id=\?\)/.test(step);

const MARCH = "from=2027-03-01&to=2027-03-31";

test("no filter, card or search reads all of a company's rows", async () => {
  const { server, admin, agent, hotel, offer } = await startAgency();
  await reserve(agent, offer);
  const usesIndexes = async (user, path, ...indexes) => {
    const steps = await stepsOf(server, async () => {
      expect((await user.get(path)).status, path).toBe(200);
    });
    expect(steps.filter(readsEveryRow), path).toEqual([]);
    for (const index of indexes) expect(steps.join(), path).toContain(`${index} (`);
  };

  await server.runJobs();
  for (const [path, ...indexes] of [
    ["/reservations?status=pending", "reservations_by_status_id"],
    ["/reservations?status=pending&sort=checkIn", "reservations_by_status_check_in"],
    [`/reservations?${MARCH}`, "COVERING INDEX reservations_by_check_in"],
    ["/reservations?to=2027-03-31", "COVERING INDEX reservations_by_check_in"],
    ["/reservations?q=gwen&sort=checkIn&to=2027-03-31", "reservations USING PRIMARY KEY"],
    ["/reservations?attention=priceDrops", "COVERING INDEX reservations_with_price_drop"],
    [
      "/reservations/attention",
      "reservations_by_deadline",
      "COVERING INDEX reservations_by_arrival",
    ],
    ["/statements/2027-03", "COVERING INDEX reservations_by_check_out"],
    ["/requests?q=acme&sort=urgency", "requests USING PRIMARY KEY"],
    ["/requests?view=mine&sort=urgency", "requests_by_assignee_id_urgency_id"],
    ["/requests?status=open", "requests_by_status_updated_at_id"],
    ["/requests?client=acme", "requests_by_client_key_updated_at_id"],
  ]) {
    await usesIndexes(agent, path, ...indexes);
  }
  await usesIndexes(admin, "/activity?kind=user", "activity_by_action_at_id");
  await usesIndexes(admin, `/activity?actorId=${agent.id}`, "activity_by_actor_id_at_id");

  await lockHotel(server.db, hotel.id);
  await usesIndexes(agent, "/reservations/attention", "reservations_by_hotel");
  expect((await stepsOf(server, server.runJobs)).filter(readsEveryRow)).toEqual([]);
});
