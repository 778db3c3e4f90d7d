import { writeFileSync } from "node:fs";
import { join } from "node:path";
import { fromDayNumber } from "@staydesk/domain/common/dates";
import { staydesk } from "./command";
import { startServer } from "./server";

export const HOTELS = `code,name,city,country,stars,address
H1,Grand Cœur,Paris,FR,4,1 rue du Test
H2,Willa Łabędź,Łódź,PL,3,ul. Testowa 2
`;

const RATE = {
  hotel_code: "H1",
  supplier: "Alpha",
  room_type: "Double",
  board: "BB",
  refundable: "yes",
  currency: "EUR",
  from: "2027-03-10",
  to: "2027-03-11",
  nightly_rate: "100.00",
  allotment: "5",
};

/** Rows of cells, header first. Each argument overrides cells of a row that prices two nights. */
export function rateTable(...overrides) {
  const rows = overrides.map((cells) => ({ ...RATE, ...cells }));
  const columns = [...new Set(rows.flatMap(Object.keys))];
  return [columns, ...rows.map((row) => columns.map((column) => row[column] ?? ""))];
}

export const toText = (table, delimiter = ";", lineEnd = "\n") =>
  table.map((row) => row.join(delimiter) + lineEnd).join("");

export const rateSheet = (...overrides) => toText(rateTable(...overrides));

/** Saves `content` as a file, and runs `staydesk import` on it. */
export function load(server, kind, content, ...flags) {
  const isWorkbook = content.slice(0, 2).toString() === "PK";
  const file = join(server.environment.DATA_DIR, isWorkbook ? "sheet.xlsx" : "sheet.csv");
  writeFileSync(file, content);
  return staydesk(server, "import", kind, file, ...flags);
}

export async function serverWithHotels() {
  const server = await startServer();
  await load(server, "hotels", HOTELS);
  return server;
}

export async function storedNights({ db }) {
  const rows = await db
    .selectFrom("nightlyRates")
    .innerJoin("offers", "offers.key", "nightlyRates.offerKey")
    .select(["supplier", "night", "rate", "granted", "maxAdults", "freeCancelDays"])
    .orderBy("offerKey")
    .orderBy("night")
    .execute();
  return rows.map((row) => ({ ...row, night: fromDayNumber(row.night) }));
}
