import { getOpenWork, type Colleague } from "@staydesk/domain/accounts/userEndpoints";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/common/Notice";
import { useQuery } from "@/hooks/useQuery";
import { HandOverDialog } from "./HandOverDialog";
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
          title={t("accounts.work.leftBehind")}
          message={summary}
          action={{
            label: t("accounts.work.handOver.confirm"),
            onPress: () => setAsking(true),
          }}
        />
      )}
      {asking && (
        <HandOverDialog
          occasion="handOver"
          colleague={colleague}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
