import { countryName } from "@staydesk/domain/accounts/countries";
import { boardNames } from "@staydesk/domain/catalog/schemas";
import { nightCount } from "@staydesk/domain/catalog/stay";
import { toAmount } from "@staydesk/domain/common/money";
import type { ReservationFilters } from "@staydesk/domain/reservations/inputs";
import { csvStream, type CsvColumns } from "#infrastructure/csv";
import type { Context } from "../context";
import { summaryRowPage } from "../reservations/list";
import type { SummaryRow } from "../reservations/views";
import { allRows } from "./allRows";

/** What identifies a stay, in the list's export and the statement's alike. */
export const stayColumns = {
  "Booking number": (row) => row.number,
  "Client reference": (row) => row.clientReference,
  Status: (row) => row.status,
  "Lead guest": (row) => row.leadGuest,
  Hotel: (row) => row.name,
  City: (row) => row.city,
  Country: (row) => countryName(row.countryCode),
  "Check-in": (row) => row.checkIn,
  "Check-out": (row) => row.checkOut,
  Nights: nightCount,
  Rooms: (row) => row.rooms,
  Supplier: (row) => row.supplier,
} satisfies CsvColumns<SummaryRow>;

const columns: CsvColumns<SummaryRow> = {
  ...stayColumns,
  "Room type": (row) => row.roomType,
  Board: (row) => boardNames[row.board],
  "Adults per room": (row) => row.adults,
  "Free cancellation until": (row) => row.freeCancelUntil,
  Currency: (row) => row.currency,
  Net: (row) => toAmount(row.totalPrice, row.currency),
  "Selling price": (row) => toAmount(row.sellingPrice, row.currency),
  "Cancellation charge": ({ cancellationCharge, currency }) =>
    cancellationCharge === null ? null : toAmount(cancellationCharge, currency),
  "No-show": (row) => (row.noShow ? "yes" : null),
  Owner: (row) => row.ownerName,
  "Booked on (UTC)": (row) => row.createdAt.slice(0, 10),
};

export function listExport(context: Context, filters: ReservationFilters) {
  const rows = allRows((page) => summaryRowPage(context, { ...filters, ...page }));
  return {
    fileName: `reservations-${context.now.slice(0, 10)}.csv`,
    content: csvStream(columns, rows),
  };
}
