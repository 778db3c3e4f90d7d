import { pathTo, placeAt, placeIn, stateAt } from "@/navigation/links";

const stay = { checkIn: "2027-03-10", checkOut: "2027-03-12", rooms: 2, adults: 1 };

test.each([
  {
    name: "Results",
    params: { destination: "Bed & Board #1? 100% Łódź", ...stay, refundable: true },
  },
  { name: "Compare", params: { hotelId: "h1", ...stay, board: "BB" } },
  { name: "Statement", params: { month: "2027-03" } },
  { name: "NewRequest", params: {} },
  { name: "Request", params: { id: "r1" } },
])("$name survives its URL", (place) => {
  expect(placeAt(pathTo(place))).toEqual(place);
});

test("an invite's token stays in the fragment", () => {
  const place = { name: "AcceptInvite", params: { token: "abc_-1" } };
  expect(pathTo(place)).toBe("/invite#token=abc_-1");
  expect(placeAt("/invite#token=abc_-1")).toEqual(place);
});

test("a URL with impossible params leads to the screen above, and an unknown one nowhere", () => {
  expect(placeAt("/search/results?destination=Paris&rooms=99").name).toBe("Search");
  expect(placeAt("/no/such/page")).toBeUndefined();
});

test("a deep link has the screens above it to go back to", () => {
  const state = stateAt(placeAt("/reservations/r1/amend"), true);
  expect(state.routes[0].state.routes[0].state.routes).toEqual([
    { name: "Reservations", params: {} },
    { name: "Reservation", params: { id: "r1" } },
    { name: "AmendReservation", params: { id: "r1" } },
  ]);
  expect(placeIn(state).name).toBe("AmendReservation");
});
