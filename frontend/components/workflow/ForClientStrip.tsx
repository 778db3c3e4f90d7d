import { getShortlist } from "@staydesk/domain/workflow/endpoints";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/common/Notice";
import { useQuery } from "@/hooks/useQuery";
import { openScreen } from "@/navigation/navigate";

interface ForClientStripProps {
  requestId: string;
  onDismiss: () => void;
}

/** Says whose request a search is for, and leads to its shortlist once that has an offer. */
export function ForClientStrip({ requestId, onDismiss }: ForClientStripProps) {
  const { t } = useTranslation();
  const params = { id: requestId };
  const { data } = useQuery(getShortlist, { params });
  const count = data?.options.length ?? 0;
  const toShortlist = {
    label: t("workflow.shortlist.withCount", { count }),
    onPress: () => openScreen("Shortlist", params),
  };
  return (
    <Notice
      tone="accent"
      icon="person-outline"
      title={
        data ? t("workflow.forClient", { client: data.request.clientName }) : t("workflow.forRequest")
      }
      action={count > 0 ? toShortlist : undefined}
      onDismiss={onDismiss}
    />
  );
}
