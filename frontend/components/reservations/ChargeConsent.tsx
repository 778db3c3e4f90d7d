import { formatMoney } from "@staydesk/domain/common/money";
import type { Reservation } from "@staydesk/domain/reservations/schemas";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/common/Notice";
import { Checkbox } from "@/components/common/Toggle";
import { formatDate } from "@/utils/dates";

interface ChargeConsentProps {
  reservation: Reservation;
  accepted: boolean;
  onChange: (accepted: boolean) => void;
}

/** Names what cancelling costs and why, and asks for the extra confirmation. */
export function ChargeConsent({ reservation, accepted, onChange }: ChargeConsentProps) {
  const { t } = useTranslation();
  const { totalPrice, currency, freeCancelUntil } = reservation;
  const charge = formatMoney(totalPrice, currency);
  return (
    <>
      <Notice
        tone="warning"
        title={t("reservations.cancel.costs", { charge })}
        message={
          freeCancelUntil
            ? t("reservations.cancel.deadlinePassed", { date: formatDate(freeCancelUntil) })
            : t("reservations.cancel.nonRefundable")
        }
      />
      <Checkbox
        label={t("reservations.cancel.accept", { charge })}
        value={accepted}
        onChange={onChange}
      />
    </>
  );
}
