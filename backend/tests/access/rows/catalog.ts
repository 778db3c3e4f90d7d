import { STAY } from "../../support/bookings";

export const rows = {
  "GET /health": ["open"],
  "GET /hotels/search": ["member", () => ({ query: { destination: "Paris", ...STAY } })],
  "GET /hotels/suggestions": ["member", () => ({ query: { q: "par" } })],
  "GET /hotels/:id/offers": ["member", ({ hotel }) => ({ params: hotel, query: STAY })],
  "GET /searches": ["member"],
};
