import { cancelsFree } from "@staydesk/domain/catalog/pricing";
import { dayIn } from "@staydesk/domain/common/dates";
import type { Option, Shortlist } from "@staydesk/domain/workflow/shortlist";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/common/Button";
import { Row } from "@/components/common/Flex";
import { Text } from "@/components/common/Text";
import { useOnline } from "@/hooks/useOnline";
import { openScreen } from "@/navigation/navigate";
import { styles } from "./OptionCard.styles";

export interface OptionProps {
  shortlist: Shortlist;
  option: Option;
  position: number;
}

export function OptionActions({ shortlist, option, position }: OptionProps) {
  const { t } = useTranslation();
  const online = useOnline();
  const { hotel, offerId, checkIn, checkOut, rooms, adults, reservation, current } = option;

  if (reservation) {
    return (
      <Button
        label={t("reservations.openNumbered", { number: reservation.number })}
        onPress={() => openScreen("Reservation", { id: reservation.id })}
      />
    );
  }
  if (!current) {
    return (
      <Row style={styles.noActions}>
        <Text variant="small" tone="muted">
          {t("workflow.option.goneHelp")}
        </Text>
      </Row>
    );
  }

  const stay = { hotelId: hotel.id, offerId, checkIn, checkOut, rooms, adults };
  const booking = { ...stay, requestId: shortlist.request.id };
  return (
    <Row>
      {cancelsFree(current, dayIn(hotel.timezone, shortlist.checkedAt)) && (
        <Button
          label={t("workflow.option.hold")}
          aria-label={t("workflow.option.holdNamed", { position })}
          disabled={!online}
          style={styles.action}
          onPress={() => openScreen("NewReservation", { ...booking, hold: true })}
        />
      )}
      <Button
        tone="accent"
        label={t("workflow.option.book")}
        aria-label={t("workflow.option.bookNamed", { position })}
        disabled={!online}
        style={styles.action}
        onPress={() => openScreen("NewReservation", booking)}
      />
    </Row>
  );
}
