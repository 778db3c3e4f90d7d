import type { QueueView } from "@staydesk/domain/requests/queue";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/common/EmptyState";
import { openScreen } from "@/navigation/navigate";
import { NO_FILTERS, type QueueChoices } from "./QueueFilters";

interface QueueEmptyProps {
  choices: QueueChoices & { view: QueueView };
  onChange: (changes: QueueChoices) => void;
}

export function QueueEmpty({ choices, onChange }: QueueEmptyProps) {
  const { t } = useTranslation();
  const { view, status, priority, assigneeId, q } = choices;

  if (status || priority || assigneeId || q) {
    return (
      <EmptyState
        icon="search-outline"
        tone="neutral"
        title={t("requests.empty.filtered")}
        action={{ label: t("requests.filters.clear"), onPress: () => onChange(NO_FILTERS) }}
      />
    );
  }
  if (view !== "all") {
    return (
      <EmptyState
        icon="checkmark-done-outline"
        tone="success"
        title={t(`requests.empty.${view}`)}
        action={{ label: t("requests.filters.showAll"), onPress: () => onChange({ view: "all" }) }}
      />
    );
  }
  return (
    <EmptyState
      icon="chatbubbles-outline"
      title={t("requests.empty.all")}
      message={t("requests.empty.allHelp")}
      action={{ label: t("requests.empty.first"), onPress: () => openScreen("NewRequest") }}
    />
  );
}
