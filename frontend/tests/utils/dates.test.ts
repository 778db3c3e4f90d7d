import { formatDateRange } from "@/utils/dates";
import { plusMonths, weeksAround } from "@/utils/months";

test.each([
  ["2027-03-10", "2027-03-12", "10–12 Mar 2027"],
  ["2027-03-30", "2027-04-02", "30 Mar – 2 Apr 2027"],
  ["2027-12-30", "2028-01-02", "30 Dec 2027 – 2 Jan 2028"],
])("%s to %s reads %s", (from, to, text) => {
  expect(formatDateRange(from, to)).toBe(text);
});

test("a month's weeks start on Monday and reach its last day", () => {
  const weeks = weeksAround("2027-05-15");
  expect(weeks[0][0]).toBe("2027-04-26");
  expect(weeks[5][0]).toBe("2027-05-31");
});

test("a month after 31 January is the end of February", () => {
  expect(plusMonths("2027-01-31", 1)).toBe("2027-02-28");
});
