import { toDayNumber } from "@staydesk/domain/common/dates";
import { expect, test } from "vitest";
import { sampleHotelSheet } from "#cli/demo/hotels";
import { sampleRateSheet } from "#cli/demo/rates";
import { extendSampleRates } from "#cli/demo/seed";
import { importHotels } from "#core/supply/importHotels";
import { importRates } from "#core/supply/importRates";
import { staydesk } from "../support/command";
import { startServer } from "../support/server";

test("a later start prices the new nights, as a first start on that day would", async () => {
  const { platform } = await startServer({ now: "2027-03-01T10:00:00.000Z" });
  const yearAhead = toDayNumber("2028-02-29");
  expect(await importHotels(platform, [sampleHotelSheet])).toMatchObject({ added: 600 });

  expect(await extendSampleRates(platform, yearAhead - 1, { alone: true })).toBe(yearAhead);

  const lastWeek = sampleRateSheet(yearAhead - 6, yearAhead);
  const { changed, unchanged } = await importRates(platform, [lastWeek], { dryRun: true });
  expect(changed).toBe(0);
  expect(unchanged).toBeGreaterThan(3000);
});

test("the demo refuses a password that nobody could choose", async () => {
  const { code, stderr } = await staydesk({ environment: { DEMO_PASSWORD: "short" } }, "demo");
  expect([code, stderr]).toEqual([1, expect.stringMatching(/^DEMO_PASSWORD/)]);
});
