import { formatMoney } from "@staydesk/domain/common/money";
import type { ReservationSummary } from "@staydesk/domain/reservations/schemas";
import { useTranslation } from "react-i18next";
import { Text } from "@/components/common/Text";
import { useNow } from "@/hooks/useNow";
import type { Tone } from "@/theme/palettes";
import { formatShortDate } from "@/utils/dates";
import { timeLeftText } from "../timeLeft";

const flag = (tone: Tone, text: string) => (
  <Text variant="tag" tone={tone}>
    {text}
  </Text>
);

function HoldTimeLeft({ until }: { until: string }) {
  const { t } = useTranslation();
  const now = useNow();
  if (until <= now) return flag("danger", t("reservations.hold.expired"));
  return flag("warning", t("reservations.hold.left", { time: timeLeftText(until, now) }));
}

export interface RowProps {
  row: ReservationSummary;
  /** The list is filtered to free cancellations that end soon. */
  showDeadline: boolean;
}

/** The one thing about a row that may need acting on. */
export function RowFlag({ row, showDeadline }: RowProps) {
  const { status, holdExpiresAt, freeCancelUntil, priceDrop, noShow, currency } = row;
  const { t } = useTranslation();
  if (status === "pending" && holdExpiresAt) return <HoldTimeLeft until={holdExpiresAt} />;
  if (showDeadline && freeCancelUntil) {
    const date = formatShortDate(freeCancelUntil);
    return flag("danger", t("reservations.list.freeUntil", { date }));
  }
  if (priceDrop) {
    const saving = formatMoney(priceDrop.saving, currency);
    return flag("success", t("reservations.list.saving", { saving }));
  }
  return noShow && flag("danger", t("reservations.noShow"));
}
