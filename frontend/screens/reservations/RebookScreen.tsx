import { getReservation } from "@staydesk/domain/reservations/endpoints";
import type { Reservation } from "@staydesk/domain/reservations/schemas";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/common/EmptyState";
import { QueryView } from "@/components/connection/QueryView";
import { Screen } from "@/components/layout/Screen";
import { RebookView } from "@/components/reservations/rebook/RebookView";
import { useCancellationTerms } from "@/hooks/useCancellationTerms";
import { useQuery } from "@/hooks/useQuery";
import { refusalText } from "@/i18n/i18n";
import { useParams } from "@/navigation/navigate";
import { useFinish } from "@/navigation/useFinish";
import { joined } from "@/utils/stayText";

/** Rebooking works only where Cancel would. */
function RebookIfPossible({ reservation }: { reservation: Reservation }) {
  const { t } = useTranslation();
  const { replaceScreen } = useFinish();
  const { outcome, possible } = useCancellationTerms(reservation);
  if (possible) return <RebookView reservation={reservation} />;

  // After a lost reply, this is how the agent learns that the rebooking went through.
  const { rebookedTo } = reservation;
  const successor = rebookedTo && "id" in rebookedTo ? rebookedTo : undefined;
  return (
    <EmptyState
      icon="swap-horizontal"
      title={
        successor
          ? t("reservations.detail.rebookedTo", { number: successor.number })
          : t("reservations.rebook.impossible")
      }
      message={outcome === "too_late" ? refusalText("too_late") : t("reservations.cancel.ended")}
      action={{
        label: t("reservations.rebook.open"),
        onPress: () => replaceScreen("Reservation", { id: (successor ?? reservation).id }),
      }}
    />
  );
}

export function RebookScreen() {
  const { t } = useTranslation();
  const { id } = useParams("Rebook");
  const query = useQuery(getReservation, { params: { id } });
  return (
    <Screen
      title={t("reservations.rebook.title")}
      subtitle={
        query.data && joined(query.data.number, query.data.leadGuest, query.data.hotel.name)
      }
    >
      <QueryView query={query}>
        {(reservation) => <RebookIfPossible reservation={reservation} />}
      </QueryView>
    </Screen>
  );
}
