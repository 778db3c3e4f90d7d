import type { Offer } from "@staydesk/domain/catalog/schemas";
import { formatMoney, toAmount, toMinorUnits, unitsOf } from "@staydesk/domain/common/money";
import { useController, useWatch, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/common/Card";
import { FormTextField } from "@/components/common/FormTextField";
import { Segmented } from "@/components/common/Segmented";
import { typedAmount, type ReservationForm } from "./reservationForm";

interface FieldProps {
  control: Control<ReservationForm>;
  /** What the agency pays. */
  net: Pick<Offer, "total" | "currency">;
  /** Enter, in a field of one line. */
  onSubmit?: () => void;
}

function SellingPriceField({ control, net: { total, currency }, onSubmit }: FieldProps) {
  const { t } = useTranslation();
  const typed = typedAmount.safeParse(useWatch({ control, name: "sellingPrice" }));
  const selling = typed.success ? toMinorUnits(typed.data, currency) : undefined;
  const margin =
    selling === undefined ? "" : toAmount(selling - unitsOf(total, currency), currency);
  return (
    <FormTextField
      control={control}
      name="sellingPrice"
      label={t("reservations.field.sellingPrice")}
      hint={t("reservations.form.sellingPriceHint", {
        context: margin ? "withMargin" : undefined,
        margin: formatMoney(margin, currency),
      })}
      suffix={currency}
      inputMode="decimal"
      autoComplete="off"
      onSubmitEditing={onSubmit}
    />
  );
}

interface RecordFieldsProps extends FieldProps {
  show: Record<Exclude<keyof ReservationForm, "guests">, boolean>;
}

const VISIBILITIES = ["company", "own"] as const;

/** What the agency keeps about a reservation, as opposed to what the hotel is told. */
export function RecordFields({ show, ...field }: RecordFieldsProps) {
  const { control, onSubmit } = field;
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
          onSubmitEditing={onSubmit}
        />
      )}
      {show.sellingPrice && <SellingPriceField {...field} />}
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
      {show.visibility && (
        <Segmented
          field
          label={t("reservations.field.visibility")}
          hint={t(`reservations.form.visibilityHint.${visibility.value}`)}
          options={VISIBILITIES.map((value) => ({
            value,
            label: t(`common.visibility.${value}`),
          }))}
          value={visibility.value}
          onChange={visibility.onChange}
        />
      )}
    </Card>
  );
}
