import { existsSync, readdirSync, readFileSync } from "node:fs";
import { dirname, join } from "node:path";
import { inRoot } from "./lib/run.js";

const LOCAL_LINK = /(?:\]\(|src=")(?!https?:)([^)"#]*)(?:#([^)"]+))?/g;

const pages = [".", "docs"].flatMap((folder) =>
  readdirSync(inRoot(folder))
    .filter((name) => name.endsWith(".md"))
    .map((name) => join(folder, name))
);

const read = (page) => readFileSync(inRoot(page), "utf8");

const anchorsOf = (page) =>
  [...read(page).matchAll(/^#+ (.+)/gm)].map(([, title]) =>
    title
      .toLowerCase()
      .replace(/[^\w -]/g, "")
      .replaceAll(" ", "-")
  );

for (const page of pages) {
  for (const [, path, anchor] of read(page).matchAll(LOCAL_LINK)) {
    const target = path ? join(dirname(page), path) : page;
    if (existsSync(inRoot(target)) && (!anchor || anchorsOf(target).includes(anchor))) continue;
    console.error(`${page}: broken link to ${path}${anchor ? `#${anchor}` : ""}`);
    process.exitCode = 1;
  }
}
