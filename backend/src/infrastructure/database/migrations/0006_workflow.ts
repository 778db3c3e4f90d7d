import type { Schema } from "../schema";

export async function createWorkflow(schema: Schema) {
  await schema.companyTable("shortlists", {
    columns: { id: "text", markup: "integer", version: "integer" },
    links: { id: "requests" },
  });

  await schema.companyTable("shortlist_options", {
    columns: {
      request_id: "text",
      id: "text",
      offer_id: "text",
      check_in: "text",
      check_out: "text",
      rooms: "integer",
      adults: "integer",
      total_price: "bigint",
      free_cancel_until: "text?",
    },
    key: ["request_id", "id"],
    references: { offer_id: "offers" },
    links: { request_id: "shortlists" },
  });
}
