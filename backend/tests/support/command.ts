import { Writable } from "node:stream";
import { runCommand } from "#cli/program";
import { START } from "./server";

function collector() {
  const chunks = [];
  const stream = new Writable({ write: (chunk, _encoding, done) => done(void chunks.push(chunk)) });
  return { stream, text: () => Buffer.concat(chunks).toString() };
}

/** A shell whose output can be read while its command runs, and whose server stops on `stop()`. */
export function testShell(env, clock = () => START) {
  const [stdout, stderr] = [collector(), collector()];
  let stop;
  const stopped = new Promise((resolve) => (stop = resolve));
  const shell = {
    env,
    clock,
    stdout: stdout.stream,
    stderr: stderr.stream,
    stopRequested: () => stopped,
  };
  return { shell, stop, output: () => ({ stdout: stdout.text(), stderr: stderr.text() }) };
}

/** Runs `staydesk …` on a test server's database and clock, or on `{ environment }` alone. */
export async function staydesk({ environment, platform = undefined }, ...args) {
  const { shell, output } = testShell(environment, platform?.clock);
  const code = await runCommand(args, shell);
  return { code, ...output() };
}
