import { once } from "node:events";
import { createServer } from "node:net";
import { expect, onTestFinished, test, vi } from "vitest";
import { runCommand } from "#cli/program";
import { readSettings } from "#infrastructure/settings";
import { staydesk, testShell } from "../support/command";
import { emptyDatabase } from "../support/database";

async function takePort() {
  const holder = createServer().listen(0, "127.0.0.1");
  await once(holder, "listening");
  onTestFinished(() => void holder.close());
  return { PORT: String(holder.address().port), release: () => once(holder.close(), "close") };
}

test("serve names a port that is taken, serves once it is free, and stops when asked", async () => {
  const { PORT, release } = await takePort();
  const environment = { ...(await emptyDatabase()), PORT };
  expect((await staydesk({ environment }, "serve")).stderr).toContain(`Port ${PORT} is in use`);
  await release();

  const { shell, stop, output } = testShell(environment);
  const exitCode = runCommand(["serve"], shell);
  await vi.waitFor(() => expect(output().stdout).toContain(PORT), 30_000);
  const health = () => fetch(`http://127.0.0.1:${PORT}/api/health`);
  expect(await (await health()).json()).toEqual({ status: "ok" });

  stop();
  expect(await exitCode).toBe(0);
  await expect(health()).rejects.toThrow("fetch failed");
});

test("every bad setting is named before anything starts", async () => {
  const environment = {
    PORT: "eighty",
    PUBLIC_URL: "https://example.com/staydesk",
    DATABASE_URL: "mysql://x",
    ADVISORY_SOURCE: "ftp://example.com/advisories.json",
    TRUST_PROXY: "1",
  };
  const { code, stderr } = await staydesk({ environment }, "serve");
  expect([code, stderr.match(/^\w+/gm)]).toEqual([1, Object.keys(environment)]);
});

test("TRUST_PROXY takes a list of addresses, ranges and named ranges", () => {
  const TRUST_PROXY = "192.0.2.1, 10.0.0.0/8,::1, fd00::/8, uniquelocal";
  expect(readSettings({ TRUST_PROXY }).trustProxy).toBe(TRUST_PROXY);
});

test("help succeeds, with examples, and an unknown command fails", async () => {
  const help = await staydesk({ environment: {} }, "import", "rates", "--help");
  expect(help).toMatchObject({ code: 0, stdout: expect.stringContaining("Examples:") });
  expect(await staydesk({ environment: {} }, "imprt")).toMatchObject({ code: 1, stdout: "" });
});
