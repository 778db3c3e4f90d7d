import { DAY } from "@staydesk/domain/common/dates";
import { fold, foldedWords } from "@staydesk/domain/common/text";
import { LRUCache } from "lru-cache";
import { CellFault } from "./faults";
import { Notation, type Readings } from "./notation";
import type { CellReader } from "./rows";

export const dateOrders = ["dmy", "mdy"] as const;
export type DateOrder = (typeof dateOrders)[number];

export const dateNotation = (given?: DateOrder) => new Notation(dateOrders, "--date-order", given);

const MONTH_LANGUAGES = ["en", "en-GB", "fr", "de", "es", "it", "pt", "nl"];

function monthsByName() {
  const months = new Map<string, number>();
  for (const language of MONTH_LANGUAGES) {
    for (const style of ["long", "short"] as const) {
      const names = new Intl.DateTimeFormat(language, { month: style, timeZone: "UTC" });
      for (let month = 1; month <= 12; month++) {
        months.set(fold(names.format(Date.UTC(2000, month - 1))), month);
      }
    }
  }
  return months;
}

const MIDNIGHT = /[T ](00?:00(:00(\.0+)?)?(Z| ?[+-]\d\d:?\d\d)?|12:00(:00)?\sAM)$/i;
const YEAR_FIRST = /^(\d{4})(?:([-/.])(\d\d?)\2(\d\d?)|(\d\d)(\d\d))$/;
const YEAR_LAST = /^(\d\d?)([-/.]) ?(\d\d?)\2 ?(\d{4}|\d\d)\.?$/;
const FILLER_WORD = /^(of|de|(mon|tues?|wed(nes)?|thu(rs?)?|fri|sat(ur)?|sun)(day)?)$/;

/** A day number, or undefined for a day that no calendar has. */
function dayOf(year = "", month: string | number = "", day = "") {
  const fullYear = Number(year) + (year.length === 2 ? 2000 : 0);
  const date = new Date(Date.UTC(fullYear, Number(month) - 1, Number(day)));
  const exists = date.getUTCFullYear() === fullYear && date.getUTCMonth() === Number(month) - 1;
  return exists ? date.getTime() / DAY : undefined;
}

/** `10 March 2027`, `Wed, March 10th, 2027`, `10-Mar-27`, `2027 Mar 10`, `1er mars 2027`. */
function spelledDay(text: string, months: Map<string, number>) {
  const words = foldedWords(text).filter((word) => !FILLER_WORD.test(word));
  const month = words.map((word) => months.get(word)).find(Boolean);
  const numbers = words.flatMap((word) => /^(\d+)(?:st|nd|rd|th|er)?$/.exec(word)?.[1] ?? []);
  if (!month || words.length !== 3 || numbers.length !== 2) return undefined;
  const [day, year] = numbers[0]?.length === 4 ? numbers.reverse() : numbers;
  return dayOf(year, month, day);
}

function readingsOf(text: string, months: Map<string, number>): Readings<DateOrder, number> {
  const [, first, , second, lastYear] = YEAR_LAST.exec(text) ?? [];
  if (lastYear) return { dmy: dayOf(lastYear, second, first), mdy: dayOf(lastYear, first, second) };

  const [, year, , month, day, packedMonth, packedDay] = YEAR_FIRST.exec(text) ?? [];
  const only = year
    ? dayOf(year, month ?? packedMonth, day ?? packedDay)
    : spelledDay(text, months);
  return { dmy: only, mdy: only };
}

/** Reads dates as day numbers. */
export function dateReader(notation: Notation<DateOrder>): CellReader<number> {
  const months = monthsByName();
  const known = new LRUCache<string, Readings<DateOrder, number>>({
    max: 10_000,
    memoMethod: (text) => readingsOf(text.replace(MIDNIGHT, ""), months),
  });
  return (cell, place) => {
    const text = String(cell);
    // Whoever writes dates with dots puts the day first.
    const day = notation.resolve(known.memo(text), place, text.includes(".") ? "dmy" : undefined);
    if (day !== undefined) return day;
    const order = notation.given ? ` in ${notation.given} order` : "";
    throw new CellFault(`This is not a date${order}. Write it like 2028-03-31.`);
  };
}
