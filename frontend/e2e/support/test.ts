import { randomInt } from "node:crypto";
import AxeBuilder from "@axe-core/playwright";
import { test as base, expect } from "@playwright/test";
import { createCompany } from "./company";
import { startServer } from "./server";
import { addHotel } from "./supply";

/** Chromium logs every refusal and whatever it could not fetch offline, which are ordinary events. */
const isOrdinary = (message) =>
  message.text().endsWith("net::ERR_INTERNET_DISCONNECTED") ||
  (message.location().url.includes("/api/") &&
    /^Failed to load resource: (net::ERR_|.* status of 4)/.test(message.text()));

function collectErrors(context, errors) {
  context.on("weberror", (event) => errors.push(event.error().stack));
  context.on("console", (message) => {
    if (message.type() === "error" && !isOrdinary(message)) errors.push(message.text());
  });
}

const preventIdleWork = (context) => context.addInitScript(() => delete window.requestIdleCallback);

const firstPort = Number(process.env.E2E_PORT);

/** For tests that open no page. */
export const serverTest = base.extend({
  server: [
    async ({}, use, { parallelIndex }) => {
      const server = await startServer(firstPort ? firstPort + parallelIndex : undefined);
      await use(server);
      await server.stop();
    },
    { scope: "worker", timeout: 240_000 },
  ],

  /** Shared by a worker's tests, so never change its rates: `addHotel` makes one for that. */
  hotel: [
    async ({ server }, use) => {
      const rates = [
        { supplier: "Alpha Beds", nightly_rate: "120.00", allotment: 500 },
        { supplier: "Beta Rooms", nightly_rate: "100.00", allotment: 500, refundable: false },
      ];
      await use(await addHotel(server, { city: "Paris", rates }));
    },
    { scope: "worker", timeout: 240_000 },
  ],

  company: async ({ server }, use) => use(await createCompany(server)),

  agent: async ({ company }, use) => use(await company.addUser("Ana Agent")),
});

export const test = serverTest.extend({
  baseURL: ({ server }, use) => use(server.url),

  extraHTTPHeaders: ({}, use) =>
    use({ "x-forwarded-for": `10.${randomInt(256)}.${randomInt(256)}.${randomInt(256)}` }),

  /** A browser draws the other tabs when it is idle. Left on, what a page holds depends on speed. */
  idleWork: [false, { option: true }],

  context: async ({ context, idleWork }, use) => {
    if (!idleWork) await preventIdleWork(context);
    await use(context);
  },

  consoleErrors: [
    async ({ context }, use) => {
      const errors = [];
      collectErrors(context, errors);
      await use(errors);
      expect(errors, "errors in the browser's console").toEqual([]);
    },
    { auto: true },
  ],

  /** A page on a second device. */
  otherPage: async ({ browser, consoleErrors }, use) => {
    const context = await browser.newContext();
    collectErrors(context, consoleErrors);
    await preventIdleWork(context);
    await use(await context.newPage());
    await context.close();
  },
});

export { expect };

/** Opens `path` as somebody who has already signed in. The form has tests of its own. */
export async function signIn(page, { id, email, password }, path = "/") {
  const data = { email, password, client: "web" };
  await expect(await page.request.post("/api/auth/login", { data })).toBeOK();
  await page.goto("/api/health");
  await page.evaluate((userId) => {
    localStorage.setItem("staydesk.presence", JSON.stringify({ userId, activeAt: Date.now() }));
  }, id);
  await page.goto(path);
}

export async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page })
    // The app has no frames, so axe needs no second page to gather their results.
    .setLegacyMode()
    .options({ resultTypes: ["violations"] })
    .withTags(["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"])
    .analyze();
  const faults = violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  expect(faults, "accessibility violations").toEqual([]);
}
