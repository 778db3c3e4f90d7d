import { inRoot } from "./run.js";

/** Runs servers side by side, until one of them ends or Ctrl+C ends them all. */
export async function runTogether(commands) {
  const { concurrently } = await import("concurrently");
  const { result } = concurrently(
    commands.map(({ cwd = ".", ...command }) => ({ ...command, cwd: inRoot(cwd) })),
    { raw: true, killOthersOn: ["success", "failure"] }
  );
  process.exit(await result.then(() => 0).catch(() => 1));
}
