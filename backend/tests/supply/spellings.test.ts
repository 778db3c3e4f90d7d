import { describe, expect, test } from "vitest";
import writeWorkbook from "write-excel-file/node";
import {
  load,
  rateSheet,
  rateTable,
  serverWithHotels,
  storedNights,
  toText,
} from "../support/sheets";

const ROW = {
  room_type: "Supérieure",
  from: "2027-04-03",
  to: "2027-04-13",
  nightly_rate: "1355.90",
};
const TABLE = rateTable(ROW);
const CLEAN = toText(TABLE, ",");
const spelled = (cells) => rateSheet({ ...ROW, ...cells });
const utf16 = Buffer.from(`\uFEFF${toText(TABLE, "\t", "\r\n")}`, "utf16le");

const dateCell = (date) => ({ value: new Date(date), format: "dd/mm/yyyy" });
const workbookRows = rateTable({
  ...ROW,
  refundable: true,
  from: dateCell(ROW.from),
  to: dateCell(ROW.to),
  nightly_rate: 1355.8999999999999,
  allotment: 5,
});

const forms = {
  "a spreadsheet's export": `\uFEFF${spelled({ nightly_rate: "1.355,90" })}`,
  tabs: toText(TABLE, "\t"),
  "a sep= line": `sep=;\r\n${toText(TABLE, ";", "\r\n")}`,
  "carriage returns": toText(TABLE, ",", "\r"),
  "no last line end": CLEAN.trim(),
  "UTF-16": utf16,
  "big-endian UTF-16": Buffer.from(utf16).swap16(),
  "a title and empty rows": `Rates, "final"; from Alpha\n\n${toText([TABLE[0], [], ["", ""], TABLE[1]])}`,
  "quotes and spaces": toText(
    TABLE.map((row) => row.map((cell) => `"${cell}"`)),
    ", "
  ),
  "a delimiter ending each row": `${TABLE[0].join()}\n${TABLE[1].join()},\n`,
  "other headings and order": toText(
    [TABLE[0].map((name) => ` ${name.toUpperCase().replace("_", " ")}`), TABLE[1]].map((row) =>
      row.toReversed()
    )
  ),
  "other case": spelled({ supplier: "ALPHA", board: "bb", refundable: "TRUE", currency: "eur" }),
  "decomposed accents": CLEAN.normalize("NFD"),
  "a symbol and spaced thousands": spelled({ nightly_rate: "1\u202F355,9 €", allotment: "5,0" }),
  "dotted dates": spelled({ from: "3.4.2027", to: "13.04.27" }),
  "day-first slashes": spelled({ from: "03/04/2027", to: "13/04/2027" }),
  "month-first slashes": spelled({ from: "4/3/27", to: "4/13/27" }),
  "spelled-out dates": spelled({ from: "Saturday, April 3rd, 2027", to: "13 avril 2027" }),
  "dates with midnight": spelled({ from: "2027-04-03 00:00:00", to: "2027/04/13" }),
  "a workbook": await writeWorkbook([["Summer rates"], [], ...workbookRows]).toBuffer(),
};

test("every way of saving a sheet gives the clean file's result", async () => {
  const server = await serverWithHotels();
  await load(server, "rates", CLEAN);
  expect((await storedNights(server))[0]).toMatchObject({ night: "2027-04-03", rate: 135_590 });

  for (const [form, content] of Object.entries(forms)) {
    expect.soft(await load(server, "rates", content, "--dry-run"), form).toMatchObject({
      stdout: expect.stringContaining("0 added, 0 changed, 11 unchanged"),
      stderr: "",
    });
  }
});

test("a legacy encoding is refused until it is named", async () => {
  const server = await serverWithHotels();
  const legacy = Buffer.from(CLEAN, "latin1");

  expect((await load(server, "rates", legacy)).stderr).toMatch(
    /Line 2, column room_type.*--encoding/
  );
  await load(server, "rates", legacy, "--encoding", "windows-1252");
  expect((await load(server, "rates", CLEAN)).stdout).toContain("11 unchanged");
});

