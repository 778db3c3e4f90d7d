import { listRequests } from "@staydesk/domain/requests/endpoints";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/common/Button";
import { useQuery } from "@/hooks/useQuery";
import { LinkPicker, PICKER_ROWS } from "./LinkPicker";
import { RequestListRow } from "./RequestListRow";

interface RequestPickerProps {
  linkedIds: string[];
  onPick: (requestId: string) => void;
  onCreate: () => void;
  onClose: () => void;
}

export function RequestPicker({ linkedIds, onPick, onCreate, onClose }: RequestPickerProps) {
  const { t } = useTranslation();
  const [q, setQ] = useState("");
  const input = { query: { q, limit: PICKER_ROWS } };
  const closing = (next: () => void) => () => {
    onClose();
    next();
  };
  return (
    <LinkPicker
      title={t("requests.links.linkRequest")}
      searchLabel={t("requests.filters.searchHint")}
      search={q}
      onSearch={setQ}
      query={useQuery(listRequests, input, { keepPrevious: true })}
      linkedIds={linkedIds}
      onClose={onClose}
      actions={<Button icon="add" label={t("requests.new")} onPress={closing(onCreate)} />}
      row={(request) => (
        <RequestListRow request={request} onPress={closing(() => onPick(request.id))} />
      )}
    />
  );
}
