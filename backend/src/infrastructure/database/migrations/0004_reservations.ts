import type { Schema } from "../schema";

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
      checked_hotel_version: "bigint",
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
    indexes: [
      ["status", "id"],
      ["check_in", "id"],
      ["check_out", "id"],
    ],
  });
  await schema.index("reservations", ["number"]).unique().execute();
  for (const timer of ["due_at", "remind_at"]) {
    await schema.index("reservations", [timer]).where(timer, "is not", null).execute();
  }
  // It answers the search for price drops alone, without a visit to each row.
  await schema.db.schema
    .createIndex("reservations_watched")
    .on("reservations")
    .columns(["company_id", "free_cancel_ends_at", "due_at", "status"])
    .columns(["hotel_id", "checked_hotel_version", "price_drop"])
    .columns(["visibility", "created_by", "owner_id"])
    .where("due_at", "is not", null)
    .execute();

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
