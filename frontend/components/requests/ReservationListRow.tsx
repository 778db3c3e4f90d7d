import type { LinkedReservation } from "@staydesk/domain/requests/schemas";
import { useTranslation } from "react-i18next";
import { Column, Row } from "@/components/common/Flex";
import { styles } from "@/components/common/ListRow.styles";
import { Pill } from "@/components/common/Pill";
import { Text } from "@/components/common/Text";
import { Touchable } from "@/components/common/Touchable";
import { ReservationStatusPill } from "@/components/reservations/ReservationStatusPill";
import { formatDateRange } from "@/utils/dates";

interface ReservationListRowProps {
  reservation: Omit<LinkedReservation, "history">;
  main?: boolean;
  onPress: () => void;
}

export function ReservationListRow({ reservation, main, onPress }: ReservationListRowProps) {
  const { t } = useTranslation();
  const { hotelName, leadGuest, checkIn, checkOut, number, status } = reservation;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Column fill gap="xxs">
        <Text variant="strong">{hotelName}</Text>
        <Text variant="small" tone="muted">
          {t("requests.heading", { label: formatDateRange(checkIn, checkOut), text: leadGuest })}
        </Text>
        <Row wrap>
          <Text variant="label" tabular>
            {number}
          </Text>
          <ReservationStatusPill status={status} />
          {main && <Pill label={t("requests.links.main")} />}
        </Row>
      </Column>
    </Touchable>
  );
}