test("a workbook with two rate sheets needs --sheet", async () => {
  const server = await serverWithHotels();
  const sheets = ["Summer", "Winter"].map((sheet) => ({ sheet, data: workbookRows }));
  const workbook = await writeWorkbook(sheets).toBuffer();

  expect((await load(server, "rates", workbook)).stderr).toContain("--sheet");
  expect((await load(server, "rates", workbook, "--sheet", "Winter")).stdout).toContain("11 added");
});

describe("a value that can be read in two ways", () => {
  const oneNight = (date, cells = {}) => ({ from: date, to: date, ...cells });

  test.each([
    [oneNight("03/04/2028"), "--date-order", "dmy", { night: "2028-04-03" }],
    [oneNight("03/04/2028"), "--date-order", "mdy", { night: "2028-03-04" }],
    [{ nightly_rate: "120.500" }, "--decimal", "point", { rate: 12_050 }],
    [{ nightly_rate: "120.500" }, "--decimal", "comma", { rate: 12_050_000 }],
    [{ nightly_rate: "1,355" }, "--decimal", "point", { rate: 135_500 }],
  ])("%o stops the load until %s %s", async (cells, flag, choice, expected) => {
    const server = await serverWithHotels();
    const refused = await load(server, "rates", rateSheet(cells));
    expect(refused).toMatchObject({ code: 1, stderr: expect.stringMatching(`^Line 2.*${flag}`) });
    expect(await storedNights(server)).toEqual([]);

    await load(server, "rates", rateSheet(cells), flag, choice);
    expect((await storedNights(server))[0]).toMatchObject(expected);
  });

  test("is settled by a later row", async () => {
    const server = await serverWithHotels();
    const doubtful = oneNight("03/04/2028", { nightly_rate: "1.355" });
    await load(
      server,
      "rates",
      rateSheet(doubtful, oneNight("03/25/2028", { nightly_rate: "99,50" }))
    );

    expect(await storedNights(server)).toMatchObject([
      { night: "2028-03-04", rate: 135_500 },
      { night: "2028-03-25", rate: 9950 },
    ]);
  });

  test("is not settled by the decimal mark of an allotment", async () => {
    const row = oneNight("2027-03-10", { nightly_rate: "1.350", allotment: "5.0" });
    const { stderr } = await load(await serverWithHotels(), "rates", rateSheet(row));
    expect(stderr).toMatch(/^Line 2, column nightly_rate.*--decimal/);
  });

  test("is not settled by a column that uses both", async () => {
    const rows = ["25/03/2028", "03/04/2028", "03/26/2028"].map((date) => oneNight(date));
    const { stderr } = await load(await serverWithHotels(), "rates", rateSheet(...rows));
    expect(stderr).toMatch(/^Line 3.*uses both/);
  });

  test("is no doubt where the currency's own digits explain it", async () => {
    const server = await serverWithHotels();
    const dinars = oneNight("2027-03-10", { currency: "KWD", nightly_rate: "42.755" });
    const yen = oneNight("2027-03-10", { currency: "JPY", nightly_rate: "10,000" });
    await load(server, "rates", rateSheet(dinars, yen));
    expect(await storedNights(server)).toMatchObject([{ rate: 42_755 }, { rate: 10_000 }]);
  });

  test.each([
    ["12.000", "99.50"],
    ["12,000", "99,50"],
  ])("%s yen is twelve thousand, also beside %s euros", async (yen, euros) => {
    const server = await serverWithHotels();
    const rows = [{ nightly_rate: euros }, { currency: "JPY", nightly_rate: yen }];
    await load(server, "rates", rateSheet(...rows.map((row) => oneNight("2027-03-10", row))));
    expect(await storedNights(server)).toMatchObject([{ rate: 9950 }, { rate: 12_000 }]);
  });
});
