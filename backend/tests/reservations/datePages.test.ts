import { expect, test } from "vitest";
import { reserve, STAY, startAgency } from "../support/bookings";

test("pages of a range of dates reach every visible stay, past any run of hidden ones", async () => {
  const { agent, colleague, offer } = await startAgency({ offer: { allotment: 30 } });
  const newestFirst = [];
  for (const hidden of [0, 0, 1, 14, 3]) {
    newestFirst.unshift((await reserve(colleague, offer)).id);
    for (let count = 0; count < hidden; count++) {
      await reserve(colleague, offer, { visibility: "own" });
    }
  }

  const pages = [];
  let cursor;
  do {
    const query = { from: STAY.checkIn, to: STAY.checkIn, limit: 2, ...(cursor && { cursor }) };
    const { body } = await agent.get("/reservations", query);
    pages.push(body.items.map(({ id }) => id));
    cursor = body.nextCursor;
  } while (cursor);
  expect(pages).toEqual([newestFirst.slice(0, 2), newestFirst.slice(2, 4), newestFirst.slice(4)]);
});
