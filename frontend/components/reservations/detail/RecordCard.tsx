import type { Reservation } from "@staydesk/domain/reservations/schemas";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/common/Card";
import { DetailRow } from "@/components/common/DetailRow";
import { Column } from "@/components/common/Flex";
import { formatDateTime } from "@/utils/dates";

export function RecordCard({ reservation }: { reservation: Reservation }) {
  const { clientReference, notes, visibility, ownerName, createdAt } = reservation;
  const { t } = useTranslation();
  const none = t("reservations.none");
  return (
    <Card title={t("reservations.form.details")}>
      <Column gap="sm">
        <DetailRow label={t("reservations.field.clientReference")}>
          {clientReference || none}
        </DetailRow>
        <DetailRow label={t("reservations.field.owner")}>{ownerName}</DetailRow>
        <DetailRow label={t("reservations.field.visibility")}>
          {t(`common.visibility.${visibility}`)}
        </DetailRow>
        <DetailRow label={t("reservations.field.created")}>{formatDateTime(createdAt)}</DetailRow>
        <DetailRow label={t("reservations.field.notes")} stacked={notes !== ""}>
          {notes || none}
        </DetailRow>
      </Column>
    </Card>
  );
}
