import { useEffect, useState } from "react";
import { toApiError, type ApiError } from "@/api/errors";

interface Answer<Reply> {
  secret: string;
  reply?: Reply;
  error?: ApiError;
}

/** Calls the server once with the secret that a link carried. Unlike a query, it is never cached. */
export function useLinkCall<Reply>(call: (secret: string) => Promise<Reply>, secret: string) {
  const [answer, setAnswer] = useState<Answer<Reply>>();
  const answered = answer?.secret === secret ? answer : undefined;

  useEffect(() => {
    if (answered) return;
    call(secret).then(
      (reply) => setAnswer({ secret, reply }),
      (error: unknown) => setAnswer({ secret, error: toApiError(error) })
    );
  }, [call, secret, answered]);

  return { reply: answered?.reply, error: answered?.error, retry: () => setAnswer(undefined) };
}
