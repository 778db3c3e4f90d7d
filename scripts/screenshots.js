import { spawn } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { chromium } from "@playwright/test";
import browserTests from "../frontend/playwright.config.js";
import { inRoot } from "./lib/run.js";

const PORT = process.env.PORT ?? "8090";
const baseURL = `http://127.0.0.1:${PORT}`;
const DEMO_PASSWORD = randomUUID();
const PHONE = { width: 390, height: 844 };
const DESK = { width: 1280, height: 800 };

const inDays = (days) => new Date(Date.now() + days * 86_400_000).toISOString().slice(0, 10);
const stay = `checkIn=${inDays(30)}&checkOut=${inDays(33)}&rooms=1&adults=2`;

async function takeAll(browser) {
  const page = await browser.newPage({ baseURL, viewport: PHONE, reducedMotion: "reduce" });
  async function save(name) {
    await page.mouse.move(0, 0);
    await sleep(2000);
    await page.screenshot({ path: inRoot("docs/images", `${name}.png`) });
  }

  await page.goto(`/search/results?destination=Paris&stars=4&${stay}`);
  await page.getByRole("textbox", { name: /e-mail/i }).fill("agent@meridian.example");
  await page.getByLabel("Password", { exact: true }).fill(DEMO_PASSWORD);
  await page.getByRole("button", { name: "Sign in", exact: true }).click();
  const wellSupplied = page.getByText(/^[3-5] suppliers$/).first();
  await wellSupplied.waitFor();
  await save("results-phone");

  await wellSupplied.click();
  await page.setViewportSize(DESK);
  await save("compare-desk");

  await page.setViewportSize(PHONE);
  await page.goto("/reservations");
  await save("reservations-phone");

  await page.emulateMedia({ colorScheme: "dark" });
  await page.goto("/requests");
  await save("requests-phone");
}

const DATA_DIR = mkdtempSync(join(tmpdir(), "staydesk-screenshots-"));
const demo = spawn(process.execPath, [inRoot("bin/staydesk.js"), "demo"], {
  env: { ...process.env, PORT, DATA_DIR, DEMO_PASSWORD },
  stdio: ["ignore", "ignore", "inherit"],
});
const exited = once(demo, "exit");
try {
  while (!(await fetch(`${baseURL}/api/health`).catch(() => undefined))?.ok) {
    if (demo.exitCode !== null) throw new Error("The demo did not start");
    await sleep(500);
  }
  const browser = await chromium.launch(browserTests.use.launchOptions);
  await takeAll(browser).finally(() => browser.close());
} finally {
  demo.kill();
  await exited;
  rmSync(DATA_DIR, { recursive: true });
}
