import { listReservations } from "@staydesk/domain/reservations/endpoints";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useQuery } from "@/hooks/useQuery";
import { LinkPicker, PICKER_ROWS, type PickerProps } from "./LinkPicker";
import { ReservationListRow } from "./ReservationListRow";

export function ReservationPicker(picker: PickerProps) {
  const { t } = useTranslation();
  const [q, setQ] = useState("");
  const input = { query: { q, limit: PICKER_ROWS } };
  const query = useQuery(listReservations, input, { keepPrevious: true });
  return (
    <LinkPicker
      {...picker}
      title={t("requests.links.reservations.add")}
      searchLabel={t("requests.links.reservations.search")}
      search={q}
      onSearch={setQ}
      query={query}
      row={(reservation, pick) => (
        <ReservationListRow
          reservation={{ ...reservation, hotelName: reservation.hotel.name }}
          onPress={pick}
        />
      )}
    />
  );
}
