import { editRequest } from "@staydesk/domain/requests/endpoints";
import type { RequestEdit } from "@staydesk/domain/requests/inputs";
import { canSeeRequest, requestLabel } from "@staydesk/domain/requests/rules";
import type { CrmRequest, RequestSummary } from "@staydesk/domain/requests/schemas";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { showToast } from "@/components/common/Toast";
import type { Outcome } from "@/hooks/useAction";
import { useIsInView } from "@/hooks/useIsInView";
import { useMe } from "@/hooks/useMe";
import { useMutation } from "@/hooks/useMutation";
import { translateMessage } from "@/i18n/i18n";

type RequestChanges = Pick<RequestEdit, "status" | "priority" | "assigneeId" | "followUpAt">;

/**
 * Shows each change at once, and saves it behind the one before, at the version that that one made.
 * A failure takes back whatever has not been saved.
 */
export function useRequestChanges(request: RequestSummary, onGone: () => void) {
  const { t } = useTranslation();
  const { user } = useMe();
  const isInView = useIsInView();
  const { run, error, retry } = useMutation(editRequest);
  const [unsaved, setUnsaved] = useState<RequestChanges>({});
  const lastSave = useRef<Promise<Outcome<CrmRequest>>>(undefined);

  async function change(changes: RequestChanges) {
    const saveOver = ({ id, version }: RequestSummary) =>
      run({ params: { id }, body: { version, ...changes } });
    const save =
      lastSave.current?.then((before) => (before.ok ? saveOver(before.reply) : before)) ??
      saveOver(request);
    lastSave.current = save;
    setUnsaved((earlier) => ({ ...earlier, ...changes }));

    const outcome = await save;
    if (lastSave.current === save) {
      lastSave.current = undefined;
      setUnsaved({});
    }
    if (!outcome.ok && !isInView()) {
      const [label, reason] = [
        requestLabel(request.number),
        translateMessage(outcome.error.message),
      ];
      showToast(t("requests.form.notSaved", { label, reason }), "danger");
    }
    if (outcome.ok && !canSeeRequest(user, outcome.reply)) {
      showToast(t("requests.detail.handedOn"));
      onGone();
    }
  }

  return { shown: { ...request, ...unsaved }, change, error, retry };
}
