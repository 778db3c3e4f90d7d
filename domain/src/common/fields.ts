import { z } from "zod";
import { isCurrency } from "./money";

// Messages are whole sentences: the API sends them, and the app uses them as translation keys.

const UNPRINTABLE = "Remove the characters that cannot be printed";

const boundedText = (max: number) =>
  z.string("Enter some text").trim().max(max, `Use at most ${max} characters`);

/** One line of a person's text, possibly empty. */
export const line = (max: number) =>
  boundedText(max).refine((text) => !/\p{Cs}|(?!\t)\p{Cc}/u.test(text), UNPRINTABLE);

export const requiredLine = (max: number, missing: string) => line(max).min(1, missing);

export const paragraphs = (max: number) =>
  boundedText(max).refine((text) => !/\p{Cs}|(?![\t\r\n])\p{Cc}/u.test(text), UNPRINTABLE);

export const wholeNumber = (min: number, max: number) => {
  const message = `Choose a number from ${min} to ${max}`;
  return z.int(message).min(min, message).max(max, message);
};

/** A number in a query string, where it arrives as text. */
export const queryNumber = (schema: z.ZodNumber) =>
  z.preprocess((value: number | string) => (value === "" ? NaN : Number(value)), schema);

export const queryFlag = z.union([z.boolean(), z.stringbool()], "Use true or false");

export const id = z.guid("This is not an id").toLowerCase();
export const idParams = z.object({ id });

export const version = wholeNumber(1, 2 ** 31 - 1);

export const calendarDate = z.iso
  .date({ error: "Enter a date", abort: true })
  .refine((date) => date >= "2000" && date < "2200", "Enter a date between 2000 and 2199");

export const amount = z.string().regex(/^\d{1,15}(\.\d{1,6})?$/, "Enter an amount such as 120.50");

export const currency = z.string().refine(isCurrency, "Choose a currency");

export const searchText = line(100);

export const visibility = z.enum(["own", "company"]);
export type Visibility = z.output<typeof visibility>;

export const idempotencyKey = z
  .string()
  .regex(/^[\x20-\x7e]{1,100}$/, "Use 1 to 100 printable ASCII characters");
