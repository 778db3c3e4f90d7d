import { readFileSync } from "node:fs";
import { expect, test } from "vitest";
import { startServer } from "../support/server";
import { HOTELS, load, serverWithHotels } from "../support/sheets";

const HEADER = "code,name,city,country,stars,address,amenities,timezone\n";

const stored = ({ db }) => db.selectFrom("hotels").selectAll().orderBy("code").execute();

test("a known code updates its hotel, and columns that are left out keep their values", async () => {
  const server = await startServer();
  await load(server, "hotels", `${HEADER}H1,Old,Paris,fr,3,1 rue du Test,Wi-Fi | Spa||Spa,\n`);
  const [{ id }] = await stored(server);

  expect((await load(server, "hotels", HOTELS)).stdout).toContain(
    "1 added, 1 changed, 0 unchanged"
  );
  expect((await load(server, "hotels", HOTELS)).stdout).toContain(
    "0 added, 0 changed, 2 unchanged"
  );
  expect(await stored(server)).toMatchObject([
    { id, name: "Grand Cœur", stars: 4, amenities: '["Wi-Fi","Spa"]', timezone: "Europe/Paris" },
    { city: "Łódź", amenities: "[]", timezone: "Europe/Warsaw" },
  ]);
});

test("a dry run counts the hotels, and stores none", async () => {
  const server = await startServer();
  expect((await load(server, "hotels", HOTELS, "--dry-run")).stdout).toContain("2 added");
  expect(await stored(server)).toEqual([]);
});

test("faults are reported together, and no hotel is loaded", async () => {
  const server = await serverWithHotels();
  const rows = [
    "A,Fine,Berlin,DE,3,Street,,",
    "B,No zone,Boston,US,3,Street,,",
    "C,Odd zone,Boston,US,3,Street,,America/Boston",
    "D,Six stars,Rome,IT,6,Street,,",
    "E,No country,London,England,3,Street,,",
    "F,HÃ´tel,Paris,FR,3,Street,,",
    "G,Failed lookup,#N/A,FR,3,Street,,",
    "A,Same code,Berlin,DE,3,Street,,",
  ];

  const { stderr } = await load(server, "hotels", HEADER + rows.join("\n"));

  expect(stderr.match(/^Line \d, column \w+/gm)).toEqual(
    ["timezone", "timezone", "stars", "country", "name", "city", "code"].map(
      (column, index) => `Line ${index + 3}, column ${column}`
    )
  );
  expect(await stored(server)).toHaveLength(2);
});

test("a column that we do not know is named in a warning", async () => {
  const sheet = "code,name,city,country,stars,address,amenity\nH1,A,Paris,FR,4,Street,Spa";
  const result = await load(await startServer(), "hotels", sheet);
  expect(result).toMatchObject({ code: 0, stderr: 'Warning: The column "amenity" is ignored.\n' });
});

test("the example sheets load", async () => {
  const server = await startServer();
  for (const kind of ["hotels", "rates"]) {
    const example = readFileSync(new URL(`../../../examples/${kind}.csv`, import.meta.url));
    expect(await load(server, kind, example)).toMatchObject({ code: 0, stderr: "" });
  }
});
