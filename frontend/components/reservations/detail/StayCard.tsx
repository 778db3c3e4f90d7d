import { dayIn } from "@staydesk/domain/common/dates";
import type { Reservation } from "@staydesk/domain/reservations/schemas";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/common/Card";
import { useNow } from "@/hooks/useNow";
import { CancellationFact } from "../CancellationFact";
import { Fact } from "../Fact";
import { StayFacts } from "../StayFacts";
import { joined } from "../stayText";

export function StayCard({ reservation }: { reservation: Reservation }) {
  const { t } = useTranslation();
  const { hotel, freeCancelUntil, status } = reservation;
  const today = dayIn(hotel.timezone, useNow());
  const address = [hotel.address, hotel.city].filter(Boolean).join(", ");
  return (
    <Card title={t("reservations.detail.stay")}>
      <StayFacts stay={reservation} offer={reservation}>
        <Fact icon="location-outline">
          {joined(t("common.stars", { count: hotel.stars }), address)}
        </Fact>
        {status !== "cancelled" && (
          <CancellationFact freeCancelUntil={freeCancelUntil} today={today} />
        )}
      </StayFacts>
    </Card>
  );
}
