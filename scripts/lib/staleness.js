import { createHash } from "node:crypto";
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { inRoot } from "./run.js";

const NOT_SOURCE =
  /^(\.|(node_modules|dist|tests|e2e|bench|coverage|android|ios)$)|(-results|-report|\.tsbuildinfo)$/;

function* sourceFiles(folder) {
  for (const entry of readdirSync(inRoot(folder), { withFileTypes: true })) {
    if (NOT_SOURCE.test(entry.name)) continue;
    const path = join(folder, entry.name);
    if (entry.isDirectory()) yield* sourceFiles(path);
    else yield path;
  }
}

function fingerprint(folders) {
  const hash = createHash("sha256");
  const files = ["package-lock.json", ...folders.flatMap((folder) => [...sourceFiles(folder)])];
  for (const file of files.sort()) hash.update(file).update(readFileSync(inRoot(file)));
  return hash.digest("hex");
}

/** Runs `build` unless its outputs exist and came from the same content of `sources`. */
export async function buildIfStale(name, { sources, outputs }, build) {
  const stamp = inRoot(".cache", `${name}.built`);
  const current = fingerprint(sources);
  const exist = [stamp, ...outputs.map((output) => inRoot(output))].every(existsSync);
  if (exist && readFileSync(stamp, "utf8") === current) return;

  rmSync(stamp, { force: true });
  await build();
  mkdirSync(inRoot(".cache"), { recursive: true });
  writeFileSync(stamp, current);
}
