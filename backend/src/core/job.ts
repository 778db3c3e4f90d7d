import type { Platform } from "./platform";

/** Timed work. Every server runs it, so it must be safe to run twice, late or at the same time. */
export interface Job {
  name: string;
  everySeconds: number;
  run(platform: Platform): Promise<unknown>;
}
