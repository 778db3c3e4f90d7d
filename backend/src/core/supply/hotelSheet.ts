import { getCountry, getTimezonesForCountry } from "countries-and-timezones";
import { CellFault, Faults } from "./sheets/faults";
import type { Header } from "./sheets/header";
import { forEachRow, type CellReader, type Row } from "./sheets/rows";
import { textReader } from "./sheets/textCells";

export const hotelColumns = {
  required: ["code", "name", "city", "country", "stars", "address"],
  optional: ["amenities", "timezone"],
} as const;

type Column = (typeof hotelColumns)["required" | "optional"][number];

export interface HotelFacts {
  code: string;
  name: string;
  city: string;
  countryCode: string;
  stars: number;
  address: string;
  /** A JSON array. */
  amenities: string;
  timezone: string;
}

const MAX_HOTEL_ROWS = 500_000;

export const readHotelCode = textReader(64);

const readCountry: CellReader<string> = (cell) => {
  const code = String(cell).toUpperCase();
  if (/^[A-Z]{2}$/.test(code) && getCountry(code)) return code;
  throw new CellFault("Use a two-letter country code, such as FR or GB.");
};

const readStars: CellReader<number> = (cell) => {
  const [, stars] = /^([1-5])(?:[.,]0+)?\s*(?:[*★]|stars?)?$/i.exec(String(cell)) ?? [];
  if (stars) return Number(stars);
  throw new CellFault("Use a whole number from 1 to 5.");
};

const readAmenities: CellReader<string> = (cell, place) => {
  const names = textReader(2000)(cell, place).split("|");
  return JSON.stringify([...new Set(names.map((name) => name.trim()).filter(Boolean))]);
};

/** Node lists some zones by former names (Asia/Calcutta), so a valid name is kept as written. */
function timezoneReader(): CellReader<string> {
  const valid = new Set<string>();
  return (cell) => {
    const timeZone = String(cell);
    if (valid.has(timeZone)) return timeZone;
    // Abbreviations such as EST are accepted by Intl, but most ignore summer time.
    if (!/^(UTC|[a-z]+\/[\w/+-]+)$/i.test(timeZone) || !isKnownZone(timeZone)) {
      throw new CellFault("Use an IANA time zone, such as Europe/Paris.");
    }
    valid.add(timeZone);
    return timeZone;
  };
}

function isKnownZone(timeZone: string) {
  try {
    return Boolean(new Intl.DateTimeFormat("en", { timeZone }));
  } catch {
    return false;
  }
}

/** The country's zone, provided that all of its zones keep the same time. */
function onlyZoneOf(countryCode: string) {
  const zones = getTimezonesForCountry(countryCode) ?? [];
  if (new Set(zones.map((zone) => `${zone.utcOffset} ${zone.dstOffset}`)).size !== 1) return;
  return (zones.find((zone) => zone.countries[0] === countryCode) ?? zones[0])?.name;
}

/** Checks the whole sheet. What it leaves out of a stored hotel is kept. */
export async function readHotelSheet(header: Header<Column>, stored: Map<string, HotelFacts>) {
  const readTimezone = timezoneReader();

  function timezoneOf(row: Row<Column>, countryCode?: string, before?: HotelFacts) {
    if (row.cell("timezone") !== "") return row.optional("timezone", readTimezone);
    if (!countryCode) return undefined;
    if (before?.countryCode === countryCode) return before.timezone;
    const needed = `${countryCode} has several time zones. Name the hotel's, as in Europe/Madrid.`;
    return onlyZoneOf(countryCode) ?? row.refuse("timezone", needed);
  }

  function readHotel(row: Row<Column>): HotelFacts | undefined {
    const code = row.required("code", readHotelCode);
    const name = row.required("name", textReader(200));
    const city = row.required("city", textReader(100));
    const countryCode = row.required("country", readCountry);
    const stars = row.required("stars", readStars);
    const address = row.optional("address", textReader(500)) ?? "";
    const before = code ? stored.get(code) : undefined;
    const kept = header.positions.has("amenities") ? undefined : before?.amenities;
    const amenities = row.optional("amenities", readAmenities) ?? kept ?? "[]";
    const timezone = timezoneOf(row, countryCode, before);
    if (!code || !name || !city || !countryCode || !stars || !timezone) return undefined;
    return { code, name, city, countryCode, stars, address, amenities, timezone };
  }

  const faults = new Faults();
  const hotels = new Map<string, { line: number; facts: HotelFacts }>();
  await forEachRow(header, { faults, maxRows: MAX_HOTEL_ROWS }, (row) => {
    const facts = readHotel(row);
    if (!facts) return;
    const earlier = hotels.get(facts.code);
    if (!earlier) hotels.set(facts.code, { line: row.line, facts });
    else if (JSON.stringify(earlier.facts) !== JSON.stringify(facts)) {
      row.refuse("code", `Line ${earlier.line} has the same code with other details.`);
    }
  });
  faults.throwAny();
  return [...hotels.values()].map(({ facts }) => facts);
}
