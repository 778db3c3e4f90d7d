import { systemClock } from "#infrastructure/clock";
import { runCommand } from "./program";

process.exitCode = await runCommand(process.argv.slice(2), {
  env: process.env,
  clock: systemClock,
  stdout: process.stdout,
  stderr: process.stderr,
  // The listeners stay: npm passes on a Ctrl+C that the terminal has already sent.
  stopRequested: () => new Promise((stop) => process.on("SIGINT", stop).on("SIGTERM", stop)),
});
