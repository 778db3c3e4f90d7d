import { hasEnded } from "@staydesk/domain/reservations/rules";
import type { Reservation } from "@staydesk/domain/reservations/schemas";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/common/Card";
import { useHotelToday } from "@/hooks/useHotelToday";
import { joined, placeText } from "@/utils/stayText";
import { Fact } from "../Fact";
import { StayFacts } from "../StayFacts";

export function StayCard({ reservation }: { reservation: Reservation }) {
  const { t } = useTranslation();
  const { hotel, status, freeCancelUntil } = reservation;
  const today = useHotelToday(hotel);
  const address = [hotel.address, placeText(hotel)].filter(Boolean).join(", ");
  // A deadline means nothing once the reservation has ended, but Non-refundable explains its charge.
  const showsTerms = !hasEnded(status) || freeCancelUntil === null;
  return (
    <Card title={t("reservations.detail.stay")}>
      <StayFacts stay={reservation} offer={reservation} today={showsTerms ? today : undefined}>
        <Fact
          icon="location-outline"
          text={joined(t("common.stars", { count: hotel.stars }), address)}
        />
      </StayFacts>
    </Card>
  );
}
