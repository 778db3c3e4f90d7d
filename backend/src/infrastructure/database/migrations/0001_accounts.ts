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
      two_step_required_at: "text?",
      version: "integer",
      created_at: "text",
    },
  });

  await schema.platformTable("identities", {
    columns: {
      id: "text",
      email: "text?",
      password_hash: "text?",
      totp_secret: "text?",
      totp_pending_secret: "text?",
      totp_last_step: "integer?",
      provider_issuer: "text?",
      provider_subject: "text?",
      created_at: "text",
    },
    unique: [["email"]],
    indexes: [["provider_issuer", "provider_subject"]],
  });

  await schema.platformTable("recovery_codes", {
    columns: { identity_id: "text", hash: "text" },
    key: ["identity_id", "hash"],
    references: { identity_id: "identities" },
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
      invite_expires_at: "text?",
      version: "integer",
      created_at: "text",
    },
    references: { identity_subject: "identities" },
    unique: [["email"]],
  });
  await schema.index("users", ["identity_subject"]).unique().execute();

  await schema.platformTable("sign_ins", {
    columns: {
      id: "text",
      company_id: "text",
      user_id: "text",
      device: "text?",
      address: "text?",
      started_at: "text",
      last_active_at: "text",
      ended_at: "text?",
    },
    indexes: [["user_id", "last_active_at"]],
  });

  await schema.platformTable("refresh_tokens", {
    columns: { hash: "text", sign_in_id: "text", replaced_at: "text?" },
    key: ["hash"],
    references: { sign_in_id: "sign_ins" },
    indexes: [["sign_in_id"]],
  });

  await schema.platformTable("one_time_tokens", {
    columns: {
      hash: "text",
      purpose: "text",
      company_id: "text",
      user_id: "text?",
      payload: "text",
      expires_at: "text",
    },
    key: ["hash"],
    indexes: [["user_id"]],
  });

  await schema.platformTable("outbox", {
    columns: {
      id: "text",
      kind: "text",
      company_id: "text",
      user_id: "text",
      tries: "integer",
      due_at: "text",
      expires_at: "text",
    },
    indexes: [["due_at"], ["user_id"]],
  });

  await schema.platformTable("attempts", {
    columns: { key: "text", failures: "integer", blocked_until: "text", expires_at: "text" },
    key: ["key"],
  });

  await schema.platformTable("providers", {
    columns: { company_id: "text", issuer: "text", client_id: "text", client_secret: "text" },
    key: ["company_id"],
    references: { company_id: "companies" },
  });

  await schema.platformTable("provider_domains", {
    columns: { domain: "text", company_id: "text" },
    key: ["domain"],
    references: { company_id: "providers.company_id" },
  });
}
