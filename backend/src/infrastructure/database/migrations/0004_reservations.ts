import { sql, type SqlBool } from "kysely";
import type { Schema } from "../schema";

const WHO_SEES = ["visibility", "created_by", "owner_id"];

/** The wide ones answer a filter, a card or a statement without a visit to each row. */
async function indexReservations({ db }: Schema) {
  const index = (name: string, columns: string[]) =>
    db.schema.createIndex(`reservations_${name}`).on("reservations").columns(columns);
  const isSet = (column: string) => sql<SqlBool>`${sql.ref(column)} is not null`;

  const indexes = [
    // Backwards, so that the newest stays of a range of dates come early and few need sorting.
    index("by_check_in", ["company_id", "check_in desc", "id desc"]),
    index("by_status_check_in", ["company_id", "status", "check_in desc", "id desc"]),
    index("by_check_out", ["company_id", "check_out", "id"])
      .columns(["status", "currency", "created_by", "supplier"])
      .columns(["total_price", "selling_price", "cancellation_charge"]),
    index("by_arrival", ["company_id", "check_in_ends_at", "due_at", "status", "id"])
      .columns(WHO_SEES)
      .where(isSet("due_at")),
    index("by_deadline", ["company_id", "free_cancel_ends_at"]).where(isSet("due_at")),
    index("by_hotel", ["hotel_id", "company_id", "free_cancel_ends_at"]).where(isSet("due_at")),
    index("with_price_drop", ["company_id", "free_cancel_ends_at", "due_at", "price_drop"])
      .columns(["hotel_id", "id", ...WHO_SEES])
      .where(isSet("price_drop")),
  ];
  for (const it of indexes) await it.execute();
}

export async function createReservations(schema: Schema) {
  await schema.companyTable("reservations", {
    columns: {
      id: "text",
      number: "text",
      created_by: "text",
      owner_id: "text",
      visibility: "text",
      status: "text",
      hotel_id: "text",
      offer_id: "text",
      supplier: "text",
      room_type: "text",
      board: "text",
      free_cancel_until: "text?",
      free_cancel_ends_at: "text?",
      check_in: "text",
      check_in_ends_at: "text",
      check_out: "text",
      rooms: "integer",
      adults: "integer",
      currency: "text",
      nightly_rates: "text",
      total_price: "bigint",
      selling_price: "bigint",
      markup: "integer?",
      cancellation_charge: "bigint?",
      no_show: "integer",
      lead_guest: "text",
      client_reference: "text",
      search_text: "text",
      rebooked_from: "text?",
      rebooked_to: "text?",
      due_at: "text?",
      remind_at: "text?",
      price_drop: "text?",
      version: "integer",
      created_at: "text",
      updated_at: "text",
      notes: "text",
    },
    references: { hotel_id: "hotels", offer_id: "offers" },
    links: {
      created_by: "users",
      owner_id: "users",
      rebooked_from: "reservations",
      rebooked_to: "reservations",
    },
    indexes: [["status", "id"]],
  });
  await schema.index("reservations", ["number"]).unique().execute();
  for (const timer of ["due_at", "remind_at"]) {
    await schema.index("reservations", [timer]).where(timer, "is not", null).execute();
  }
  await indexReservations(schema);

  await schema.companyTable("guests", {
    columns: {
      reservation_id: "text",
      id: "text",
      room_index: "integer",
      full_name: "text",
      is_lead: "integer",
    },
    key: ["reservation_id", "id"],
    links: { reservation_id: "reservations" },
  });
}
