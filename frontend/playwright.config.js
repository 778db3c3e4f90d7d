const { existsSync } = require("node:fs");
const { delimiter, join } = require("node:path");
const { defineConfig } = require("@playwright/test");

const chromiumOnPath = (process.env.PATH ?? "")
  .split(delimiter)
  .flatMap((folder) => ["chromium", "chromium-browser"].map((name) => join(folder, name)))
  .find(existsSync);

const WITHOUT_BROWSER = "contract.spec.ts";

module.exports = defineConfig({
  testDir: "e2e",
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  // Limits are for a test that hangs. A slow, busy machine must never reach them.
  timeout: 240_000,
  expect: { timeout: 60_000 },
  reporter: "list",
  use: {
    actionTimeout: 60_000,
    screenshot: "only-on-failure",
    // Axe would otherwise measure the contrast of a dialog that is still fading in.
    contextOptions: { reducedMotion: "reduce" },
    launchOptions: {
      // With neither, Playwright uses the browser that it installed itself.
      executablePath: process.env.CHROMIUM_PATH || chromiumOnPath,
      args: ["--disable-gpu", "--disable-quic"],
    },
  },
  // A test tagged @once does not depend on the size of the screen.
  projects: [
    { name: "api", testMatch: WITHOUT_BROWSER },
    {
      name: "phone",
      testIgnore: WITHOUT_BROWSER,
      use: { viewport: { width: 390, height: 844 }, hasTouch: true },
    },
    {
      name: "desk",
      testIgnore: WITHOUT_BROWSER,
      grepInvert: /@once/,
      use: { viewport: { width: 1280, height: 800 } },
    },
  ],
});
