import { plusDays } from "@staydesk/domain/common/dates";
import { expect, test } from "vitest";
import { importRates } from "#core/supply/importRates";
import { MAX_DAYS_AHEAD, MAX_DAYS_BACK } from "#core/supply/rateSheet";
import { reserve, roomsLeft } from "../support/bookings";
import { addCompany } from "../support/people";
import {
  load,
  rateSheet,
  rateTable,
  serverWithHotels,
  storedNights,
  toText,
} from "../support/sheets";

test("a load sets the nights that it names, and keeps terms that it leaves out", async () => {
  const server = await serverWithHotels();
  await load(server, "rates", rateSheet({ max_adults: "2", free_cancel_days: "3" }));
  const later = rateSheet({ from: "2027-03-11", to: "2027-03-12", nightly_rate: "120" });

  const { stdout } = await load(server, "rates", later);

  expect(stdout).toBe("Nightly rates: 1 added, 1 changed, 0 unchanged.\n");
  expect(await storedNights(server)).toMatchObject([
    { night: "2027-03-10", rate: 10_000, maxAdults: 2, freeCancelDays: 3 },
    { night: "2027-03-11", rate: 12_000, maxAdults: 2, freeCancelDays: 3 },
    { night: "2027-03-12", rate: 12_000, maxAdults: 4, freeCancelDays: 0 },
  ]);
});

test("the largest rate and allotment are stored exactly, and larger ones refused", async () => {
  const server = await serverWithHotels();
  const largest = { nightly_rate: "10000000000.00", allotment: "1000000", free_cancel_days: "365" };
  await load(server, "rates", rateSheet(largest));
  expect((await storedNights(server))[0]).toMatchObject({
    rate: 1e12,
    granted: 1e6,
    freeCancelDays: 365,
  });

  const larger = rateSheet({ nightly_rate: "10000000000.01", allotment: "1000001" });
  expect((await load(server, "rates", larger)).stderr).toMatch(/nightly_rate.*\n.*allotment/);
});

test("neither a second load nor a dry run writes anything", async () => {
  const server = await serverWithHotels();
  const sheet = rateSheet({ to: "2029-03-10" });
  await load(server, "rates", sheet);
  const hotels = () => server.db.selectFrom("hotels").selectAll().orderBy("code").execute();
  const before = [await hotels(), await storedNights(server)];

  expect((await load(server, "rates", sheet)).stdout).toContain("0 changed, 732 unchanged");
  const dearer = rateSheet({ nightly_rate: "999" });
  expect((await load(server, "rates", dearer, "--dry-run")).stdout).toContain("2 changed");
  expect([await hotels(), await storedNights(server)]).toEqual(before);
});

test("loading again never puts sold rooms back on sale, and warns of a shortfall", async () => {
  const server = await serverWithHotels();
  const { agent } = await addCompany(server);
  await load(server, "rates", rateSheet({}));
  const offer = await server.db.selectFrom("offers").selectAll().executeTakeFirstOrThrow();
  const { id, version } = await reserve(agent, offer, { rooms: 2, expectedTotal: "400.00" });

  expect((await load(server, "rates", rateSheet({ allotment: "2" }))).stderr).toBe("");
  const short = await load(server, "rates", rateSheet({ allotment: "1" }));
  expect(short).toMatchObject({
    code: 0,
    stderr: expect.stringMatching(/Line 2.*below the 2 sold/),
  });
  await load(server, "rates", rateSheet({}));
  expect(await roomsLeft(agent, offer)).toBe(3);

  await agent.post(`/reservations/${id}/cancel`, { version });
  await agent.post(`/reservations/${id}/cancel`, { version: version + 1 });
  expect(await roomsLeft(agent, offer)).toBe(5);
});

