import { useCallback, useRef, useState } from "react";
import { toApiError, type ApiError } from "@/api/errors";

export type Outcome<Reply> = { ok: true; reply: Reply } | { ok: false; error: ApiError };

export interface Action<Input, Reply> {
  /** Never rejects. A double tap shares the first tap's call. */
  run: (input: Input) => Promise<Outcome<Reply>>;
  busy: boolean;
  /** Of the last run, until the next one or `reset`. */
  error: ApiError | undefined;
  reset: () => void;
}

/** The busy and error state of something that the user sets off. */
export function useAction<Input, Reply>(
  perform: (input: Input) => Promise<Reply>
): Action<Input, Reply> {
  const running = useRef(new Map<string, Promise<Outcome<Reply>>>());
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState<ApiError>();

  async function start(input: Input): Promise<Outcome<Reply>> {
    setBusy(true);
    setError(undefined);
    try {
      return { ok: true, reply: await perform(input) };
    } catch (thrown) {
      const failure = toApiError(thrown);
      setError(failure);
      return { ok: false, error: failure };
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

  const reset = useCallback(() => setError(undefined), []);
  return { run, busy, error, reset };
}
