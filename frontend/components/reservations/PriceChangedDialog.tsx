import type { CalendarDate } from "@staydesk/domain/common/dates";
import { formatMoney, toAmount, unitsOf } from "@staydesk/domain/common/money";
import { useTranslation } from "react-i18next";
import { Divider } from "@/components/common/Card";
import { ConfirmDialog } from "@/components/common/ConfirmDialog";
import { DetailRow } from "@/components/common/DetailRow";
import { Column } from "@/components/common/Flex";
import { Notice } from "@/components/common/Notice";
import { Text } from "@/components/common/Text";
import { OfflineHint } from "@/components/connection/OfflineHint";
import { useOnline } from "@/hooks/useOnline";
import type { PriceChange } from "@/hooks/usePriceCheck";
import { refusalText } from "@/i18n/i18n";
import { formatDate } from "@/utils/dates";
import { MoneyRow } from "./MoneyRow";

interface PriceChangedDialogProps {
  change: PriceChange;
  currency: string;
  busy: boolean;
  /** A selling price that was quoted to the client, and so does not follow the net total. */
  quoted?: string;
}

export function PriceChangedDialog({ change, currency, busy, quoted }: PriceChangedDialogProps) {
  const { t } = useTranslation();
  const online = useOnline();
  const { before, after } = change;
  const rise = unitsOf(after.total, currency) - unitsOf(before.total, currency);
  const difference = formatMoney(toAmount(Math.abs(rise), currency), currency);
  const deadline = (date: CalendarDate | null) =>
    date ? formatDate(date) : t("reservations.none");

  return (
    <ConfirmDialog
      title={refusalText("price_changed")}
      message={t("reservations.priceChange.message")}
      cancelLabel={t("reservations.priceChange.decline")}
      confirmLabel={t("reservations.priceChange.accept")}
      onClose={change.decline}
      onConfirm={change.accept}
      busy={busy}
      disabled={!online}
    >
      <Column gap="sm">
        <MoneyRow
          label={t("reservations.priceChange.before")}
          amount={before.total}
          currency={currency}
          tone="muted"
        />
        {rise !== 0 && (
          <DetailRow label={t("reservations.priceChange.difference")}>
            <Text tabular variant="strong" tone={rise > 0 ? "danger" : "success"}>
              {t(rise > 0 ? "reservations.priceChange.more" : "reservations.priceChange.less", {
                difference,
              })}
            </Text>
          </DetailRow>
        )}
        <Divider />
        <MoneyRow
          label={t("reservations.priceChange.after")}
          amount={after.total}
          currency={currency}
          variant="subheading"
        />
      </Column>
      {after.freeCancelUntil !== before.freeCancelUntil && (
        <Notice
          tone="warning"
          title={t("reservations.priceChange.freeCancellation")}
          message={t("reservations.priceChange.deadline", {
            before: deadline(before.freeCancelUntil),
            after: deadline(after.freeCancelUntil),
          })}
        />
      )}
      {!!quoted && (
        <Notice
          message={t("reservations.priceChange.quoteStays", {
            price: formatMoney(quoted, currency),
          })}
        />
      )}
      <OfflineHint />
    </ConfirmDialog>
  );
}
