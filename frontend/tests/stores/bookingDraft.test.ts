import { draftFor, keepDraft } from "@/stores/bookingDraft";
import { signOutByHand } from "@/stores/signIn";
import { startStores } from "../support/startStores";

const trip = { hotelId: "a", checkIn: "2027-04-01", checkOut: "2027-04-03", rooms: 1, adults: 2 };
const draft = {
  guests: [{ roomIndex: 0, fullName: "Greta Guest", isLead: true }],
  clientReference: "PO-7",
  notes: "",
  visibility: "own",
};

test.each([
  ["another hotel", { hotelId: "b" }, draft],
  ["other dates", { checkOut: "2027-04-04" }, draft],
  ["another hotel on other dates", { hotelId: "b", checkOut: "2027-04-04" }, undefined],
  ["another party at another hotel", { hotelId: "b", rooms: 2 }, undefined],
  ["another client's request", { requestId: "r" }, undefined],
])("what was typed follows only the same trip: %s", (_, changes, expected) => {
  keepDraft(trip, draft);
  expect(draftFor({ ...trip, ...changes })).toEqual(expected);
});

test("the guests are fitted to a changed party", () => {
  const second = { roomIndex: 0, fullName: "Hugo Guest", isLead: false };
  keepDraft(trip, { ...draft, guests: [second, ...draft.guests] });
  expect(draftFor({ ...trip, rooms: 2, adults: 1 }).guests).toEqual([
    ...draft.guests,
    { roomIndex: 1, fullName: "", isLead: true },
  ]);
});

test("signing out forgets the names", async () => {
  await startStores();
  keepDraft(trip, draft);
  await signOutByHand();
  expect(draftFor(trip)).toBeUndefined();
});
