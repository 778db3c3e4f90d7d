import { randomUUID } from "node:crypto";
import { expect } from "vitest";

export const requestOf = (overrides = {}) => ({
  clientName: "Acme Tools",
  clientContact: "travel@acme.test",
  subject: "Two rooms in Paris",
  description: "Near the fair.",
  priority: "normal",
  ...overrides,
});

async function bodyOf(call, expected) {
  const { status, body } = await call;
  expect({ status, body }).toMatchObject({ status: expected });
  return body;
}

export const logRequest = (user, overrides) =>
  bodyOf(user.post("/requests", requestOf(overrides)), 201);

export const readRequest = (user, { id }) => bodyOf(user.get(`/requests/${id}`), 200);

/** Changes whatever version the request now has. */
export async function changeRequest(user, request, fields) {
  const { id, version } = await readRequest(user, request);
  return bodyOf(user.patch(`/requests/${id}`, { version, ...fields }), 200);
}

export const commentOn = (user, { id }, body = "Called the client.") =>
  bodyOf(user.post(`/requests/${id}/comments`, { id: randomUUID(), body }), 201);

export const subjectsListed = async (user, query) =>
  (await bodyOf(user.get("/requests", query), 200)).items.map(({ subject }) => subject);

export const noticesOf = async (user) => (await bodyOf(user.get("/notices"), 200)).items;
