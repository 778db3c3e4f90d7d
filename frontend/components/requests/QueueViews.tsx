import { queueViews, type QueueView } from "@staydesk/domain/requests/queue";
import { useTranslation } from "react-i18next";
import { Chip, ChipRow } from "@/components/common/Chip";
import { Column } from "@/components/common/Flex";
import { useShortcuts } from "@/hooks/useShortcuts";
import { styles } from "./Queue.styles";
import { NO_FILTERS, type QueueProps } from "./useQueue";

export function QueueViews({ queue: { choices, counts }, onChange }: QueueProps) {
  const { t } = useTranslation();
  const show = (view: QueueView) => onChange({ ...NO_FILTERS, view });
  useShortcuts(
    queueViews.map((view, index) => ({
      keys: [String(index + 1)],
      label: t("requests.keys.view", { view: t(`requests.views.${view}`) }),
      run: () => show(view),
    }))
  );

  return (
    <Column role="radiogroup" aria-label={t("requests.views.label")} style={styles.shrinks}>
      <ChipRow>
        {queueViews.map((view) => (
          <Chip
            key={view}
            role="radio"
            label={t(`requests.views.${view}`)}
            count={counts?.[view]}
            selected={view === choices.view}
            onPress={() => show(view)}
          />
        ))}
      </ChipRow>
    </Column>
  );
}
