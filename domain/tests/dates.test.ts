import { afterEach, describe, expect, test, vi } from "vitest";
import { dayIn, daysBetween, earliestToday, plusDays } from "../src/common/dates";
import { calendarDate } from "../src/common/fields";

afterEach(() => vi.unstubAllEnvs());

describe.each(["America/Los_Angeles", "Europe/Berlin", "Pacific/Auckland"])("in %s", (zone) => {
  test("stay dates neither shift nor stretch when the clocks change", () => {
    vi.stubEnv("TZ", zone);
    expect(daysBetween("2027-10-31", "2027-11-01")).toBe(1);
    expect(daysBetween("2027-03-13", "2027-04-12")).toBe(30);
    expect(plusDays("2027-03-10", 2)).toBe("2027-03-12");
    expect(plusDays("2028-03-01", -1)).toBe("2028-02-29");
  });

  test("today is the hotel's day", () => {
    vi.stubEnv("TZ", zone);
    expect(dayIn("America/Los_Angeles", "2027-03-11T03:00:00.000Z")).toBe("2027-03-10");
    expect(dayIn("Europe/Paris", "2027-03-11T03:00:00.000Z")).toBe("2027-03-11");
    expect(dayIn("Asia/Kathmandu", "2027-03-10T18:14:59.999Z")).toBe("2027-03-10");
    expect(dayIn("Asia/Kathmandu", "2027-03-10T18:15:00.000Z")).toBe("2027-03-11");
  });
});

test("a day is over everywhere at noon UTC on the next", () => {
  expect(earliestToday("2027-03-11T11:59:59.999Z")).toBe("2027-03-10");
  expect(earliestToday("2027-03-11T12:00:00.000Z")).toBe("2027-03-11");
});

test.each([
  ["2028-02-29", "2027-02-29"],
  ["2027-04-30", "2027-04-31"],
  ["2000-01-01", "1999-12-31"],
  ["2199-12-31", "2200-01-01"],
  ["2027-03-01", "2027-3-1"],
])("%s is a date and %s is not", (accepted, refused) => {
  expect(calendarDate.safeParse(accepted).success).toBe(true);
  expect(calendarDate.safeParse(refused).success).toBe(false);
});

test("a zone that the device does not know goes by UTC", () => {
  expect(dayIn("Europe/Atlantis", "2027-03-10T23:30:00.000Z")).toBe("2027-03-10");
});
