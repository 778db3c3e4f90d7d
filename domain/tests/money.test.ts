import fc from "fast-check";
import { expect, test } from "vitest";
import { toBasisPoints, toPercent, withMarkup } from "../src/common/markup";
import { amountDifference, formatMoney, scale, toAmount, toMinorUnits } from "../src/common/money";

test.each([
  ["901.80", "EUR", 90_180],
  ["0.05", "EUR", 5],
  ["30000", "JPY", 30_000],
  ["256.530", "KWD", 256_530],
  ["-0.001", "KWD", -1],
])("%s %s is %i minor units, and back", (amount, currency, units) => {
  expect(toMinorUnits(amount, currency)).toBe(units);
  expect(toAmount(units, currency)).toBe(amount);
});

test("any amount survives being written and read", () => {
  const currencies = fc.constantFrom("EUR", "JPY", "KWD", "CLF");
  fc.assert(
    fc.property(fc.maxSafeInteger(), currencies, (units, currency) => {
      expect(toMinorUnits(toAmount(units, currency), currency)).toBe(units);
    }),
    { seed: 1 }
  );
});

test("zeros may be missing or spare, but no digit is ever rounded away", () => {
  expect(["12", "12.0", "12.000"].map((text) => toMinorUnits(text, "EUR"))).toEqual([
    1200, 1200, 1200,
  ]);
  expect(toMinorUnits("12.001", "EUR")).toBeUndefined();
  expect(toMinorUnits("12.5", "JPY")).toBeUndefined();
  expect(toMinorUnits("90071992547409.91", "EUR")).toBe(Number.MAX_SAFE_INTEGER);
  expect(toMinorUnits("90071992547409.92", "EUR")).toBeUndefined();
});

test.each(["", "1.", ".5", "1,50", "1e3", " 1", "0x10", "١٢"])("%j is not an amount", (text) => {
  expect(toMinorUnits(text, "EUR")).toBeUndefined();
});

test("a difference is exact, and money reads with its code and thousands", () => {
  expect(amountDifference("0.10", "0.30", "EUR")).toBe("-0.20");
  expect(formatMoney("-1234567.890", "KWD")).toBe("KWD -1,234,567.890");
  expect(formatMoney("999", "JPY")).toBe("JPY 999");
});

test("scaling rounds half up, once, however large the amount", () => {
  expect([149, 150].map((units) => scale(units, 1, 100))).toEqual([1, 2]);
  expect(scale(Number.MAX_SAFE_INTEGER, 10_000, 10_000)).toBe(Number.MAX_SAFE_INTEGER);
  expect(withMarkup(90_180, toBasisPoints("12.5"))).toBe(101_453);
  expect([0, 1000, 1250, 10_000].map(toPercent)).toEqual(["0", "10", "12.5", "100"]);
});
