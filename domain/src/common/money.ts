import { data as iso4217 } from "currency-codes";

/** Money inside the program: a whole number of the currency's smallest unit. */
export type MinorUnits = number;

const digitsByCurrency = new Map(iso4217.map(({ code, digits }) => [code, digits]));

export const isCurrency = (code: string) => digitsByCurrency.has(code);

export function currencyDigits(currency: string): number {
  const digits = digitsByCurrency.get(currency);
  if (digits === undefined) throw new RangeError(`Unknown currency ${currency}`);
  return digits;
}

/** Reads a decimal string exactly. Undefined if it is not one, or is finer than `digits`. */
export function parseDecimal(text: string, digits: number): number | undefined {
  const [, whole, fraction = ""] = /^(-?\d+)(?:\.(\d+))?$/.exec(text) ?? [];
  if (whole === undefined || /[1-9]/.test(fraction.slice(digits))) return undefined;
  const units = Number(whole + fraction.slice(0, digits).padEnd(digits, "0"));
  return Number.isSafeInteger(units) ? units : undefined;
}

export function formatDecimal(units: number, digits: number): string {
  const figures = String(Math.abs(units)).padStart(digits + 1, "0");
  const sign = units < 0 ? "-" : "";
  return digits ? `${sign}${figures.slice(0, -digits)}.${figures.slice(-digits)}` : sign + figures;
}

export const toMinorUnits = (amount: string, currency: string): MinorUnits | undefined =>
  parseDecimal(amount, currencyDigits(currency));

/** The form on the wire: `901.80`. */
export const toAmount = (units: MinorUnits, currency: string): string =>
  formatDecimal(units, currencyDigits(currency));

/** For amounts that the server sent, which are always exact. */
export function unitsOf(amount: string, currency: string): MinorUnits {
  const units = toMinorUnits(amount, currency);
  if (units === undefined) throw new RangeError(`Not an amount in ${currency}`);
  return units;
}

export const amountDifference = (amount: string, minus: string, currency: string): string =>
  toAmount(unitsOf(amount, currency) - unitsOf(minus, currency), currency);

/** `1,355.90`, for a column whose currency is named elsewhere. */
export const formatAmount = (amount: string): string =>
  amount.replace(/\d+/, (whole) => whole.replace(/\B(?=(\d{3})+$)/g, ","));

/** `EUR 1,355.90`. Agents work across currencies, where a code is clearer than a symbol. */
export const formatMoney = (amount: string, currency: string): string =>
  `${currency} ${formatAmount(amount)}`;

/** `units × numerator ÷ denominator`, rounded half up. */
export function scale(units: MinorUnits, numerator: number, denominator: number): MinorUnits {
  const divisor = BigInt(denominator);
  return Number((2n * BigInt(units) * BigInt(numerator) + divisor) / (2n * divisor));
}
