import { expect, test } from "vitest";
import { namesOf, startCatalog } from "./support";

async function startFrance() {
  const catalog = await startCatalog();
  const hotels = [
    ["GRAND CŒUR", "MÉRIBEL"],
    ["Hotel Fabryka", "Łódź", "PL"],
    ["Weißes Rössl", "Tromsø", "NO"],
    ["Le Marais", "PARIS"],
    ["Terminus Nord", "PARIS 10E ARRONDISSEMENT"],
    ["Lone Star", "Paris", "US"],
    ["Le Clos", "Parisot"],
    ["Hôtel de Paris", "Lyon"],
    ["L'Océan", "Saint-Malo"],
  ];
  const ids = {};
  for (const [name, city, countryCode = "FR"] of hotels) {
    ids[name] = (await catalog.sell({ name, city, countryCode })).id;
  }
  return { ...catalog, ids };
}

test("a destination is a whole city with its districts, or else the starts of words", async () => {
  const { agent, ids } = await startFrance();
  const cases = [
    [{ destination: "paris" }, ["Le Marais", "Lone Star", "Terminus Nord"]],
    [{ destination: " PARIS! ", countryCode: "FR" }, ["Le Marais", "Terminus Nord"]],
    [{ destination: "paris 10e" }, ["Terminus Nord"]],
    [
      { destination: "pari" },
      ["Hôtel de Paris", "Le Clos", "Le Marais", "Lone Star", "Terminus Nord"],
    ],
    [{ destination: "paris hotel" }, ["Hôtel de Paris"]],
    [{ destination: "aris" }, []],
    [{ destination: "grand coeur" }, ["GRAND CŒUR"]],
    [{ destination: "lodz" }, ["Hotel Fabryka"]],
    [{ destination: "tromso weisses" }, ["Weißes Rössl"]],
    [{ destination: "saint malo" }, ["L'Océan"]],
    [{ destination: "l’ocean" }, ["L'Océan"]],
    [{ destination: "%" }, []],
    [{ destination: "Le", hotelId: ids["Le Clos"] }, ["Le Clos"]],
    [{ destination: "Le", hotelId: agent.id }, []],
  ];
  for (const [query, expected] of cases) {
    expect([query, await namesOf(agent, { ...query, sort: "name" })]).toEqual([query, expected]);
  }
});

test("suggestions lead with the city typed in full, and count what its search covers", async () => {
  const { agent } = await startFrance();
  const suggest = async (q) => (await agent.get("/hotels/suggestions", { q })).body;

  expect((await suggest("paris")).cities).toEqual([
    { city: "PARIS", countryCode: "FR", hotelCount: 2 },
    { city: "Paris", countryCode: "US", hotelCount: 1 },
    { city: "PARIS 10E ARRONDISSEMENT", countryCode: "FR", hotelCount: 1 },
    { city: "Parisot", countryCode: "FR", hotelCount: 1 },
  ]);
  expect(await suggest("coeu")).toMatchObject({
    cities: [],
    hotels: [{ name: "GRAND CŒUR", city: "MÉRIBEL", countryCode: "FR", stars: 4 }],
  });
  expect((await suggest("lo")).hotels.map(({ name }) => name)).toEqual([
    "Lone Star",
    "Hotel Fabryka",
  ]);
  expect(await suggest(" - ")).toEqual({ cities: [], hotels: [] });
});
