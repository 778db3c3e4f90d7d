import { findAttempt, listReservations } from "@staydesk/domain/reservations/endpoints";
import { readError, urlOf } from "@/api/wire";

test("a URL keeps typed text as text, and is the same for equal inputs", () => {
  const query = { status: undefined, scope: "mine", q: "a&b=ł #" };
  expect(urlOf(listReservations, { query })).toBe("/reservations?q=a%26b%3D%C5%82+%23&scope=mine");
  expect(urlOf(findAttempt, { params: { key: "$&/?" } })).toBe(
    "/reservations/attempts/%24%26%2F%3F"
  );
});

test.each([
  [409, { code: "unavailable", message: "" }, "unavailable"],
  [409, { code: "constructor", message: "" }, "bad_reply"],
  [403, "<html>Blocked by the hotel's Wi-Fi</html>", "bad_reply"],
  [502, "Bad gateway", "unreachable"],
])("a %d with %j is %s", (status, body, code) => {
  expect(readError(status, body).code).toBe(code);
});