test("every fault is reported by line, column and value, and nothing is loaded", async () => {
  const server = await serverWithHotels();
  const sheet = rateSheet(
    { room_type: '"Two\nlines"' },
    { hotel_code: "H9" },
    { nightly_rate: "100.1234" },
    { nightly_rate: "0" },
    { nightly_rate: "-5" },
    { from: "2027-03-12" },
    { board: "XX", allotment: "" },
    { currency: "JPY", nightly_rate: "99.5" },
    {},
    { from: "2027-03-11", nightly_rate: "101" }
  );

  const { code, stderr } = await load(server, "rates", sheet);

  expect(code).toBe(1);
  expect(stderr.trim().split("\n")).toEqual([
    'Line 4, column hotel_code, "H9": Unknown hotel. Add it first, with staydesk import hotels.',
    'Line 5, column nightly_rate, "100.1234": Too many decimals: EUR has 2.',
    expect.stringContaining('Line 6, column nightly_rate, "0": A rate must be above zero'),
    expect.stringContaining('Line 7, column nightly_rate, "-5": A rate must be above zero'),
    'Line 8, column to, "2027-03-11": This is before the first night, 2027-03-12.',
    'Line 9, column board, "XX": Use one of RO, BB, HB, FB, AI.',
    "Line 9, column allotment: This cell is empty.",
    'Line 10, column nightly_rate, "99.5": Too many decimals: JPY has none.',
    'Line 12, column nightly_rate, "101.00": Two prices for the night of 2027-03-11: line 11 has 100.00.',
    "Nothing was loaded.",
  ]);
  expect(await storedNights(server)).toEqual([]);
});

test("a second price is found under a long row, past a short one that agrees with it", async () => {
  const sheet = rateSheet(
    { to: "2027-03-31" },
    { from: "2027-03-12", to: "2027-03-12" },
    { from: "2027-03-20", to: "2027-03-20", nightly_rate: "90" }
  );
  const { stderr } = await load(await serverWithHotels(), "rates", sheet);
  expect(stderr).toContain("Two prices for the night of 2027-03-20: line 2 has 100.00");
});

test("a room type in another case is the same offer", async () => {
  const server = await serverWithHotels();
  await load(server, "rates", rateSheet({}));
  const { stdout } = await load(server, "rates", rateSheet({ room_type: "DOUBLE" }));
  expect(stdout).toContain("0 added, 0 changed, 2 unchanged");
});

test("a file that is not a whole rate sheet is refused with the cause", async () => {
  const server = await serverWithHotels();
  const shifted = toText(rateTable({}, { nightly_rate: "100,50", max_adults: "" }), ",");
  for (const [content, cause] of [
    ["", "No header row"],
    [rateSheet({}).split("\n")[0], "no rows"],
    [rateSheet({}).replace("allotment", "stock"), "lacks allotment"],
    [rateSheet({ "Nightly Rate": "1" }), "twice"],
    [shifted, "Line 3: This row has 12 cells"],
    [rateSheet({}, { supplier: '"Beta' }), "never closed"],
    ["PK but no workbook", "not a readable Excel workbook"],
    [rateSheet(...Array(80).fill({ hotel_code: "H9" })), "Stopped after 50 faults"],
  ]) {
    expect.soft((await load(server, "rates", content)).stderr).toContain(cause);
  }
  expect(await storedNights(server)).toEqual([]);
});

test("an unquoted decimal comma is refused, also where the last cell is empty", async () => {
  const server = await serverWithHotels();
  const shifted = { nightly_rate: "100,50" };
  for (const table of [
    rateTable({ ...shifted, max_adults: "" }),
    rateTable({ ...shifted, notes: "" }, {}),
  ]) {
    const { stderr } = await load(server, "rates", toText(table, ","));
    expect.soft(stderr).toContain("Line 2: This row has 12 cells");
  }
  expect(await storedNights(server)).toEqual([]);
});

test.each([
  [MAX_DAYS_AHEAD, 0],
  [MAX_DAYS_AHEAD + 1, 1],
  [-MAX_DAYS_BACK, 0],
  [-MAX_DAYS_BACK - 1, 1],
])("a night %i days away exits with %i", async (days, code) => {
  const night = plusDays("2027-03-01", days);
  const sheet = rateSheet({ from: night, to: night });
  expect(await load(await serverWithHotels(), "rates", sheet)).toMatchObject({ code });
});

test("an interrupted load leaves each hotel whole, and a second run finishes it", async () => {
  const server = await serverWithHotels();
  const fillsOneCommit = ["A", "B", "C"].map((room_type) => ({ room_type, to: "2031-03-09" }));
  const table = rateTable(
    ...fillsOneCommit,
    { hotel_code: "H2" },
    { hotel_code: "H2", supplier: "Beta" }
  );
  // The clock is read at the start, and then for each offer that is written.
  let readings = 0;
  const clock = () => {
    if (++readings === 6) throw new Error("Interrupted");
    return server.platform.clock();
  };

  const interrupted = importRates({ db: server.db, clock }, [{ rows: () => table }]);

  await expect(interrupted).rejects.toThrow("Interrupted");
  expect(await storedNights(server)).toHaveLength(4383);
  const { stdout } = await load(server, "rates", toText(table));
  expect(stdout).toContain("4 added, 0 changed, 4,383 unchanged");
});
