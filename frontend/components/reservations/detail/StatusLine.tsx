import { formatMoney } from "@staydesk/domain/common/money";
import type { Reservation } from "@staydesk/domain/reservations/schemas";
import { useTranslation } from "react-i18next";
import { Column, Row } from "@/components/common/Flex";
import { IconButton } from "@/components/common/IconButton";
import { Pill } from "@/components/common/Pill";
import { Text } from "@/components/common/Text";
import { showToast } from "@/components/common/Toast";
import { copyText } from "@/services/clipboard";
import { ReservationStatusPill } from "../ReservationStatusPill";

interface StatusLineProps {
  reservation: Reservation;
  /** For a screen whose price card is out of sight. */
  withTotal?: boolean;
}

/** What a caller asks for first: the booking number, and whether it stands. */
export function StatusLine({ reservation, withTotal }: StatusLineProps) {
  const { number, status, noShow, totalPrice, currency } = reservation;
  const { t } = useTranslation();
  const total = formatMoney(totalPrice, currency);

  async function copy() {
    await copyText(number);
    showToast(t("reservations.detail.copied"));
  }

  return (
    <Row wrap justify="space-between">
      <Row gap="xxs">
        <Column>
          <Text variant="caption" tone="muted">
            {t("reservations.field.number")}
          </Text>
          <Text selectable variant="subheading" tabular>
            {number}
          </Text>
        </Column>
        <IconButton
          icon="copy-outline"
          label={t("reservations.detail.copyNumber")}
          onPress={copy}
        />
      </Row>
      <Column gap="xxs" align="flex-end">
        <Row gap="xs">
          {noShow && <Pill tone="danger" label={t("reservations.noShow")} />}
          <ReservationStatusPill status={status} />
        </Row>
        {withTotal && status !== "cancelled" && (
          <Text variant="label" tabular>
            {t("reservations.detail.netTotal", { total })}
          </Text>
        )}
      </Column>
    </Row>
  );
}
