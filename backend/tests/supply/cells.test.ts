import { DAY } from "@staydesk/domain/common/dates";
import { format } from "date-fns/format";
import fc from "fast-check";
import { expect, test } from "vitest";
import { dateNotation, dateReader } from "#core/supply/sheets/dateCells";
import { CellFault } from "#core/supply/sheets/faults";
import { numberNotation, rateReader } from "#core/supply/sheets/numberCells";

const RUNS = { seed: 7, numRuns: 2000 };
const PLACE = { line: 2 };

test("a date in any common format is read as that date", () => {
  const readers = { dmy: dateReader(dateNotation("dmy")), mdy: dateReader(dateNotation("mdy")) };
  const either = ["yyyy-MM-dd", "yyyyMMdd", "d MMMM yyyy", "EEE, MMM do, yyyy", "dd-MMM-yy"];
  const formats = [
    ...[...either, "dd/MM/yyyy", "d.M.yy", "dd-MM-yyyy"].map((pattern) => [pattern, "dmy"]),
    ...[...either, "M/d/yy", "MM/dd/yyyy hh:mm a"].map((pattern) => [pattern, "mdy"]),
  ];
  const days = fc.integer({ min: 18_000, max: 30_000 });
  fc.assert(
    fc.property(days, fc.constantFrom(...formats), (day, [pattern, order]) => {
      const utc = new Date(day * DAY);
      const local = new Date(utc.getUTCFullYear(), utc.getUTCMonth(), utc.getUTCDate());
      expect(readers[order](format(local, pattern), PLACE)).toBe(day);
    }),
    RUNS
  );
});

test("an amount as any country writes it is read exactly, with no flag", () => {
  const formats = ["en-US", "de-DE", "fr-FR", "de-CH", "en-IN", "pl-PL"].map(
    (locale) => new Intl.NumberFormat(locale, { minimumFractionDigits: 2 })
  );
  const read = rateReader("EUR", numberNotation());
  const cents = fc.integer({ min: 1, max: 2e9 });
  fc.assert(
    fc.property(cents, fc.constantFrom(...formats), (amount, numbers) => {
      expect(read(numbers.format(amount / 100), PLACE)).toBe(amount);
    }),
    RUNS
  );
});

test("any other text gives a whole number or a fault, never a crash", () => {
  const readers = [dateReader(dateNotation()), rateReader("KWD", numberNotation())];
  const pieces = fc.constantFrom(..."0123456789.,-/ '€eT:", "00", "2028", "Mar");
  fc.assert(
    fc.property(
      fc.string({ unit: pieces, minLength: 1 }),
      fc.constantFrom(...readers),
      (text, read) => {
        try {
          return Number.isSafeInteger(read(text, PLACE));
        } catch (error) {
          return error instanceof CellFault;
        }
      }
    ),
    RUNS
  );
});

test.each(["2027-02-29", "31/04/2027", "2027-03-10T23:00:00Z", "46456", "March 2027"])(
  "%s is not taken for a date",
  (text) => expect(() => dateReader(dateNotation())(text, PLACE)).toThrow(CellFault)
);

test.each(["1,35,5", "12.34.56", "$120", "1e3", "(120)"])("%s is not taken for euros", (text) =>
  expect(() => rateReader("EUR", numberNotation())(text, PLACE)).toThrow(CellFault)
);
