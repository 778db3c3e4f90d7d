import type { RequestFields } from "@staydesk/domain/requests/inputs";
import { requestLabel } from "@staydesk/domain/requests/rules";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { showToast } from "@/components/common/Toast";
import { RequestForm } from "@/components/requests/RequestForm";
import { useAction } from "@/hooks/useAction";
import { useMe } from "@/hooks/useMe";
import { useParams } from "@/navigation/navigate";
import { useFinish } from "@/navigation/useFinish";
import { haptics } from "@/services/haptics";
import { createRequestLogger } from "@/stores/requestAttempt";

export function NewRequestScreen() {
  const { t } = useTranslation();
  const { replaceScreen } = useFinish();
  const { user } = useMe();
  const { reservationId = null } = useParams("NewRequest");
  const [logRequest] = useState(createRequestLogger);
  const creating = useAction(logRequest);

  async function create(body: RequestFields) {
    const outcome = await creating.run(body);
    if (!outcome.ok) return outcome.error;
    haptics.success();
    showToast(t("requests.form.created", { label: requestLabel(outcome.reply.number) }));
    replaceScreen("Request", { id: outcome.reply.id });
  }

  const blank: RequestFields = {
    clientName: "",
    clientContact: "",
    subject: "",
    description: "",
    priority: "normal",
    visibility: "company",
    assigneeId: user.id,
    followUpAt: null,
    reservationId,
  };
  return <RequestForm values={blank} onSave={create} />;
}
