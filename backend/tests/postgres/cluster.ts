import { execFileSync, spawn } from "node:child_process";
import { once } from "node:events";
import { chownSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import pg from "pg";
import { onTestFinished, vi } from "vitest";
import { freePort } from "../../bench/harness/serverProcess";

const outputOf = (command, ...args) => execFileSync(command, args).toString().trim();

/** PostgreSQL refuses to run as root. */
const unprivileged = () =>
  process.getuid() === 0
    ? { uid: Number(outputOf("id", "-u", "nobody")), gid: Number(outputOf("id", "-g", "nobody")) }
    : { uid: process.getuid(), gid: process.getgid() };

/** A PostgreSQL of the test's own, which it may crash. Needs the server's programs installed. */
export async function startCluster() {
  const programs = outputOf("pg_config", "--bindir");
  const folder = mkdtempSync(join(tmpdir(), "staydesk-cluster-"));
  const options = { ...unprivileged(), cwd: folder, stdio: "ignore" };
  chownSync(folder, options.uid, options.gid);
  const setUp = ["-D", folder, "-U", "postgres", "-A", "trust", "-E", "UTF8", "--no-locale", "-N"];
  execFileSync(join(programs, "initdb"), setUp, options);

  const port = await freePort();
  const url = `postgres://postgres@127.0.0.1:${port}/postgres`;
  let server, exited;

  async function start() {
    const settings = ["-D", folder, "-h", "127.0.0.1", "-p", port, "-k", folder];
    server = spawn(join(programs, "postgres"), settings, options);
    exited = once(server, "exit");
    await vi.waitFor(async () => {
      const client = new pg.Client(url);
      await client.connect();
      await client.end();
    }, 60_000);
  }

  /** SIGINT shuts down cleanly. SIGQUIT is as good as a crash. */
  async function stop(signal) {
    server.kill(signal);
    await exited;
  }

  onTestFinished(async () => {
    await stop("SIGQUIT");
    rmSync(folder, { recursive: true, force: true });
  });
  await start();
  return { url, start, stop };
}
