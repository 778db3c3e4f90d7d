import { cancelsFree } from "@staydesk/domain/catalog/pricing";
import type { CalendarDate } from "@staydesk/domain/common/dates";
import { useTranslation } from "react-i18next";
import { formatFullDate } from "@/utils/dates";
import { Fact } from "./Fact";

interface CancellationFactProps {
  freeCancelUntil: CalendarDate | null;
  /** The hotel's day. */
  today: CalendarDate;
}

export function CancellationFact({ freeCancelUntil, today }: CancellationFactProps) {
  const { t } = useTranslation();
  if (freeCancelUntil === null) {
    return (
      <Fact icon="lock-closed-outline" tone="warning">
        {t("reservations.nonRefundable")}
      </Fact>
    );
  }
  const date = formatFullDate(freeCancelUntil);
  return cancelsFree({ freeCancelUntil }, today) ? (
    <Fact icon="shield-checkmark-outline" tone="success">
      {t("reservations.freeUntil", { date })}
    </Fact>
  ) : (
    <Fact icon="lock-closed-outline" tone="warning">
      {t("reservations.freeEnded", { date })}
    </Fact>
  );
}
