import { editRequest } from "@staydesk/domain/requests/endpoints";
import type { CrmRequest, LinkedReservation } from "@staydesk/domain/requests/schemas";
import { useTranslation } from "react-i18next";
import { ActionError } from "@/components/connection/ActionError";
import { useMutation } from "@/hooks/useMutation";
import { useOnline } from "@/hooks/useOnline";
import { openScreen } from "@/navigation/navigate";
import { LinkedRecordsCard } from "./LinkedRecordsCard";
import { ReservationListRow } from "./ReservationListRow";
import { ReservationPicker } from "./ReservationPicker";

export function LinkedReservationsCard({ request }: { request: CrmRequest }) {
  const { t } = useTranslation();
  const online = useOnline();
  const promoting = useMutation(editRequest);
  const { id, version, reservations, reservationId: mainId } = request;

  return (
    <>
      <ActionError error={promoting.error} onRetry={promoting.retry} />
      <LinkedRecordsCard<LinkedReservation>
        kind="reservations"
        records={reservations}
        linkWith={(reservationId) => ({ requestId: id, reservationId })}
        nameOf={({ number }) => number}
        row={(reservation) => (
          <ReservationListRow
            reservation={reservation}
            main={reservation.id === mainId && reservations.length > 1}
            onPress={() => openScreen("Reservation", { id: reservation.id })}
          />
        )}
        action={({ id: reservationId }) =>
          reservationId !== mainId && {
            icon: "star-outline",
            label: t("requests.links.makeMain"),
            disabled: !online || request.status === "closed",
            onPress: () => promoting.run({ params: { id }, body: { version, reservationId } }),
          }
        }
        picker={(props) => <ReservationPicker {...props} />}
      />
    </>
  );
}
