import { toDayNumber } from "@staydesk/domain/common/dates";
import { attentionKinds } from "@staydesk/domain/reservations/inputs";
import { expect, onTestFinished, test, vi } from "vitest";
import { sampleHotelSheet } from "#cli/demo/hotels";
import { sampleRateSheet } from "#cli/demo/rates";
import { extendSampleRates } from "#cli/demo/seed";
import { runCommand } from "#cli/program";
import { importHotels } from "#core/supply/importHotels";
import { importRates } from "#core/supply/importRates";
import { freePort } from "../../bench/harness/serverProcess";
import { staydesk, testShell } from "../support/command";
import { emptyDatabase } from "../support/database";
import { startServer } from "../support/server";

const FIRST_START = 240_000;

test(
  "the printed sign-in opens an agency with something on every attention card",
  { timeout: FIRST_START },
  async () => {
    const PORT = String(await freePort());
    const { shell, stop, output } = testShell({ ...(await emptyDatabase()), PORT });
    const exitCode = runCommand(["demo"], shell);
    onTestFinished(() => (stop(), exitCode));
    await Promise.race([exitCode, vi.waitUntil(() => output().stdout, FIRST_START)]);
    const [email, password] = [/\S+@\S+/, /(?<=Password: ).+/].map(
      (it) => it.exec(output().stdout)?.[0]
    );
    expect(password, output().stderr).toBeDefined();

    const call = async (path, options) =>
      (await fetch(`http://127.0.0.1:${PORT}/api${path}`, options)).json();
    const { accessToken } = await call("/auth/login", {
      method: "POST",
      headers: { "content-type": "application/json" },
      body: JSON.stringify({ email, password }),
    });
    const counts = await call("/reservations/attention", {
      headers: { authorization: `Bearer ${accessToken}` },
    });

    for (const kind of attentionKinds) expect(counts[kind], kind).toBeGreaterThan(0);
  }
);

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
