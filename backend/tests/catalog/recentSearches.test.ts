import { expect, test } from "vitest";
import { STAY } from "../support/bookings";
import { resultsOf, searchAs, startCatalog } from "./support";

const recentOf = async (user) => (await user.get("/searches")).body.items;
const destinationsOf = async (user) => (await recentOf(user)).map((it) => it.destination);

test("a user's own searches are listed newest first, without repeats", async () => {
  const { agent, colleague } = await startCatalog();
  await searchAs(agent, { destination: "Lyon", countryCode: "FR", stars: 4 });
  await searchAs(agent, { destination: "Nice" });
  expect(await recentOf(agent)).toMatchObject([
    { destination: "Nice", ...STAY },
    { destination: "Lyon", countryCode: "FR", stars: 4 },
  ]);

  await searchAs(agent, { destination: "LYON", countryCode: "FR", stars: 4, sort: "name" });
  await searchAs(agent, { destination: "Nice", rooms: 2 });
  expect(await destinationsOf(agent)).toEqual(["Nice", "LYON", "Nice"]);
  expect(await recentOf(colleague)).toEqual([]);
});

test("a later page and a refused search are not remembered", async () => {
  const { agent, colleague, sell } = await startCatalog();
  for (const name of ["A", "B"]) await sell({ name });
  const { nextCursor } = await resultsOf(colleague, { limit: 1 });

  await resultsOf(agent, { cursor: nextCursor });
  await searchAs(agent, { checkIn: "2027-02-20", checkOut: "2027-02-21" });
  expect(await recentOf(agent)).toEqual([]);
});

test("ten are kept, and one leaves the list when its check-in has passed", async () => {
  const { server, agent } = await startCatalog();
  for (let number = 1; number <= 11; number++) {
    await searchAs(agent, { destination: `City ${number}` });
    await recentOf(agent);
  }
  expect((await destinationsOf(agent)).at(-1)).toBe("City 2");
  expect(await server.db.selectFrom("searchQueries").select("id").execute()).toHaveLength(10);

  server.setTime("2027-03-11T11:59:59Z");
  expect(await recentOf(agent)).toHaveLength(10);
  server.setTime("2027-03-11T12:00:00Z");
  expect(await recentOf(agent)).toEqual([]);
});

test("a search is saved without anyone asking for the list", async () => {
  const { server, agent } = await startCatalog();
  await searchAs(agent);

  await server.runJobs();
  const saved = await server.db.selectFrom("searchQueries").select("destination").execute();
  expect(saved).toEqual([{ destination: "Paris" }]);
});

test("a server that stops saves its last searches", async () => {
  const { server, agent } = await startCatalog();
  await searchAs(agent);

  await server.app.close();
  expect(await server.db.selectFrom("searchQueries").select("id").execute()).toHaveLength(1);
});
