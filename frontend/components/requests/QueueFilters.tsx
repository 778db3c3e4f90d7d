import { queueSorts } from "@staydesk/domain/requests/queue";
import { useTranslation } from "react-i18next";
import { ChipRow } from "@/components/common/Chip";
import { SearchBox } from "@/components/common/SearchBox";
import { Select } from "@/components/common/Select";
import { useAssigneeOptions } from "./useAssigneeOptions";
import type { QueueProps } from "./useQueue";
import { priorityOptions, statusOptions } from "./wording";

export function QueueSearch({ queue: { choices }, onChange }: QueueProps) {
  const { t } = useTranslation();
  return (
    <SearchBox
      label={t("requests.filters.search")}
      placeholder={t("requests.filters.searchHint")}
      value={choices.q ?? ""}
      onChange={(q) => onChange({ q: q || undefined })}
    />
  );
}

export function QueueFilters({ queue: { choices }, onChange }: QueueProps) {
  const { t } = useTranslation();
  const assignees = useAssigneeOptions(t("requests.filters.anyAssignee"), undefined);
  return (
    <ChipRow>
      <Select
        chip
        label={t("requests.fields.status")}
        options={[{ value: undefined, label: t("requests.filters.anyStatus") }, ...statusOptions()]}
        value={choices.status}
        onChange={(status) => onChange({ status })}
      />
      <Select
        chip
        label={t("requests.fields.assignee")}
        options={assignees}
        value={choices.assigneeId}
        onChange={(assigneeId) => onChange({ assigneeId })}
      />
      <Select
        chip
        label={t("requests.fields.priority")}
        options={[
          { value: undefined, label: t("requests.filters.anyPriority") },
          ...priorityOptions(),
        ]}
        value={choices.priority}
        onChange={(priority) => onChange({ priority })}
      />
      <Select
        chip
        icon="swap-vertical"
        label={t("requests.filters.sort")}
        options={queueSorts.map((value) => ({ value, label: t(`requests.filters.${value}`) }))}
        value={choices.sort}
        onChange={(sort) => onChange({ sort })}
      />
    </ChipRow>
  );
}
