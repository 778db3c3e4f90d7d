import { requestLabel } from "@staydesk/domain/requests/rules";
import type { RequestHeading } from "@staydesk/domain/requests/schemas";
import type { Reservation } from "@staydesk/domain/reservations/schemas";
import { useMarkRead } from "@/hooks/useMarkRead";
import { useUnreadCount } from "@/hooks/useUnreadCount";
import { openScreen } from "@/navigation/navigate";
import { LinkedRecordsCard } from "./LinkedRecordsCard";
import { RequestListRow } from "./RequestListRow";
import { RequestPicker } from "./RequestPicker";

/** For Reservation Detail. Showing it also reads the user's notices about the reservation. */
export function LinkedRequestsCard({ reservation }: { reservation: Reservation }) {
  const { id: reservationId, requests } = reservation;
  useMarkRead(reservationId, useUnreadCount() > 0);
  return (
    <LinkedRecordsCard<RequestHeading>
      kind="requests"
      records={requests}
      linkWith={(requestId) => ({ requestId, reservationId })}
      nameOf={({ number }) => requestLabel(number)}
      row={(request) => (
        <RequestListRow
          request={request}
          onPress={() => openScreen("Request", { id: request.id })}
        />
      )}
      picker={(props) => <RequestPicker {...props} reservationId={reservationId} />}
    />
  );
}
