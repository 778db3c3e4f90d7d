import { getReservation } from "@staydesk/domain/reservations/endpoints";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { PickerField } from "@/components/common/PickerField";
import { useQuery } from "@/hooks/useQuery";
import { ReservationPicker } from "./ReservationPicker";

interface ReservationFieldProps {
  value: string | null;
  onChange: (reservationId: string | null) => void;
  error?: string;
}

export function ReservationField({ value, onChange, error }: ReservationFieldProps) {
  const { t } = useTranslation();
  const [picking, setPicking] = useState(false);
  const { data } = useQuery(getReservation, { params: { id: value ?? "" } }, { enabled: !!value });
  const text = data
    ? t("requests.heading", { label: data.number, text: data.hotel.name })
    : t("common.loading");
  return (
    <>
      <PickerField
        optional
        label={t("requests.fields.reservation")}
        icon="link-outline"
        text={value ? text : undefined}
        placeholder={t("requests.fields.none")}
        error={error}
        onPress={() => setPicking(true)}
        onClear={() => onChange(null)}
      />
      {picking && <ReservationPicker onPick={onChange} onClose={() => setPicking(false)} />}
    </>
  );
}
