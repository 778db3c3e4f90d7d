import { warn, type Shell } from "./shell";

export const formatCount = (count: number) => count.toLocaleString("en");

/** Shows how far `work` has come: on a terminal as one line that changes, in a log sparingly. */
export async function withProgress<Result>(
  shell: Shell,
  work: (onProgress: (step: string, done: number, total?: number) => void) => Promise<Result>
) {
  const { stderr } = shell;
  const interval = stderr.isTTY ? 100 : 2000;
  const clearLine = "\r\x1b[K";
  let shownAt = performance.now();
  try {
    return await work((step, done, total) => {
      if (performance.now() - shownAt < interval) return;
      shownAt = performance.now();
      const text = `${step}: ${formatCount(done)}${total ? ` of ${formatCount(total)}` : ""}`;
      if (stderr.isTTY) stderr.write(clearLine + text);
      else warn(shell, text);
    });
  } finally {
    if (stderr.isTTY) stderr.write(clearLine);
  }
}
