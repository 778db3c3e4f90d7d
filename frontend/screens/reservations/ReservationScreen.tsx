import { getReservation } from "@staydesk/domain/reservations/endpoints";
import { useTranslation } from "react-i18next";
import { QueryView } from "@/components/connection/QueryView";
import { Screen } from "@/components/layout/Screen";
import { ReservationView } from "@/components/reservations/detail/ReservationView";
import { LIGHT_POLLING, useQuery } from "@/hooks/useQuery";
import { useParams } from "@/navigation/navigate";

export function ReservationScreen() {
  const { t } = useTranslation();
  const { id } = useParams("Reservation");
  const query = useQuery(getReservation, { params: { id } }, LIGHT_POLLING);
  if (query.data) return <ReservationView reservation={query.data} query={query} />;
  return (
    <Screen title={t("reservations.reservation")}>
      <QueryView query={query} />
    </Screen>
  );
}
