const cursor = (position) => Buffer.from(JSON.stringify(position)).toString("base64url");

const AN_ID = "01900000-0000-7000-8000-000000000000";

/** What no form would send. */
export const ODD_VALUES = Object.values({
  types: [undefined, null, true, [], {}, [null], ["a", "b"], { length: 1 }, [[[[[[[[{}]]]]]]]]],
  blanks: ["", " ", "\0", "a\0b", "\ud800", "x\udfff", "\u202e😀"],
  syntax: ["\r\nX: y", "%_\\'\";--", "__proto__", "constructor"],
  longTexts: ["ﷺ".repeat(99), "x".repeat(101), "a b ".repeat(24), "x".repeat(5000)],
  numbers: [0, -1, 1.5, 2 ** 31 - 1, 2 ** 31, 2 ** 53, -1e308, "1e999", "NaN", "0x10"],
  amounts: ["0.001", "999999999999999", "90071992547409.91", "9".repeat(400)],
  dates: ["2027-02-30", "0000-00-00", "2000-01-01", "2199-12-31", "9999-12-31", "+275760-09-13"],
  months: ["2027-13", "0000-01", "9999-12", "2027-03-10T00:00:00Z"],
  ids: [AN_ID, AN_ID.toUpperCase(), "00000000-0000-0000-0000-000000000000"],
}).flat();

const POSITIONS = ["\0", "\ud800", 1e300, -1.5, 2 ** 40, null, "2027-02-30", AN_ID];

export const FORGED_CURSORS = [
  ...[null, {}, [], [[]]].map(cursor),
  ...POSITIONS.flatMap((odd) =>
    [[odd], [odd, AN_ID], [odd, odd, AN_ID], [1, odd, AN_ID], [odd, 1, 1, odd, odd]].map(cursor)
  ),
];

/** Whole bodies, as they go on the wire. */
export const ODD_BODIES = [
  "",
  "{",
  "null",
  "[]",
  '"text"',
  '{"__proto__":{"role":"admin"}}',
  '{"version":1e999}',
  "[".repeat(20_000) + "]".repeat(20_000),
  '{"a":'.repeat(9000) + "1" + "}".repeat(9000),
  JSON.stringify({ notes: "x".repeat(2 ** 20) }),
  Buffer.from([0xff, 0xfe, 0x00]),
];
