import { spawn } from "node:child_process";
import { once } from "node:events";
import { readFileSync } from "node:fs";
import { join } from "node:path";
import { fileURLToPath } from "node:url";

const ROOT = fileURLToPath(new URL("../..", import.meta.url));

export const inRoot = (...parts) => join(ROOT, ...parts);

export const readJson = (path) => JSON.parse(readFileSync(inRoot(path), "utf8"));

export const announce = (step) => console.error(`\n▸ ${step}`);

/** Expo needs neither an account nor a network to bundle. */
export const EXPO_ENV = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };

/**
 * Runs a command line, and ends this script if it fails. Its output goes to standard error, which
 * leaves standard output to the likes of `npm pack --json`.
 */
export async function run(command, { cwd = ".", env = {}, stdout = process.stderr } = {}) {
  const child = spawn(command, {
    shell: true,
    cwd: inRoot(cwd),
    env: { ...process.env, ...env },
    stdio: ["inherit", stdout, "inherit"],
  });
  const [status] = await once(child, "exit");
  if (status === 0) return;
  console.error(`\nFailed: ${command}`);
  process.exit(status ?? 1);
}
