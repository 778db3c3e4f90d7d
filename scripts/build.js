import { buildAll } from "./lib/builds.js";

await buildAll();
