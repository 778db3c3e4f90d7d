import { calendarDate, id } from "@staydesk/domain/common/fields";
import { toAmount } from "@staydesk/domain/common/money";
import type { Month } from "@staydesk/domain/workflow/statement";
import { z } from "zod";
import { csvStream } from "#infrastructure/csv";
import { fetchPage, type Order } from "#infrastructure/database/paging";
import type { Context } from "../context";
import { reservationSummaries } from "../reservations/views";
import { allRows } from "./allRows";
import { stayColumns } from "./listExport";
import { contribution, onStatement, userNames } from "./statement";

const byCheckOut: Order<"checkOut" | "reservations.id", { checkOut: string; id: string }> = {
  columns: ["checkOut", "reservations.id"],
  direction: "asc",
  position: z.tuple([calendarDate, id]),
  positionOf: (row) => [row.checkOut, row.id],
};

export async function statementExport(context: Context, month: Month) {
  const { net, selling, charges } = contribution;
  const query = reservationSummaries(context)
    .select([net.as("net"), selling.as("selling"), charges.as("charges")])
    .where(onStatement(context, month));
  const names = await userNames(context);
  const rows = allRows((page) => fetchPage(query, byCheckOut, page));
  const content = csvStream(
    {
      ...stayColumns,
      Agent: (row) => names.get(row.createdBy) ?? null,
      Currency: (row) => row.currency,
      Net: (row) => toAmount(row.net, row.currency),
      "Selling price": (row) => toAmount(row.selling, row.currency),
      Margin: (row) => toAmount(row.selling - row.net, row.currency),
      "Cancellation charge": (row) => toAmount(row.charges, row.currency),
    },
    rows
  );
  return { fileName: `statement-${month}.csv`, content };
}
