import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import { leadGuests, reserve, startAgency } from "../support/bookings";
import { addCompany } from "../support/people";
import {
  changeRequest,
  commentOn,
  logRequest,
  noticesOf,
  readRequest,
  requestOf,
  subjectsListed,
} from "../support/requests";

/** Everything that the requests' routes will tell a user, as one text. */
async function allSeenBy(user, ...paths) {
  const lists = [
    "/requests",
    "/requests/counts",
    "/requests/clients",
    "/notices",
    "/notices/count",
  ];
  const replies = await Promise.all([...lists, ...paths].map((path) => user.get(path)));
  return JSON.stringify(replies.map(({ body }) => body));
}

describe("a private request", () => {
  test("is for its author, its assignee and admins", async () => {
    const { server, admin, agent, colleague } = await startAgency();
    const stranger = (await addCompany(server)).admin;
    const before = await allSeenBy(colleague);
    const request = await logRequest(agent, { visibility: "own" });

    for (const outsider of [colleague, stranger]) {
      const path = `/requests/${request.id}`;
      expect(await allSeenBy(outsider)).toBe(before);
      expect((await outsider.get(path)).status).toBe(404);
      expect((await outsider.patch(path, { version: 1, status: "closed" })).status).toBe(404);
      const comment = { id: randomUUID(), body: "Hello" };
      expect((await outsider.post(`${path}/comments`, comment)).status).toBe(404);
    }
    await changeRequest(agent, request, { assigneeId: colleague.id });
    for (const user of [admin, agent, colleague])
      expect(await subjectsListed(user)).toHaveLength(1);
  });

  test("takes its notices with it when its assignee passes it on", async () => {
    const { agent, colleague } = await startAgency();
    const before = await allSeenBy(colleague);
    const request = await logRequest(agent, { visibility: "own", assigneeId: colleague.id });
    await commentOn(colleague, request);
    expect(await noticesOf(colleague)).toHaveLength(1);

    await changeRequest(colleague, request, { assigneeId: null });
    await commentOn(agent, request);
    expect(await allSeenBy(colleague)).toBe(before);
  });

  test("is made so only by its author or an admin", async () => {
    const { admin, agent, colleague } = await startAgency();
    const request = await logRequest(agent, { assigneeId: colleague.id });
    const attempt = { version: 1, visibility: "own" };
    expect((await colleague.patch(`/requests/${request.id}`, attempt)).status).toBe(422);
    await changeRequest(agent, request, { visibility: "own" });
    await changeRequest(admin, request, { visibility: "company" });
  });

  test("shows on a shared reservation without any detail, and keeps its link", async () => {
    const { agent, colleague, offer } = await startAgency();
    const { id } = await reserve(agent, offer);
    const request = await logRequest(agent, { visibility: "own", reservationId: id });
    const links = `/requests/${request.id}/reservations`;

    expect((await colleague.post(links, { reservationId: id })).status).toBe(404);
    expect((await colleague.delete(`${links}/${id}`)).status).toBe(404);
    expect((await colleague.get(`/reservations/${id}`)).body.requests).toEqual([{ private: true }]);
  });
});

describe("a private reservation", () => {
  async function linkedPrivately() {
    const agency = await startAgency();
    const { agent, colleague, offer } = agency;
    const guests = leadGuests(1, "Secret Guest");
    const reservation = await reserve(agent, offer, { visibility: "own", guests });
    const links = { reservationId: reservation.id, assigneeId: colleague.id };
    return { ...agency, reservation, request: await logRequest(agent, links) };
  }

  test("leaks through no link, timeline, count or notice", async () => {
    const { admin, colleague, hotel, reservation, request } = await linkedPrivately();
    const path = `/requests/${request.id}`;
    const before = await allSeenBy(colleague, path);
    await admin.post(`/reservations/${reservation.id}/cancel`, { version: 1 });

    expect(await allSeenBy(colleague, path)).toBe(before);
    for (const secret of [reservation.id, reservation.number, hotel.name, "Secret Guest"]) {
      expect(before).not.toContain(secret);
    }
    expect(await readRequest(colleague, request)).toMatchObject({
      reservationId: null,
      reservations: [{ private: true }],
      events: [{ kind: "assignee" }],
    });
  });

  test("is neither linked nor unlinked by a colleague", async () => {
    const { agent, colleague, reservation, request } = await linkedPrivately();
    const path = `/requests/${request.id}`;
    const reservationId = reservation.id;
    const replies = [
      await colleague.post("/requests", requestOf({ reservationId })),
      await colleague.post(`${path}/reservations`, { reservationId }),
      await colleague.patch(path, { version: 1, reservationId }),
      await colleague.delete(`${path}/reservations/${reservationId}`),
    ];
    await changeRequest(colleague, request, { reservationId: null, priority: "low" });

    expect(replies.map(({ status }) => status)).toEqual([404, 404, 404, 404]);
    expect((await agent.get("/requests")).body.items).toMatchObject([{ reservationId }]);
  });
});
