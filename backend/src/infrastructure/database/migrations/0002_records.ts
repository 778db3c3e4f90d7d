import { sql } from "kysely";
import type { Schema } from "../schema";

export async function createRecords(schema: Schema) {
  await schema.companyTable("status_events", {
    columns: {
      entity_id: "text",
      id: "text",
      entity_type: "text",
      from_status: "text?",
      to_status: "text",
      by_user: "text?",
      at: "text",
      changes: "text",
    },
    key: ["entity_id", "id"],
    links: { by_user: "users" },
  });

  await schema.companyTable("search_words", {
    columns: { kind: "text", word: "text", record_id: "text" },
    key: ["kind", "word", "record_id"],
  });

  await schema.companyTable("idempotency_keys", {
    columns: {
      user_id: "text",
      key: "text",
      fingerprint: "text",
      reservation_id: "text?",
      created_at: "text",
      reply: "text?",
    },
    key: ["user_id", "key"],
    links: { user_id: "users" },
  });
  await schema
    .index("idempotency_keys", ["created_at"])
    .where(sql.ref("reservation_id"), "is", null)
    .execute();

  await schema.companyTable("activity", {
    columns: {
      id: "text",
      actor_id: "text?",
      action: "text",
      subject_id: "text?",
      detail: "text?",
      address: "text?",
      at: "text",
    },
    links: { actor_id: "users" },
    indexes: [
      ["at", "id"],
      ["actor_id", "at", "id"],
      ["action", "at", "id"],
    ],
  });

  for (const trail of ["status_events", "activity"]) await schema.makeAppendOnly(trail);
}
