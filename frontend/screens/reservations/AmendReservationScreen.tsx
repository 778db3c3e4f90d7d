import { getReservation } from "@staydesk/domain/reservations/endpoints";
import { useTranslation } from "react-i18next";
import { QueryView } from "@/components/connection/QueryView";
import { Screen } from "@/components/layout/Screen";
import { AmendForm } from "@/components/reservations/amend/AmendForm";
import { useQuery } from "@/hooks/useQuery";
import { useParams } from "@/navigation/navigate";

export function AmendReservationScreen() {
  const { t } = useTranslation();
  const { id } = useParams("AmendReservation");
  const query = useQuery(getReservation, { params: { id } });
  if (query.data) return <AmendForm reservation={query.data} />;
  return (
    <Screen width="form" title={t("reservations.amend.title")}>
      <QueryView query={query} />
    </Screen>
  );
}
