import { z } from "zod";
import { formatDecimal, parseDecimal, scale, type MinorUnits } from "./money";

/** Hundredths of a percent. */
export type BasisPoints = number;

const WHOLE = 10_000;

export const toBasisPoints = (percent: string): BasisPoints => parseDecimal(percent, 2) ?? NaN;

export const toPercent = (markup: BasisPoints): string =>
  formatDecimal(markup, 2).replace(/\.?0+$/, "");

/** A percentage as a decimal string, such as `"12.5"`. Many phones' keypads offer only a comma. */
export const markupPercent = z
  .string()
  .trim()
  .overwrite((percent) => percent.replace(",", "."))
  .refine((percent) => {
    const markup = toBasisPoints(percent);
    return markup >= 0 && markup <= WHOLE;
  }, "Enter a percentage from 0 to 100, with at most two decimals");

export const withMarkup = (net: MinorUnits, markup: BasisPoints): MinorUnits =>
  scale(net, WHOLE + markup, WHOLE);
