import { openPlatform, type Platform } from "#core/platform";
import type { Clock } from "#infrastructure/clock";
import { readSettings } from "#infrastructure/settings";

/** What a command knows of the world outside it. */
export interface Shell {
  env: Record<string, string | undefined>;
  clock: Clock;
  /** Standard output, which carries a command's result and nothing else. */
  stdout: NodeJS.WritableStream;
  /** Standard error: progress, warnings and the cause of a failure. */
  stderr: NodeJS.WritableStream & { isTTY?: boolean };
  /** Settles when a server should shut down. */
  stopRequested(): Promise<unknown>;
}

export const print = (shell: Shell, line = "") => void shell.stdout.write(`${line}\n`);

export const warn = (shell: Shell, line: string) => void shell.stderr.write(`${line}\n`);

/** Rows of text as aligned columns. */
export function printTable(shell: Shell, rows: string[][]) {
  const widthOf = (column: number) =>
    rows.reduce((widest, row) => Math.max(widest, row[column]?.length ?? 0), 0);
  const widths = (rows[0] ?? []).map((_, column) => widthOf(column));
  for (const row of rows) {
    const cells = row.map((cell, column) => cell.padEnd(widths[column] ?? 0));
    print(shell, cells.join("  ").trimEnd());
  }
}

/** Checks the settings, opens and migrates the database, and closes it after `work`. */
export async function withPlatform<Result>(
  shell: Shell,
  work: (platform: Platform) => Promise<Result>,
  settings = readSettings(shell.env)
): Promise<Result> {
  const platform = await openPlatform(settings, { clock: shell.clock, logTo: shell.stderr });
  try {
    return await work(platform);
  } finally {
    await platform.db.destroy();
  }
}
