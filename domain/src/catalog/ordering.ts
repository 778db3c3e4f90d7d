import type { MinorUnits } from "../common/money";

export interface Price {
  currency: string;
  total: MinorUnits;
}

export const byText = (a: string, b: string) => (a === b ? 0 : a < b ? -1 : 1);

/** The company's own currency first, then by code. */
export const byCurrency = (preferred: string) => (a: string, b: string) =>
  Number(b === preferred) - Number(a === preferred) || byText(a, b);

/** Totals compare only within a currency. */
export function byPrice(preferred: string) {
  const compareCurrencies = byCurrency(preferred);
  return (a: Price, b: Price) =>
    a.currency === b.currency ? a.total - b.total : compareCurrencies(a.currency, b.currency);
}
