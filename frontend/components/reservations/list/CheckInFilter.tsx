import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/common/Button";
import { Chip } from "@/components/common/Chip";
import { DateField } from "@/components/common/DateField";
import { Dialog } from "@/components/common/Dialog";
import { formatDate, formatDateRange } from "@/utils/dates";
import type { FilterProps } from "./filters";

export function CheckInFilter({ filters: { from, to }, onChange }: FilterProps) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  const title = t("reservations.list.dates.title");

  function chosenRange() {
    if (from && to) return formatDateRange(from, to);
    if (from) return t("reservations.list.dates.onwards", { date: formatDate(from) });
    return to && t("reservations.list.dates.until", { date: formatDate(to) });
  }
  const range = chosenRange();

  return (
    <>
      <Chip
        dropdown
        label={range ?? t("reservations.list.dates.label")}
        aria-label={range && t("common.field.named", { label: title, value: range })}
        selected={range !== undefined}
        onPress={() => setOpen(true)}
      />
      <Dialog
        open={open}
        title={title}
        onClose={close}
        actions={<Button weight="filled" label={t("common.done")} onPress={close} />}
      >
        <DateField
          label={t("reservations.list.dates.from")}
          placeholder={t("reservations.list.dates.any")}
          value={from}
          max={to}
          onChange={(date) => onChange({ from: date })}
          onClear={() => onChange({ from: undefined })}
        />
        <DateField
          label={t("reservations.list.dates.to")}
          placeholder={t("reservations.list.dates.any")}
          value={to}
          min={from}
          onChange={(date) => onChange({ to: date })}
          onClear={() => onChange({ to: undefined })}
        />
      </Dialog>
    </>
  );
}
