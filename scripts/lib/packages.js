import { existsSync } from "node:fs";
import { announce, inRoot, readJson, run } from "./run.js";

/** npm's record of what it installed, written when an install completes. */
const INSTALLED = "node_modules/.package-lock.json";
const SQLITE = "node_modules/better-sqlite3/build/Release/better_sqlite3.node";
const QUIET_AND_LOCAL = "--loglevel=error --global=false";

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

/** Without their install scripts: the only one that matters is `installSqlite`'s. */
export async function installPackages() {
  requireNode();
  const isFirst = !existsSync(inRoot(INSTALLED));
  if (!isFirst && matchesLockfile()) return;
  announce("Installing packages");
  const flags = "--include=dev --ignore-scripts --no-audit --no-fund";
  await run(`npm ${isFirst ? "ci" : "install --no-save"} ${flags} ${QUIET_AND_LOCAL}`);
  await installGitHooks();
}

/** A step of its own, so that the web app can build while it compiles. */
export async function installSqlite() {
  if (existsSync(inRoot(SQLITE))) return;
  announce("Installing SQLite (two minutes, where it has to be compiled)");
  await run(`npm rebuild better-sqlite3 ${QUIET_AND_LOCAL}`, { env: { JOBS: "max" } });
}

export async function installGitHooks() {
  if (!existsSync(inRoot(".git")) || !existsSync(inRoot("node_modules/husky"))) return;
  (await import("husky")).default();
}
