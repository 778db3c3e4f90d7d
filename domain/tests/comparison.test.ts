import { expect, test } from "vitest";
import { compareOffers, surcharge } from "../src/catalog/comparison";

const offer = (supplier, total, freeCancelUntil = null, currency = "EUR") => ({
  supplier,
  total,
  freeCancelUntil,
  currency,
});

test("totals are compared as amounts, and only inside a currency", () => {
  const [high, low, yen] = [
    offer("A", "1000.00"),
    offer("B", "999.90"),
    offer("C", "5", null, "JPY"),
  ];
  const [euros, yens] = compareOffers([high, low, yen], "2027-03-01");
  expect(euros.offers).toEqual([low, high]);
  expect(yens.cheapest).toBe(yen);
  expect(surcharge(high, euros)).toBe("0.10");
  expect(surcharge(low, euros)).toBeUndefined();
});

test("at equal totals, the offer that cancels free is the cheapest", () => {
  const flexible = offer("B", "100.00", "2027-03-08");
  expect(compareOffers([offer("A", "100.00"), flexible], "2027-03-01")[0].cheapest).toBe(flexible);
});

test("an offer is the cheapest refundable through its last free day, and not after", () => {
  const offers = [offer("A", "100.00", "2027-03-08"), offer("B", "120.00", "2027-03-10")];
  expect(compareOffers(offers, "2027-03-08")[0].cheapestRefundable).toBe(offers[0]);
  expect(compareOffers(offers, "2027-03-09")[0].cheapestRefundable).toBe(offers[1]);
});

test("each supplier is charted once, at its lowest total", () => {
  const offers = [offer("A", "300.00"), offer("B", "200.00"), offer("A", "100.00")];
  expect(compareOffers(offers, "2027-03-01")[0].bySupplier).toEqual([offers[2], offers[1]]);
});
