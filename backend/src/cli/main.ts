import { once } from "node:events";
import { systemClock } from "#infrastructure/clock";
import { runCommand } from "./program";

process.exitCode = await runCommand(process.argv.slice(2), {
  env: process.env,
  clock: systemClock,
  stdout: process.stdout,
  stderr: process.stderr,
  stopRequested: () => Promise.race([once(process, "SIGINT"), once(process, "SIGTERM")]),
});
