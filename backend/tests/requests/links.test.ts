import { expect, test } from "vitest";
import { reserve, startAgency } from "../support/bookings";
import { changeRequest, logRequest, readRequest } from "../support/requests";

const link = (user, request, { id }) =>
  user.post(`/requests/${request.id}/reservations`, { reservationId: id });
const unlink = (user, request, { id }) => user.delete(`/requests/${request.id}/reservations/${id}`);

test("a request starts linked, and each record shows the other", async () => {
  const { agent, offer } = await startAgency();
  const { id, number } = await reserve(agent, offer);
  const request = await logRequest(agent, { priority: "high", reservationId: id });
  await agent.post(`/reservations/${id}/cancel`, { version: 1 });

  expect((await agent.get("/requests")).body.items).toMatchObject([
    { status: "open", priority: "high", reservationId: id, version: 1 },
  ]);
  expect((await readRequest(agent, request)).reservations).toMatchObject([
    { id, number, history: [{ toStatus: "confirmed" }, { toStatus: "cancelled" }] },
  ]);
  expect((await agent.get(`/reservations/${id}`)).body.requests).toMatchObject([
    { id: request.id, number: 1001 },
  ]);
});

test("the first link is the main one, until another is chosen or it is unlinked", async () => {
  const { agent, offer } = await startAgency();
  const [first, second] = [await reserve(agent, offer), await reserve(agent, offer)];
  const request = await logRequest(agent);
  const mainAfter = async (call) => (await call).body.reservationId;

  expect(await mainAfter(link(agent, request, first))).toBe(first.id);
  expect(await mainAfter(link(agent, request, second))).toBe(first.id);
  expect(await mainAfter(link(agent, request, second))).toBe(first.id);
  expect(await changeRequest(agent, request, { reservationId: second.id })).toMatchObject({
    reservationId: second.id,
    reservations: [{ id: first.id }, { id: second.id }],
    version: 3,
  });
  expect(await mainAfter(unlink(agent, request, second))).toBe(first.id);

  expect(await changeRequest(agent, request, { reservationId: null })).toMatchObject({
    reservationId: null,
    reservations: [],
    events: [
      { kind: "linked", value: first.number },
      { kind: "linked", value: second.number },
      { kind: "unlinked", value: second.number },
      { kind: "unlinked", value: first.number },
    ],
  });
});

test("a save from before a colleague booked for the request does not unlink their booking", async () => {
  const { agent, colleague, offer } = await startAgency();
  const request = await logRequest(agent);
  const { id } = await reserve(colleague, offer, { requestId: request.id });

  const stale = { version: request.version, reservationId: null };
  expect((await agent.patch(`/requests/${request.id}`, stale)).body.code).toBe("version_conflict");
  expect((await readRequest(agent, request)).reservationId).toBe(id);
});
