// Runs `staydesk` command lines for the parent process, which saves loading the backend for each.
import { PassThrough } from "node:stream";
import { text } from "node:stream/consumers";
import { runCommand } from "../../../backend/src/cli/program";
import { systemClock } from "../../../backend/src/infrastructure/clock";

process.on("message", async (words) => {
  const [stdout, stderr] = [new PassThrough(), new PassThrough()];
  const code = await runCommand(words, { env: process.env, clock: systemClock, stdout, stderr });
  process.send({ code, stdout: await text(stdout.end()), stderr: await text(stderr.end()) });
});
process.send("ready");
