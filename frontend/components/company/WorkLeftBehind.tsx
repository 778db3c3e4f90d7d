import { getOpenWork, type Colleague } from "@staydesk/domain/accounts/userEndpoints";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/common/Notice";
import { useQuery } from "@/hooks/useQuery";
import { DeactivateDialog } from "./DeactivateDialog";
import { describeWork } from "./openWork";

/** Offers the hand-over again, if it was put off when the colleague was deactivated. */
export function WorkLeftBehind({ colleague }: { colleague: Colleague }) {
  const { t } = useTranslation();
  const { data } = useQuery(getOpenWork, { params: { id: colleague.id } });
  const [asking, setAsking] = useState(false);
  const summary = data && describeWork(data);
  return (
    <>
      {!!summary && (
        <Notice
          tone="warning"
          title={t("accounts.users.deactivate.left.notice")}
          message={summary}
          action={{
            label: t("accounts.users.deactivate.left.confirm"),
            onPress: () => setAsking(true),
          }}
        />
      )}
      {asking && <DeactivateDialog colleague={colleague} onClose={() => setAsking(false)} />}
    </>
  );
}
