import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/common/Card";
import { FormTextField } from "@/components/common/FormTextField";
import { Segmented } from "@/components/common/Segmented";
import type { ReservationControl, ReservationForm } from "./reservationForm";

interface RecordFieldsProps {
  control: ReservationControl;
  currency: string;
  show: Record<Exclude<keyof ReservationForm, "guests">, boolean>;
}

const VISIBILITIES = ["company", "own"] as const;

/** What the agency keeps about a reservation, as opposed to what the hotel is told. */
export function RecordFields({ control, currency, show }: RecordFieldsProps) {
  const { t } = useTranslation();
  const { field: visibility } = useController({ control, name: "visibility" });
  return (
    <Card title={t("reservations.form.details")}>
      {show.clientReference && (
        <FormTextField
          optional
          control={control}
          name="clientReference"
          label={t("reservations.field.clientReference")}
          autoCapitalize="none"
          autoCorrect={false}
          autoComplete="off"
        />
      )}
      {show.notes && (
        <FormTextField
          optional
          multiline
          control={control}
          name="notes"
          label={t("reservations.field.notes")}
          hint={t("reservations.form.notesHint")}
        />
      )}
      {show.sellingPrice && (
        <FormTextField
          control={control}
          name="sellingPrice"
          label={t("reservations.field.sellingPrice")}
          hint={t("reservations.form.sellingPriceHint")}
          suffix={currency}
          inputMode="decimal"
          autoComplete="off"
        />
      )}
      {show.visibility && (
        <Segmented
          field
          label={t("reservations.field.visibility")}
          hint={t(`reservations.form.visibilityHint.${visibility.value}`)}
          options={VISIBILITIES.map((value) => ({
            value,
            label: t(`reservations.visibility.${value}`),
          }))}
          value={visibility.value}
          onChange={visibility.onChange}
        />
      )}
    </Card>
  );
}
