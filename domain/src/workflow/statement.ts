import { z } from "zod";

/** `YYYY-MM`. */
export type Month = string;

export const month = z
  .string()
  .regex(/^2[01]\d\d-(0[1-9]|1[0-2])$/, "Enter a month such as 2027-03");

export function plusMonths(from: Month, months: number): Month {
  const first = new Date(from);
  first.setUTCMonth(first.getUTCMonth() + months);
  return first.toISOString().slice(0, 7);
}

const figuresSchema = z.object({
  stays: z.number().describe("Reservations that were not cancelled"),
  net: z.string(),
  selling: z.string(),
  margin: z.string(),
  charges: z.string().describe("What cancelled reservations cost"),
});

const lineSchema = figuresSchema.extend({ id: z.string(), name: z.string() });

const currencyStatementSchema = figuresSchema.extend({
  currency: z.string(),
  byAgent: z.array(lineSchema),
  bySupplier: z.array(lineSchema),
});

export const statementSchema = z.object({
  month: z.string(),
  currencies: z.array(currencyStatementSchema),
});

export type StatementFigures = z.output<typeof figuresSchema>;
export type StatementLine = z.output<typeof lineSchema>;
export type CurrencyStatement = z.output<typeof currencyStatementSchema>;
export type Statement = z.output<typeof statementSchema>;
