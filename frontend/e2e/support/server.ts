import { fork } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { createServer } from "node:net";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { promisify } from "node:util";

function startProcess(file, words, env) {
  const child = fork(join(__dirname, file), words, {
    env,
    execArgv: ["--import", "tsx"],
    stdio: ["ignore", "ignore", "inherit", "ipc"],
  });
  const exited = once(child, "exit");
  return { child, stop: () => (child.kill(), exited) };
}

function startCommandRunner(env) {
  const { child, stop } = startProcess("commandRunner.mts", [], env);
  let lastAnswer = once(child, "message");
  async function run(...words) {
    lastAnswer = lastAnswer.then(() => (child.send(words), once(child, "message")));
    const [{ code, stdout, stderr }] = await lastAnswer;
    if (code !== 0) throw new Error(stderr);
    return stdout;
  }
  return { run, stop };
}

async function freePort() {
  const probe = createServer().listen(0, "127.0.0.1");
  await once(probe, "listening");
  const { port } = probe.address();
  await promisify(probe.close).call(probe);
  return port;
}

/** `staydesk serve` on an empty database of its own. */
export async function startServer(port) {
  const folder = mkdtempSync(join(tmpdir(), "staydesk-e2e-"));
  const advisories = join(folder, "advisories.json");
  writeFileSync(advisories, '[{"countryCode":"FR","score":2.1,"message":"Take normal care"}]');
  const env = {
    PATH: process.env.PATH,
    PORT: String(port ?? (await freePort())),
    DATA_DIR: folder,
    WEB_APP_DIR: join(__dirname, "../../dist"),
    ADVISORY_SOURCE: advisories,
    SSO_CLIENT_SECRET: "a secret for tests",
    // Lets each test come from an address of its own, so that none is throttled for another.
    TRUST_PROXY: "127.0.0.1",
  };
  const url = `http://127.0.0.1:${env.PORT}`;

  const serving = startProcess("../../../backend/src/cli/main.ts", ["serve"], env);
  const commands = startCommandRunner(env);
  while (!(await fetch(`${url}/api/health`).catch(() => undefined))?.ok) {
    if (serving.child.exitCode !== null) throw new Error("The server did not start");
    await sleep(100);
  }

  return {
    url,
    folder,
    /** Runs the operator's command beside the server, and gives what it printed. */
    staydesk: commands.run,
    async stop() {
      await Promise.all([serving.stop(), commands.stop()]);
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
