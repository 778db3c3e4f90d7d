import { expect, test } from "vitest";
import { byPrice } from "../src/catalog/ordering";
import { cancelsFree, freeCancelUntil, stayTotal } from "../src/catalog/pricing";

const nights = {
  rate: [10_010, 10_020, 10_030, 0, 500],
  roomsLeft: [5, 3, 5, 5, 5],
  maxAdults: [4, 4, 2, 4, 4],
};

test("a total is the nights' rates times the rooms", () => {
  expect(stayTotal(nights, 0, 3, { rooms: 3, adults: 2 })).toBe(90_180);
  expect(stayTotal(nights, 1, 1, { rooms: 1, adults: 4 })).toBe(10_020);
});

test.each([
  ["has too few rooms", 0, 3, { rooms: 4, adults: 2 }],
  ["sleeps too few", 0, 3, { rooms: 3, adults: 3 }],
  ["has no price", 2, 2, { rooms: 1, adults: 1 }],
  ["lies beyond the last one known", 4, 2, { rooms: 1, adults: 1 }],
])("there is no total if one night %s", (_fault, first, count, party) => {
  expect(stayTotal(nights, first, count, party)).toBeUndefined();
});

test("cancelling is free through the day set by the strictest night", () => {
  const terms = { freeCancelUntil: freeCancelUntil("2027-03-10", [1, 3, 0]) };
  expect(cancelsFree(terms, "2027-03-07")).toBe(true);
  expect(cancelsFree(terms, "2027-03-08")).toBe(false);
  expect(cancelsFree({ freeCancelUntil: null }, "2027-01-01")).toBe(false);
});

test("prices are ordered within a currency, the preferred one first", () => {
  const ordered = [
    { currency: "USD", total: 900 },
    { currency: "USD", total: 10_000 },
    { currency: "CHF", total: 5000 },
    { currency: "JPY", total: 1 },
  ];
  expect(ordered.toReversed().sort(byPrice("USD"))).toEqual(ordered);
});
