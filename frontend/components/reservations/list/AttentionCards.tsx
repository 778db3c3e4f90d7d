import { attentionKinds, type AttentionKind } from "@staydesk/domain/reservations/inputs";
import { getAttentionCounts } from "@staydesk/domain/workflow/endpoints";
import { useTranslation } from "react-i18next";
import { Row } from "@/components/common/Flex";
import type { IconName } from "@/components/common/Icon";
import { SummaryCard } from "@/components/common/SummaryCard";
import { LIGHT_POLLING, useQuery } from "@/hooks/useQuery";
import type { Tone } from "@/theme/palettes";
import { styles } from "./AttentionCards.styles";
import { NO_FILTERS, type FilterProps } from "./filters";

const LOOKS: Record<AttentionKind, { icon: IconName; tone: Tone }> = {
  holds: { icon: "hourglass-outline", tone: "warning" },
  deadlines: { icon: "alarm-outline", tone: "danger" },
  arrivals: { icon: "log-in-outline", tone: "info" },
  priceDrops: { icon: "trending-down-outline", tone: "success" },
};

/** They wrap two by two, so that no card is left alone on a line. */
const PAIRS = [attentionKinds.slice(0, 2), attentionKinds.slice(2)];

/** Each card filters the list. While nothing needs attention, they leave the room to the list. */
export function AttentionCards({ filters: { scope, attention }, onChange }: FilterProps) {
  const { t } = useTranslation();
  const { data: counts } = useQuery(
    getAttentionCounts,
    { query: { scope } },
    { ...LIGHT_POLLING, keepPrevious: true }
  );
  if (!counts || (!attention && attentionKinds.every((kind) => counts[kind] === 0))) return null;

  // Other filters go, so that the list holds as many rows as the card says, the soonest first.
  const toggle = (kind: AttentionKind) =>
    onChange(
      kind === attention
        ? { attention: undefined, sort: undefined }
        : { ...NO_FILTERS, scope, attention: kind, sort: "checkIn" }
    );

  return (
    <Row wrap align="stretch" role="group" aria-label={t("reservations.attention.label")}>
      {PAIRS.map((pair) => (
        <Row key={pair[0]} wrap align="stretch" style={styles.pair}>
          {pair.map((kind) => (
            <SummaryCard
              key={kind}
              icon={LOOKS[kind].icon}
              tone={counts[kind] > 0 ? LOOKS[kind].tone : "neutral"}
              figure={counts[kind]}
              caption={t(`reservations.attention.${kind}`)}
              selected={kind === attention}
              onPress={() => toggle(kind)}
            />
          ))}
        </Row>
      ))}
    </Row>
  );
}
