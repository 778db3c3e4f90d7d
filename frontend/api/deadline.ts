import { SECOND } from "@staydesk/domain/common/dates";
import { CallFailure } from "./errors";

export const CALL_LIMIT = 15 * SECOND;

/** Gives up on a call by our own clock, because Android reports its timeouts as network errors. */
export function withDeadline<Reply>(call: (signal: AbortSignal) => Promise<Reply>): Promise<Reply> {
  const controller = new AbortController();
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      reject(new CallFailure("timeout"));
      controller.abort();
    }, CALL_LIMIT);
    call(controller.signal)
      .finally(() => clearTimeout(timer))
      .then(resolve, reject);
  });
}
