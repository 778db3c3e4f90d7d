import { randomUUID } from "node:crypto";
import { requestOf } from "../../support/requests";
import { privateRequest, privateReservation } from "../records";

const onRequest = (body) => async (world) => ({
  params: await privateRequest(world),
  body: await body?.(world),
});

export const rows = {
  "GET /requests": ["member"],
  "GET /requests/counts": ["member"],
  "GET /requests/clients": ["member"],
  "GET /requests/overview": ["admin"],
  "POST /requests": ["member", () => ({ body: requestOf() })],
  "GET /requests/:id": ["privateRecord", onRequest()],
  "PATCH /requests/:id": ["privateRecord", onRequest(() => ({ version: 1, priority: "high" }))],
  "POST /requests/:id/comments": [
    "privateRecord",
    onRequest(() => ({ id: randomUUID(), body: "Called the client." })),
  ],
  "POST /requests/:id/reservations": [
    "privateRecord",
    onRequest(async (world) => ({ reservationId: (await privateReservation(world)).id })),
  ],
  "DELETE /requests/:id/reservations/:reservationId": [
    "privateRecord",
    async (world) => {
      const reservationId = (await privateReservation(world)).id;
      const { id } = await privateRequest(world, { reservationId });
      return { params: { id, reservationId } };
    },
  ],
  "GET /notices": ["member"],
  "GET /notices/count": ["member"],
  "POST /notices/read": ["member", () => ({ body: {} })],
};
