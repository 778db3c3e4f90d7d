import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/common/EmptyState";
import { SkeletonRows } from "@/components/common/Skeleton";
import { QueryView } from "@/components/connection/QueryView";
import { openScreen } from "@/navigation/navigate";
import { NO_FILTERS, type QueueProps } from "./useQueue";

/** What stands in for the rows: while they load, when they cannot, and when there are none. */
export function QueueEmpty({ queue: { choices, list, isEmpty }, onChange }: QueueProps) {
  const { t } = useTranslation();
  const { view, status, priority, assigneeId, q } = choices;

  if (!isEmpty) return list.data ? <SkeletonRows /> : <QueryView query={list} />;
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
