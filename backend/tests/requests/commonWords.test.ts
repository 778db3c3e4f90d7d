import { expect, test } from "vitest";
import { addRequests } from "../../bench/data/requests";
import { seededRandom } from "../../bench/harness/random";
import { startAgency } from "../support/bookings";

test("words that thousands of requests share find the same as a plain filter", async () => {
  const { server, company, admin } = await startAgency();
  const filled = { id: company.id, records: 13_000, users: [admin] };
  await addRequests(server.db, filled, server.platform.clock(), seededRandom(1));
  const [{ id, version }] = (await admin.get("/requests", { status: "open" })).body.items;
  await admin.patch(`/requests/${id}`, { version, subject: "Audit at the fair" });
  const all = await server.db
    .selectFrom("requests")
    .select(["id", "searchText"])
    .orderBy("urgency")
    .orderBy("id")
    .execute();

  for (const q of ["fair", "fair tools", "fair audit"]) {
    const expected = all
      .filter(({ searchText }) =>
        q.split(" ").every((word) => searchText.split(" ").includes(word))
      )
      .slice(0, 50);
    const { body } = await admin.get("/requests", { q, sort: "urgency" });
    expect(expected.length, q).toBeGreaterThan(0);
    expect(
      body.items.map((it) => it.id),
      q
    ).toEqual(expected.map((it) => it.id));
  }
});
