import { writeFileSync } from "node:fs";
import { join } from "node:path";
import { addDays, format } from "date-fns";
import { uniqueWord } from "./company";

/** Read once, so that midnight cannot move a stay in the middle of a test. */
const TODAY = new Date();

export const inDays = (days) => format(addDays(TODAY, days), "yyyy-MM-dd");

export const sampleStay = () => ({
  checkIn: inDays(30),
  checkOut: inDays(33),
  rooms: 1,
  adults: 2,
});

/** For the sample stay, Alpha Beds costs 360.00 and cancels free. Beta Rooms costs 300.00. */
const TWO_SUPPLIERS = [
  { supplier: "Alpha Beds", nightly_rate: "120.00" },
  { supplier: "Beta Rooms", nightly_rate: "100.00", refundable: false },
];

async function importRows(server, kind, rows) {
  const file = join(server.folder, `${uniqueWord()}.csv`);
  const columns = Object.keys(rows[0]);
  const lines = rows.map((row) => columns.map((column) => row[column]));
  writeFileSync(file, [columns, ...lines].map((cells) => cells.join(",")).join("\n"));
  await server.staydesk("import", kind, file);
}

/**
 * Loads a hotel through the operator's command, by default in a city that no other test knows.
 * Each of `rates` is a row of the rate sheet, and needs only the columns that matter to the test.
 */
export async function addHotel(server, { rates = TWO_SUPPLIERS, ...columns } = {}) {
  const hotel = {
    code: uniqueWord(),
    name: "Grand Cœur",
    city: `Port ${uniqueWord()}`,
    country: "FR",
    stars: 4,
    address: "1 Rue Exemple",
    amenities: "Wi-Fi|Bar",
    timezone: "Europe/Paris",
    ...columns,
  };
  const usual = {
    hotel_code: hotel.code,
    room_type: "Double",
    board: "BB",
    refundable: true,
    currency: "EUR",
    from: inDays(-1),
    to: inDays(60),
    allotment: 5,
    free_cancel_days: 2,
  };
  const setRates = (rows) =>
    importRows(
      server,
      "rates",
      rows.map((row) => ({ ...usual, ...row }))
    );
  await importRows(server, "hotels", [hotel]);
  await setRates(rates);
  return { ...hotel, setRates };
}

/** The hotel with its id, and its offers, as `GET /hotels/:id/offers` gives them. */
export async function offersAt(hotel, { api }, stay = sampleStay()) {
  const query = new URLSearchParams({ ...stay, destination: `${hotel.name} ${hotel.city}` });
  const { items } = await api.get(`/hotels/search?${query}`);
  return api.get(`/hotels/${items[0].id}/offers?${new URLSearchParams(stay)}`);
}

/** Books through the API. `changes` go into the body, apart from `supplier`, which picks the offer. */
export async function book(hotel, person, { supplier = "Alpha Beds", ...changes } = {}) {
  const { checkIn, checkOut, rooms, adults } = { ...sampleStay(), ...changes };
  const stay = { checkIn, checkOut, rooms, adults };
  const { offers } = await offersAt(hotel, person, stay);
  const offer = offers.find((candidate) => candidate.supplier === supplier);
  return person.api.post("/reservations", {
    ...stay,
    offerId: offer.id,
    expectedTotal: offer.total,
    guests: [{ roomIndex: 0, fullName: "Greta Guest", isLead: true }],
    visibility: "company",
    ...changes,
  });
}
