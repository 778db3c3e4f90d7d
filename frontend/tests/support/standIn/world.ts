import { plusDays } from "@staydesk/domain/common/dates";
import { format } from "date-fns/format";

export const PASSWORD = "sample password for tests";

export const today = () => format(new Date(), "yyyy-MM-dd");
export const inDays = (days) => plusDays(today(), days);

const fixedId = (number) => `00000000-0000-4000-8000-${String(number).padStart(12, "0")}`;
const stamps = { version: 1, createdAt: "2026-01-05T09:00:00.000Z" };

const company = (number, legalName) => ({
  id: fixedId(number),
  legalName,
  taxId: "FR00123456789",
  country: "FR",
  billingAddress: "1 Sample Street, Paris",
  defaultCurrency: "EUR",
  defaultMarkup: "0",
  status: "active",
  ...stamps,
});

export const companies = { ours: company(1, "Sample Travel"), other: company(2, "Other Tours") };

const person = (number, fullName, role, employer) => ({
  id: fixedId(number),
  companyId: employer?.id,
  email: `${fullName.split(" ")[0].toLowerCase()}@sample.test`,
  fullName,
  phone: null,
  role,
  status: "active",
  ...stamps,
});

export const people = {
  admin: person(11, "Ada Admin", "admin", companies.ours),
  agent: person(12, "Ana Agent", "agent", companies.ours),
  colleague: person(13, "Ben Colleague", "agent", companies.ours),
  outsider: person(14, "Olga Outsider", "admin", companies.other),
  noCompany: person(15, "Noah Nobody", "agent"),
};

const hotel = (number, name, stars, extras) => ({
  id: fixedId(number),
  name,
  city: "Paris",
  countryCode: "FR",
  stars,
  address: `${number} Rue Exemple`,
  timezone: "Europe/Paris",
  amenities: ["Wi-Fi", "Bar"],
  ...extras,
});

export const hotels = {
  grand: hotel(21, "Grand Cœur", 4, { advisory: { score: 2.1, message: "Take normal care" } }),
  petit: hotel(22, "Petit Jardin", 3),
};

const offer = (number, { id }, supplier, rate, refundable) => ({
  id: fixedId(number),
  hotelId: id,
  supplier,
  roomType: "Double",
  board: "BB",
  refundable,
  currency: "EUR",
  /** In cents. Rate and allotment are the same on every night. */
  rate,
  allotment: 5,
  maxAdults: 4,
  freeCancelDays: 2,
});

export const offers = {
  flexible: offer(31, hotels.grand, "Alpha Beds", 12000, true),
  cheapest: offer(32, hotels.grand, "Beta Rooms", 10000, false),
  petit: offer(33, hotels.petit, "Alpha Beds", 15000, true),
};

const copies = (records) => structuredClone(Object.values(records));

/** What one stand-in holds. A test may change it directly, as the operator would. */
export const createWorld = () => ({
  companies: copies(companies),
  users: copies(people),
  hotels: copies(hotels),
  offers: copies(offers),
  searches: [],
  reservations: [],
  requests: [],
  signIns: [],
  answered: new Map(),
});

export const byId = (records, id) => records.find((record) => record.id === id);

export function pageOf(records, { cursor = "0", limit }) {
  const end = Number(cursor) + limit;
  return {
    items: records.slice(Number(cursor), end),
    nextCursor: end < records.length ? String(end) : null,
  };
}
