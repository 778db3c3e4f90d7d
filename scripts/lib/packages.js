import { existsSync } from "node:fs";
import { announce, inRoot, readJson, run } from "./run.js";

/** npm's record of what it installed, written when an install completes. */
const INSTALLED = "node_modules/.package-lock.json";

function requireNode() {
  const needed = readJson("package.json").engines.node.replace(">=", "");
  if (process.versions.node.localeCompare(needed, "en", { numeric: true }) >= 0) return;
  console.error(`Staydesk needs Node ${needed} or later, and this is ${process.versions.node}.`);
  process.exit(1);
}

function matchesLockfile() {
  const installed = readJson(INSTALLED).packages;
  return Object.entries(readJson("package-lock.json").packages).every(
    ([path, { version, optional }]) => !path || optional || installed[path]?.version === version
  );
}

export function installPackages() {
  requireNode();
  const isFirst = !existsSync(inRoot(INSTALLED));
  if (!isFirst && matchesLockfile()) return;
  announce("Installing packages (a few minutes the first time)");
  const flags = "--include=dev --global=false --no-audit --no-fund --loglevel=error";
  // JOBS lets better-sqlite3 use every core where it has to be compiled.
  run(`npm ${isFirst ? "ci" : "install --no-save"} ${flags}`, { env: { JOBS: "max" } });
}
