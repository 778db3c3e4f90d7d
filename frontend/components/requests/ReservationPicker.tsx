import { listReservations } from "@staydesk/domain/reservations/endpoints";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useQuery } from "@/hooks/useQuery";
import { LinkPicker, PICKER_ROWS } from "./LinkPicker";
import { ReservationListRow } from "./ReservationListRow";

interface ReservationPickerProps {
  linkedIds?: string[];
  onPick: (reservationId: string) => void;
  onClose: () => void;
}

export function ReservationPicker({ linkedIds = [], onPick, onClose }: ReservationPickerProps) {
  const { t } = useTranslation();
  const [q, setQ] = useState("");
  const input = { query: { q, limit: PICKER_ROWS } };
  return (
    <LinkPicker
      title={t("requests.links.linkReservation")}
      searchLabel={t("requests.links.searchReservations")}
      search={q}
      onSearch={setQ}
      query={useQuery(listReservations, input, { keepPrevious: true })}
      linkedIds={linkedIds}
      onClose={onClose}
      row={(reservation) => (
        <ReservationListRow
          reservation={{ ...reservation, hotelName: reservation.hotel.name }}
          onPress={() => {
            onClose();
            onPick(reservation.id);
          }}
        />
      )}
    />
  );
}
