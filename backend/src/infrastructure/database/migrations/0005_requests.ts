import type { Schema } from "../schema";

export async function createRequests(schema: Schema) {
  await schema.companyTable("requests", {
    columns: {
      id: "text",
      number: "integer",
      created_by: "text",
      assignee_id: "text?",
      visibility: "text",
      status: "text",
      priority: "text",
      reservation_id: "text?",
      client_name: "text",
      client_key: "text",
      subject: "text",
      search_text: "text",
      follow_up_at: "text?",
      overdue: "integer",
      urgency: "bigint",
      resolved_at: "text?",
      seconds_to_resolve: "integer?",
      due_at: "text?",
      version: "integer",
      created_at: "text",
      updated_at: "text",
      client_contact: "text",
      description: "text",
    },
    links: { created_by: "users", assignee_id: "users", reservation_id: "reservations" },
    unique: [["number"]],
    indexes: [
      ["urgency", "id"],
      ["updated_at", "id"],
      ["assignee_id", "urgency", "id"],
      ["assignee_id", "updated_at", "id"],
      ["status", "urgency", "id"],
      ["status", "updated_at", "id"],
      ["client_key", "updated_at", "id"],
      ["resolved_at", "seconds_to_resolve"],
    ],
  });
  await schema.index("requests", ["due_at"]).where("due_at", "is not", null).execute();

  await schema.companyTable("request_links", {
    columns: { request_id: "text", reservation_id: "text" },
    key: ["request_id", "reservation_id"],
    links: { request_id: "requests", reservation_id: "reservations" },
    indexes: [["reservation_id", "request_id"]],
  });

  await schema.companyTable("request_comments", {
    columns: {
      request_id: "text",
      position: "text",
      id: "text",
      author_id: "text",
      created_at: "text",
      body: "text",
    },
    key: ["request_id", "position"],
    links: { request_id: "requests", author_id: "users" },
    unique: [["id"]],
  });

  await schema.companyTable("request_events", {
    columns: {
      request_id: "text",
      id: "text",
      kind: "text",
      value: "text?",
      reservation_id: "text?",
      by_user: "text?",
      at: "text",
    },
    key: ["request_id", "id"],
    links: { request_id: "requests", reservation_id: "reservations", by_user: "users" },
  });

  await schema.companyTable("request_tallies", {
    columns: { audience: "text", view: "text", total: "integer" },
    key: ["audience", "view"],
  });

  await schema.companyTable("notices", {
    columns: {
      user_id: "text",
      id: "text",
      cause: "text",
      kind: "text",
      subject_id: "text",
      by_user: "text?",
      detail: "text?",
      unread: "integer",
      at: "text",
    },
    key: ["user_id", "id"],
    links: { user_id: "users", by_user: "users" },
    unique: [["user_id", "cause"]],
    indexes: [["user_id", "unread", "subject_id"]],
  });
}
