import { formatMoney } from "@staydesk/domain/common/money";
import type { ReservationSummary } from "@staydesk/domain/reservations/schemas";
import { useTranslation } from "react-i18next";
import { Text } from "@/components/common/Text";
import { useNow } from "@/hooks/useNow";
import { i18n } from "@/i18n/i18n";
import type { Tone } from "@/theme/palettes";
import { formatShortDate } from "@/utils/dates";
import { timeLeftText } from "../stayText";

function HoldTimeLeft({ until }: { until: string }) {
  const { t } = useTranslation();
  const now = useNow();
  return (
    <Text variant="tag" tone="warning">
      {until > now
        ? t("reservations.hold.left", { time: timeLeftText(until, now) })
        : t("reservations.hold.expired")}
    </Text>
  );
}

function flagOf(row: ReservationSummary, showDeadline: boolean): [string, Tone] | undefined {
  const { priceDrop, noShow, freeCancelUntil, currency } = row;
  if (showDeadline && freeCancelUntil) {
    return [
      i18n.t("reservations.list.freeUntil", { date: formatShortDate(freeCancelUntil) }),
      "danger",
    ];
  }
  if (priceDrop) {
    return [
      i18n.t("reservations.list.saving", { saving: formatMoney(priceDrop.saving, currency) }),
      "success",
    ];
  }
  return noShow ? [i18n.t("reservations.noShow"), "danger"] : undefined;
}

interface RowFlagProps {
  row: ReservationSummary;
  /** The list is filtered to free cancellations that end soon. */
  showDeadline: boolean;
}

/** The one thing about a row that may need acting on. */
export function RowFlag({ row, showDeadline }: RowFlagProps) {
  if (row.status === "pending" && row.holdExpiresAt)
    return <HoldTimeLeft until={row.holdExpiresAt} />;
  const [text, tone] = flagOf(row, showDeadline) ?? [];
  if (!text) return null;
  return (
    <Text variant="tag" tone={tone}>
      {text}
    </Text>
  );
}
