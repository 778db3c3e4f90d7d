import { dayIn } from "@staydesk/domain/common/dates";
import type { Reservation } from "@staydesk/domain/reservations/schemas";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/common/Card";
import { Stars } from "@/components/common/Stars";
import { useNow } from "@/hooks/useNow";
import { CancellationFact } from "../CancellationFact";
import { Fact } from "../Fact";
import { StayFacts } from "../StayFacts";

export function StayCard({ reservation }: { reservation: Reservation }) {
  const { t } = useTranslation();
  const { hotel, freeCancelUntil, status } = reservation;
  const today = dayIn(hotel.timezone, useNow());
  return (
    <Card title={t("reservations.detail.stay")} action={<Stars count={hotel.stars} />}>
      <StayFacts stay={reservation} offer={reservation}>
        <Fact icon="location-outline">
          {[hotel.address, hotel.city].filter(Boolean).join(", ")}
        </Fact>
        {status !== "cancelled" && (
          <CancellationFact freeCancelUntil={freeCancelUntil} today={today} />
        )}
      </StayFacts>
    </Card>
  );
}
