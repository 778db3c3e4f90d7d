import type { Schema } from "../schema";

export async function createAccounts(schema: Schema) {
  await schema.platformTable("secrets", {
    columns: { name: "text", value: "text" },
    key: ["name"],
  });

  await schema.platformTable("companies", {
    columns: {
      id: "text",
      legal_name: "text",
      tax_id: "text",
      country: "text",
      billing_address: "text",
      default_currency: "text",
      default_markup: "integer",
      status: "text",
      version: "integer",
      created_at: "text",
    },
  });

  await schema.platformTable("identities", {
    columns: { id: "text", email: "text", password_hash: "text?", created_at: "text" },
    indexes: [["email"]],
  });

  await schema.companyTable("users", {
    columns: {
      id: "text",
      identity_subject: "text?",
      email: "text",
      full_name: "text",
      phone: "text?",
      role: "text",
      status: "text",
      version: "integer",
      created_at: "text",
    },
    references: { identity_subject: "identities" },
    unique: [["email"]],
  });

  await schema.platformTable("sign_ins", {
    columns: {
      id: "text",
      company_id: "text",
      user_id: "text",
      refresh_hash: "text",
      started_at: "text",
      last_active_at: "text",
      ended_at: "text?",
    },
  });
}
