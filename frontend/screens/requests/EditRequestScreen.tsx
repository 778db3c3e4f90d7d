import { editRequest, getRequest } from "@staydesk/domain/requests/endpoints";
import { requestFieldsSchema, type RequestFields } from "@staydesk/domain/requests/inputs";
import { canSeeRequest } from "@staydesk/domain/requests/rules";
import type { CrmRequest } from "@staydesk/domain/requests/schemas";
import { useTranslation } from "react-i18next";
import { showToast } from "@/components/common/Toast";
import { QueryView } from "@/components/connection/QueryView";
import { Screen } from "@/components/layout/Screen";
import { RequestForm } from "@/components/requests/RequestForm";
import { useMe } from "@/hooks/useMe";
import { useMutation } from "@/hooks/useMutation";
import { useQuery } from "@/hooks/useQuery";
import { useSeen } from "@/hooks/useSeen";
import { useParams } from "@/navigation/navigate";
import { useFinish } from "@/navigation/useFinish";

function LoadedForm({ request }: { request: CrmRequest }) {
  const { t } = useTranslation();
  const { finishScreen, replaceScreen } = useFinish();
  const { user } = useMe();
  const saving = useMutation(editRequest);
  const { seen, catchUp } = useSeen(request);

  async function save({ reservationId, ...fields }: RequestFields) {
    const { id, version } = seen;
    const outcome = await saving.run({ params: { id }, body: { version, ...fields } });
    if (!outcome.ok) {
      if (outcome.error.code === "version_conflict") catchUp();
      return outcome.error;
    }
    if (canSeeRequest(user, outcome.reply)) {
      showToast(t("requests.form.saved"));
      finishScreen();
    } else {
      showToast(t("requests.detail.handedOn"));
      replaceScreen("Requests");
    }
  }

  return (
    <RequestForm existing={request} values={requestFieldsSchema.parse(request)} onSave={save} />
  );
}

export function EditRequestScreen() {
  const { t } = useTranslation();
  const query = useQuery(getRequest, { params: useParams("EditRequest") });
  if (query.data) return <LoadedForm key={query.data.id} request={query.data} />;
  return (
    <Screen width="form" title={t("requests.form.edit")}>
      <QueryView query={query} />
    </Screen>
  );
}
