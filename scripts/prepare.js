import { relative } from "node:path";
import { buildAll } from "./lib/builds.js";
import { installGitHooks } from "./lib/packages.js";
import { inRoot } from "./lib/run.js";

// npm runs this after an install in the checkout, and before it packs the checkout or a git URL.
const { npm_command, npm_config_local_prefix = "" } = process.env;
const isInstall = ["install", "ci"].includes(npm_command);
const isInCheckout = relative(inRoot(), npm_config_local_prefix) === "";

await (isInstall && isInCheckout ? installGitHooks() : buildAll());
