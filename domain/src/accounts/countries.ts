import { getAllCountries } from "countries-and-timezones";

const namesByCode = new Map(
  Object.values(getAllCountries()).map(({ id, name }): [string, string] => [id, name])
);

export const isCountry = (code: string) => namesByCode.has(code);

export const countryName = (code: string) => namesByCode.get(code) ?? code;

export const countryCodes = [...namesByCode.keys()];
