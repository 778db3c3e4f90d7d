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
    ],
  });
  await schema.index("reservations", ["number"]).unique().execute();
  await schema.index("reservations", ["due_at"]).where("due_at", "is not", null).execute();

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
