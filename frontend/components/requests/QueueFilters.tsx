import { queueSorts, queueViews, type QueueView } from "@staydesk/domain/requests/queue";
import type { QueueCounts } from "@staydesk/domain/requests/schemas";
import { useTranslation } from "react-i18next";
import { Chip, ChipRow } from "@/components/common/Chip";
import { Column, Row } from "@/components/common/Flex";
import { SearchBox } from "@/components/common/SearchBox";
import { Select } from "@/components/common/Select";
import { useIsWide } from "@/hooks/useIsWide";
import type { Params } from "@/navigation/routes";
import { width } from "@/theme/tokens";
import { useAssigneeOptions } from "./useAssigneeOptions";
import { priorityOptions, statusOptions } from "./wording";

export type QueueChoices = Omit<Params<"Requests">, "selected">;

export const NO_FILTERS = {
  status: undefined,
  priority: undefined,
  assigneeId: undefined,
  q: undefined,
} satisfies QueueChoices;

interface QueueFiltersProps {
  choices: QueueChoices & { view: QueueView };
  counts: QueueCounts | undefined;
  onChange: (changes: QueueChoices) => void;
}

export function QueueFilters({ choices, counts, onChange }: QueueFiltersProps) {
  const { t } = useTranslation();
  const desk = useIsWide(width.desk);
  const assignees = useAssigneeOptions();
  // A view already fixes a status or an assignee, and a search is for any request.
  const acrossViews = (changes: QueueChoices) => onChange({ ...changes, view: "all" });

  const views = (
    <Column role="radiogroup" aria-label={t("requests.views.label")}>
      <ChipRow>
        {queueViews.map((view) => (
          <Chip
            key={view}
            role="radio"
            label={t(`requests.views.${view}`)}
            count={counts?.[view]}
            selected={view === choices.view}
            onPress={() => onChange({ ...NO_FILTERS, view })}
          />
        ))}
      </ChipRow>
    </Column>
  );
  const search = (
    <SearchBox
      label={t("requests.filters.search")}
      placeholder={t("requests.filters.searchHint")}
      value={choices.q ?? ""}
      onChange={(q) => acrossViews({ q: q || undefined })}
    />
  );
  const filters = (
    <ChipRow>
      <Select
        chip
        label={t("requests.fields.status")}
        options={[{ value: undefined, label: t("requests.filters.anyStatus") }, ...statusOptions()]}
        value={choices.status}
        onChange={(status) => acrossViews({ status })}
      />
      <Select
        chip
        label={t("requests.fields.assignee")}
        options={[{ value: undefined, label: t("requests.filters.anyAssignee") }, ...assignees]}
        value={choices.assigneeId}
        onChange={(assigneeId) => acrossViews({ assigneeId })}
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

  return (
    <Column gap="md">
      {views}
      {desk ? (
        <Row gap="lg">
          <Column fill>{search}</Column>
          {filters}
        </Row>
      ) : (
        <>
          {search}
          {filters}
        </>
      )}
    </Column>
  );
}
