import { nightCount } from "@staydesk/domain/catalog/stay";
import type { Instant } from "@staydesk/domain/common/dates";
import { toAmount } from "@staydesk/domain/common/money";
import { csvStream } from "#infrastructure/csv";
import type { Database, Tables } from "#infrastructure/database/database";
import { acrossCompanies, CompanyScope } from "#infrastructure/database/scope";
import { historyOf } from "../records/history";
import { guestsOf } from "../reservations/guests";

const PAGE_SIZE = 1000;
const CHANGES_FOR_SUPPLIERS = ["guests", "noShow"];

/** What is news to the supplier. A hold that was never confirmed was never sold, so it is none. */
async function newsOf(scope: CompanyScope, row: Tables["reservations"], since: Instant) {
  const history = await historyOf(scope, row.id);
  const sale = history.find((event) => event.toStatus === "confirmed");
  if (!sale) return undefined;
  if (row.status === "cancelled") return "cancelled";
  if (sale.at >= since) return "new";
  const changes = history.filter((event) => event.at >= since).flatMap((event) => event.changes);
  return changes.some((change) => CHANGES_FOR_SUPPLIERS.includes(change)) ? "changed" : undefined;
}

async function* staysOf(db: Database, supplier: string, since: Instant) {
  for (let after = ""; ;) {
    const rows = await acrossCompanies(db)
      .selectFrom("reservations")
      .innerJoin("hotels", "hotels.id", "reservations.hotelId")
      .innerJoin("companies", "companies.id", "reservations.companyId")
      .selectAll("reservations")
      .select(["hotels.code as hotelCode", "hotels.name as hotelName", "legalName"])
      .where("supplier", "=", supplier)
      .where("reservations.updatedAt", ">=", since)
      .where("number", ">", after)
      .orderBy("number")
      .limit(PAGE_SIZE)
      .execute();
    for (const row of rows) {
      const scope = new CompanyScope(db, row.companyId);
      const news = await newsOf(scope, row, since);
      if (news) yield { ...row, news, guests: await guestsOf(scope, row.id) };
      after = row.number;
    }
    if (rows.length < PAGE_SIZE) return;
  }
}

/** A mistyped name must not pass for a quiet day. */
async function supplierNamed(db: Database, name: string) {
  const rows = await db.selectFrom("offers").select("supplier").distinct().execute();
  const suppliers = rows.map(({ supplier }) => supplier).sort();
  const found = suppliers.find((supplier) => supplier.toLowerCase() === name.trim().toLowerCase());
  if (found) return found;
  throw new Error(`No supplier is named "${name}". Known: ${suppliers.join(", ") || "none"}.`);
}

/** One row per stay, as it stands now. The agency's notes, references and selling prices stay out. */
export const supplierStaysCsv = async (db: Database, supplier: string, since: Instant) =>
  csvStream(
    {
      change: (it) => it.news,
      booking_number: (it) => it.number,
      status: (it) => it.status,
      changed_at: (it) => it.updatedAt,
      agency: (it) => it.legalName,
      hotel_code: (it) => it.hotelCode,
      hotel: (it) => it.hotelName,
      room_type: (it) => it.roomType,
      board: (it) => it.board,
      check_in: (it) => it.checkIn,
      check_out: (it) => it.checkOut,
      nights: (it) => nightCount(it),
      rooms: (it) => it.rooms,
      adults: (it) => it.adults,
      guests: (it) => it.guests.map((g) => `Room ${g.roomIndex + 1}: ${g.fullName}`).join(" | "),
      currency: (it) => it.currency,
      total: (it) => toAmount(it.totalPrice, it.currency),
      free_cancel_until: (it) => it.freeCancelUntil,
      cancellation_charge: ({ cancellationCharge: charge, currency }) =>
        charge === null ? null : toAmount(charge, currency),
      no_show: (it) => (it.noShow ? "yes" : "no"),
    },
    staysOf(db, await supplierNamed(db, supplier), since)
  );
