import { listRequests } from "@staydesk/domain/requests/endpoints";
import type { CrmRequest } from "@staydesk/domain/requests/schemas";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/common/Button";
import { Card } from "@/components/common/Card";
import { useQuery } from "@/hooks/useQuery";
import { openScreen } from "@/navigation/navigate";
import { RequestListRow } from "./RequestListRow";

const MOST_SHOWN = 3;

export function OtherRequestsCard({ request: { id, clientName } }: { request: CrmRequest }) {
  const { t } = useTranslation();
  const { data } = useQuery(listRequests, { query: { client: clientName, limit: MOST_SHOWN + 2 } });
  const others = data?.items.filter((other) => other.id !== id) ?? [];
  if (others.length === 0) return null;

  const showAll = others.length > MOST_SHOWN && (
    <Button
      weight="bare"
      size="sm"
      label={t("requests.detail.showAll")}
      onPress={() => openScreen("Requests", { view: "all", q: clientName.slice(0, 100) })}
    />
  );
  return (
    <Card flush title={t("requests.detail.otherRequests")} action={showAll}>
      {others.slice(0, MOST_SHOWN).map((other) => (
        <RequestListRow
          key={other.id}
          request={other}
          onPress={() => openScreen("Request", { id: other.id })}
        />
      ))}
    </Card>
  );
}
