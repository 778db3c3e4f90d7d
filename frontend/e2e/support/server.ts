import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { createServer } from "node:net";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { promisify } from "node:util";

const COMMAND = ["--import", "tsx", join(__dirname, "../../../backend/src/cli/main.ts")];

async function freePort() {
  const probe = createServer().listen(0, "127.0.0.1");
  await once(probe, "listening");
  const { port } = probe.address();
  await promisify(probe.close).call(probe);
  return port;
}

/** `staydesk serve` on an empty database of its own. */
export async function startServer(port) {
  const folder = mkdtempSync(join(tmpdir(), "staydesk-e2e-"));
  const advisories = join(folder, "advisories.json");
  writeFileSync(advisories, '[{"countryCode":"FR","score":2.1,"message":"Take normal care"}]');
  const env = {
    PATH: process.env.PATH,
    PORT: String(port ?? (await freePort())),
    DATA_DIR: folder,
    WEB_APP_DIR: join(__dirname, "../../dist"),
    ADVISORY_SOURCE: advisories,
    // Lets each test come from an address of its own, so that none is throttled for another.
    TRUST_PROXY: "127.0.0.1",
  };
  const url = `http://127.0.0.1:${env.PORT}`;

  const child = spawn(process.execPath, [...COMMAND, "serve"], {
    env,
    stdio: ["ignore", "ignore", "inherit"],
  });
  const exited = once(child, "exit");
  while (!(await fetch(`${url}/api/health`).catch(() => undefined))?.ok) {
    if (child.exitCode !== null) throw new Error("The server did not start");
    await sleep(100);
  }

  return {
    url,
    folder,
    /** Runs the operator's command beside the server, and gives what it printed. */
    staydesk: async (...words) =>
      (await promisify(execFile)(process.execPath, [...COMMAND, ...words], { env })).stdout,
    async stop() {
      child.kill();
      await exited;
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
