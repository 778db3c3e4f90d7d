import type { Endpoint, InputOf } from "@staydesk/domain/common/endpoint";
import { useRef } from "react";
import { isDefinite } from "@/api/errors";
import { newId } from "@/services/ids";
import { save } from "@/stores/saving";
import { useAction } from "./useAction";

/** A change on the server. Running it again after a lost reply cannot make the change twice. */
export function useMutation<E extends Endpoint>(endpoint: E) {
  const unansweredKeys = useRef(new Map<string, string>());

  return useAction(async (input: InputOf<E>) => {
    if (!endpoint.idempotent) return save(endpoint, input);
    const keys = unansweredKeys.current;
    const asked = JSON.stringify(input);
    const idempotencyKey = keys.get(asked) ?? newId();
    keys.set(asked, idempotencyKey);
    try {
      const reply = await save(endpoint, input, { idempotencyKey });
      keys.delete(asked);
      return reply;
    } catch (error) {
      if (isDefinite(error)) keys.delete(asked);
      throw error;
    }
  });
}
