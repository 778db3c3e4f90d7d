import { listRequests } from "@staydesk/domain/requests/endpoints";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/common/Button";
import { useQuery } from "@/hooks/useQuery";
import { openScreen } from "@/navigation/navigate";
import { LinkPicker, PICKER_ROWS, type PickerProps } from "./LinkPicker";
import { RequestListRow } from "./RequestListRow";

export function RequestPicker({
  reservationId,
  ...picker
}: PickerProps & { reservationId: string }) {
  const { t } = useTranslation();
  const [q, setQ] = useState("");
  const query = useQuery(
    listRequests,
    { query: { q, limit: PICKER_ROWS } },
    { keepPrevious: true }
  );

  function create() {
    picker.onClose();
    openScreen("NewRequest", { reservationId });
  }

  return (
    <LinkPicker
      {...picker}
      title={t("requests.links.requests.add")}
      searchLabel={t("requests.filters.searchHint")}
      search={q}
      onSearch={setQ}
      query={query}
      actions={<Button icon="add" label={t("requests.new")} onPress={create} />}
      row={(request, pick) => <RequestListRow request={request} onPress={pick} />}
    />
  );
}
