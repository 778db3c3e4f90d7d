import type { Schema } from "../schema";

export async function createCatalog(schema: Schema) {
  await schema.platformTable("hotels", {
    columns: {
      id: "text",
      code: "text",
      name: "text",
      city: "text",
      country_code: "text",
      stars: "integer",
      address: "text",
      amenities: "text",
      timezone: "text",
      version: "bigint",
      checked_at: "text?",
    },
    unique: [["code"]],
    indexes: [["version"]],
  });
  await schema.index("hotels", ["checked_at", "id"]).where("checked_at", "is", null).execute();

  await schema.platformTable("offers", {
    columns: {
      key: "serial",
      id: "text",
      hotel_id: "text",
      supplier: "text",
      room_type: "text",
      board: "text",
      refundable: "integer",
      currency: "text",
    },
    key: ["key"],
    references: { hotel_id: "hotels" },
    unique: [["id"], ["hotel_id", "supplier", "room_type", "board", "refundable", "currency"]],
  });

  await schema.platformTable("nightly_rates", {
    columns: {
      offer_key: "integer",
      night: "integer",
      rate: "bigint",
      granted: "integer",
      sold: "integer",
      max_adults: "integer",
      free_cancel_days: "integer",
      updated_at: "bigint",
    },
    key: ["offer_key", "night"],
    references: { offer_key: "offers.key" },
  });

  await schema.platformTable("advisories", {
    columns: { country_code: "text", score: "text", message: "text", fetched_at: "text" },
    key: ["country_code"],
  });

  await schema.companyTable("search_queries", {
    columns: {
      user_id: "text",
      id: "text",
      destination: "text",
      country_code: "text?",
      hotel_id: "text?",
      check_in: "text",
      check_out: "text",
      rooms: "integer",
      adults: "integer",
      stars: "integer?",
      created_at: "text",
    },
    key: ["user_id", "id"],
    links: { user_id: "users" },
  });
}
