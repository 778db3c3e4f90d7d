import { data as iso4217 } from "currency-codes";

export const currencyNames = new Map(iso4217.map(({ code, currency }) => [code, currency]));
