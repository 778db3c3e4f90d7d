import { describeCancellation, nightlyText, stayText } from "@/utils/stayText";

const dates = { checkIn: "2027-03-30", checkOut: "2027-04-01" };

test("a stay says when a figure is for each room", () => {
  expect(stayText({ ...dates, rooms: 1, adults: 1 })).toBe(
    "30 Mar – 1 Apr 2027 · 2 nights · 1 room · 1 adult"
  );
  expect(stayText({ ...dates, rooms: 2, adults: 3 })).toMatch(/2 rooms · 3 adults each$/);
  expect(nightlyText("1200.50", 1)).toBe("1,200.50 a night");
  expect(nightlyText("1200.50", 2)).toBe("1,200.50 a room a night");
});

test.each([
  ["2027-03-10", "Free cancellation until 10 Mar"],
  ["2027-03-09", "Free cancellation ended on 9 Mar"],
  [null, "Non-refundable"],
])("on 10 March, a deadline of %s reads: %s", (freeCancelUntil, text) => {
  expect(describeCancellation({ freeCancelUntil }, "2027-03-10").text).toBe(text);
});
