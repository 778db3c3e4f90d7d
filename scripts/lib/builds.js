import { cp, readdir, readFile, rm, writeFile } from "node:fs/promises";
import { promisify } from "node:util";
import { brotliCompress, gzip } from "node:zlib";
import { installPackages, installSqlite } from "./packages.js";
import { announce, EXPO_ENV, inRoot, readJson, run } from "./run.js";
import { buildIfStale } from "./staleness.js";

const COMMAND = "dist/staydesk.js";
const EXPORT = "frontend/dist";
const WEB_APP = "dist/web";

/** Everything is bundled except the root's dependencies, which hold native code or data files. */
async function bundleCommand() {
  announce("Building the staydesk command");
  const { build } = await import("esbuild");
  await build({
    entryPoints: [inRoot("backend/src/cli/main.ts")],
    outfile: inRoot(COMMAND),
    bundle: true,
    platform: "node",
    format: "esm",
    target: "node20.19",
    external: [...Object.keys(readJson("package.json").dependencies), "pg-native"],
    // Bundled CommonJS packages still call require() for Node's own modules.
    banner: {
      js: 'import { createRequire as requireFrom } from "node:module"; const require = requireFrom(import.meta.url);',
    },
    logLevel: "warning",
  });
}

/** The server sends these copies as they are, so no request pays for compression. */
async function precompress(folder) {
  const files = await readdir(inRoot(folder), { recursive: true });
  const compressible = files.filter((file) => /\.(html|js|css|json|svg|ttf|ico)$/.test(file));
  await Promise.all(
    compressible.map(async (file) => {
      const path = inRoot(folder, file);
      const content = await readFile(path);
      await writeFile(`${path}.br`, await promisify(brotliCompress)(content));
      await writeFile(`${path}.gz`, await promisify(gzip)(content, { level: 9 }));
    })
  );
}

async function exportWebApp() {
  announce("Building the web app (a minute or two the first time)");
  const treeShaking = { EXPO_UNSTABLE_METRO_OPTIMIZE_GRAPH: "1", EXPO_UNSTABLE_TREE_SHAKING: "1" };
  await run("npx expo export --platform web", {
    cwd: "frontend",
    env: { ...EXPO_ENV, ...treeShaking, API_URL: undefined },
  });
  await precompress(EXPORT);
  await rm(inRoot(WEB_APP), { recursive: true, force: true });
  await cp(inRoot(EXPORT), inRoot(WEB_APP), { recursive: true });
}

function updateCommand() {
  const sources = ["backend", "domain", "scripts/lib"];
  return buildIfStale("command", { sources, outputs: [COMMAND] }, bundleCommand);
}

function updateWebApp() {
  const sources = ["frontend", "domain", "scripts/lib"];
  const outputs = [`${EXPORT}/index.html.br`, `${WEB_APP}/index.html`];
  return buildIfStale("web", { sources, outputs }, exportWebApp);
}

export async function buildCommand() {
  await installPackages();
  await Promise.all([installSqlite(), updateCommand()]);
}

export async function buildAll() {
  await installPackages();
  await Promise.all([installSqlite(), updateCommand(), updateWebApp()]);
}
