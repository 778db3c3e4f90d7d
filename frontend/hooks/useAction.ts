import { useCallback, useRef, useState } from "react";
import { toApiError, type ApiError } from "@/api/errors";

export type Outcome<Reply> = { ok: true; reply: Reply } | { ok: false; error: ApiError };

export interface Action<Input, Reply> {
  /** Never rejects. A double tap shares the first tap's call. */
  run: (input: Input) => Promise<Outcome<Reply>>;
  busy: boolean;
  /** Of the last run, until the next one or `reset`. */
  error: ApiError | undefined;
  /** Runs the input that failed once more. */
  retry: () => void;
  reset: () => void;
}

/** The busy and error state of something that the user sets off. */
export function useAction<Input, Reply>(
  perform: (input: Input) => Promise<Reply>
): Action<Input, Reply> {
  const running = useRef(new Map<string, Promise<Outcome<Reply>>>());
  const [busy, setBusy] = useState(false);
  const [failed, setFailed] = useState<{ input: Input; error: ApiError }>();

  async function start(input: Input): Promise<Outcome<Reply>> {
    setBusy(true);
    setFailed(undefined);
    try {
      return { ok: true, reply: await perform(input) };
    } catch (thrown) {
      const error = toApiError(thrown);
      setFailed({ input, error });
      return { ok: false, error };
    }
  }

  function run(input: Input) {
    const asked = JSON.stringify(input);
    const outcome =
      running.current.get(asked) ??
      start(input).finally(() => {
        running.current.delete(asked);
        setBusy(running.current.size > 0);
      });
    running.current.set(asked, outcome);
    return outcome;
  }

  const retry = () => void (failed && run(failed.input));
  const reset = useCallback(() => setFailed(undefined), []);
  return { run, busy, error: failed?.error, retry, reset };
}
