import type { CalendarDate } from "@staydesk/domain/common/dates";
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
import { priceMove } from "./priceMove";

interface PriceChangedDialogProps {
  change: PriceChange;
  currency: string;
  busy: boolean;
  /** The selling price was quoted to the client, and so does not follow the net total. */
  quoted?: boolean;
}

export function PriceChangedDialog({ change, currency, busy, quoted }: PriceChangedDialogProps) {
  const { t } = useTranslation();
  const online = useOnline();
  const { before, after } = change;
  const move = priceMove(before.total, after.total, currency);
  const deadline = (date: CalendarDate | null) =>
    date ? formatDate(date) : t("reservations.none");

  return (
    <ConfirmDialog
      title={refusalText("price_changed")}
      message={t("reservations.priceChange.message")}
      cancelLabel={t("reservations.notNow")}
      confirmLabel={t("reservations.priceChange.accept", { context: move ? undefined : "terms" })}
      onClose={change.decline}
      onConfirm={change.accept}
      busy={busy}
      disabled={!online}
    >
      <Column gap="sm">
        {move && (
          <>
            <MoneyRow
              label={t("reservations.priceChange.before")}
              amount={before.total}
              currency={currency}
              tone="muted"
            />
            <DetailRow label={t("reservations.priceChange.difference")}>
              <Text tabular variant="strong" tone={move.direction === "up" ? "danger" : "success"}>
                {t(`reservations.priceMove.${move.direction}`, move)}
              </Text>
            </DetailRow>
            <Divider />
          </>
        )}
        <MoneyRow
          label={t(move ? "reservations.priceChange.after" : "reservations.field.net")}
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
      {quoted && move && (
        <Notice message={t(`reservations.priceChange.quoteStays.${move.direction}`)} />
      )}
      <OfflineHint />
    </ConfirmDialog>
  );
}
