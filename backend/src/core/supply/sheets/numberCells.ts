import { currencyDigits, parseDecimal, type MinorUnits } from "@staydesk/domain/common/money";
import type { Cell } from "#infrastructure/spreadsheets";
import { CellFault, type Place } from "./faults";
import { Notation } from "./notation";
import type { CellReader } from "./rows";

export const decimalMarks = ["point", "comma"] as const;
export type DecimalMark = (typeof decimalMarks)[number];

export const numberNotation = (given?: DecimalMark) =>
  new Notation(decimalMarks, "--decimal", given);

/** Digits, bare or in groups: of three, or of two and then three as in India. */
function numberPattern(decimal: string, thousands: string) {
  const mark = `[${thousands}\\s'’]`;
  const grouped = `[1-9]\\d{0,2}(?:${mark}\\d{3})+|[1-9]\\d?(?:${mark}\\d\\d)+${mark}\\d{3}`;
  return new RegExp(`^([-+]?)(\\d+|${grouped})(?:[${decimal}](\\d+))?$`);
}

const PATTERNS = { point: numberPattern(".", ","), comma: numberPattern(",", ".") };
const DIGITS = /^\d+$/;
const THOUSANDS = /^[1-9]\d{0,2}[.,]\d{3}$/;

function plainDecimal(text: string, mark: DecimalMark) {
  const match = PATTERNS[mark].exec(text);
  if (!match) return undefined;
  const [, sign, whole = "", fraction] = match;
  return `${sign === "-" ? sign : ""}${whole.length > 3 ? whole.replace(/\D/g, "") : whole}${fraction ? `.${fraction}` : ""}`;
}

/** How to take `12.500` or `12,500` in a file that does not show its decimal mark. */
function customaryMark(text: string, digits: number): DecimalMark | undefined {
  const hasPoint = text.includes(".");
  if (digits === 0) return hasPoint ? "comma" : "point";
  return digits === 3 && hasPoint ? "point" : undefined;
}

/** The cell as `1355.90`, for a quantity that has `digits` decimals. */
function decimalOf(cell: Cell, digits: number, notation: Notation<DecimalMark>, place: Place) {
  if (typeof cell === "number" || DIGITS.test(cell)) return String(cell);
  const readings = { point: plainDecimal(cell, "point"), comma: plainDecimal(cell, "comma") };
  return notation.resolve(readings, place, customaryMark(cell, digits));
}

export const wholeNumberReader =
  (min: number, max: number, notation: Notation<DecimalMark>): CellReader<number> =>
  (cell, place) => {
    const value = Number(decimalOf(cell, 0, notation, place));
    if (Number.isInteger(value) && value >= min && value <= max) return value;
    throw new CellFault(`Use a whole number from ${min} to ${max.toLocaleString("en")}.`);
  };

/** Leaves room for the longest stay, the most rooms and a markup within exact arithmetic. */
const MAX_RATE: MinorUnits = 1e12;

/** Reads prices in one currency. A cell may carry that currency's code or symbol, and no other. */
export function rateReader(
  currency: string,
  notation: Notation<DecimalMark>
): CellReader<MinorUnits> {
  const digits = currencyDigits(currency);
  const symbols = (["symbol", "narrowSymbol"] as const).map((currencyDisplay) => {
    const format = new Intl.NumberFormat("en", { style: "currency", currency, currencyDisplay });
    return format.format(0).replace(/\s*0(\.0+)?$/, "");
  });
  const labels = [currency, ...symbols];

  function withoutLabel(cell: Cell) {
    if (typeof cell === "number") return cell;
    const label = labels.find((it) => cell.startsWith(it) || cell.endsWith(it));
    return label ? cell.replace(label, "").trim() : cell;
  }

  return (cell, place) => {
    const amount = withoutLabel(cell);
    // No room costs twelve yen, whatever mark the file's other currencies use.
    if (digits === 0 && typeof amount === "string" && THOUSANDS.test(amount)) {
      return Number(amount.replace(/\D/, ""));
    }
    const decimal = decimalOf(amount, digits, notation, place);
    if (decimal === undefined) {
      const mark = notation.given ? ` with a decimal ${notation.given}` : "";
      throw new CellFault(`This is not an amount in ${currency}${mark}.`);
    }
    if (Number(decimal) <= 0) {
      throw new CellFault("A rate must be above zero. To stop sales, set the allotment to 0.");
    }
    if (Number(decimal) * 10 ** digits > MAX_RATE) throw new CellFault("This rate is too large.");
    const rate = parseDecimal(decimal, digits);
    if (rate !== undefined) return rate;
    // A guess that does not fit proves nothing: the file is read again, or refused for the doubt.
    if (notation.isGuessed) return MAX_RATE;
    throw new CellFault(`Too many decimals: ${currency} has ${digits || "none"}.`);
  };
}
