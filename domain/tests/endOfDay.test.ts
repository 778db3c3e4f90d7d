import { expect, test } from "vitest";
import { dayIn, endOfDayIn, plusDays, plusTime } from "../src/common/dates";

// Among them, zones that change their clocks just before, at and just after midnight.
const ZONES = ["America/Nuuk", "America/Santiago", "America/Havana", "Australia/Lord_Howe"];

test.each(ZONES)("every day of a year ends at the right instant in %s", (zone) => {
  for (let day = 0; day < 365; day++) {
    const date = plusDays("2027-01-01", day);
    const end = endOfDayIn(zone, date);
    expect([dayIn(zone, plusTime(end, -1)), dayIn(zone, end)]).toEqual([date, plusDays(date, 1)]);
  }
});
