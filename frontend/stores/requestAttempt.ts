import { Refusal } from "@staydesk/domain/refusal";
import { createRequest, editRequest } from "@staydesk/domain/requests/endpoints";
import type { RequestFields } from "@staydesk/domain/requests/inputs";
import { hasCode } from "@/api/errors";
import { newId } from "@/services/ids";
import { save } from "./saving";

/** One form's function to log a request. If an unanswered try did so, it applies the edits since. */
export function createRequestLogger() {
  const idempotencyKey = newId();
  const tries: RequestFields[] = [];

  const send = (body: RequestFields) =>
    save(createRequest, { body }, { idempotencyKey }).catch((error: unknown) => {
      if (!hasCode(error, "idempotency_mismatch")) throw error;
    });

  return async (fields: RequestFields) => {
    tries.unshift(fields);
    for (const tried of tries) {
      const logged = await send(tried);
      if (!logged) continue;
      if (tried === fields) return logged;
      const { id, version } = logged;
      return save(editRequest, { params: { id }, body: { version, ...fields } });
    }
    throw new Refusal("idempotency_mismatch");
  };
}
