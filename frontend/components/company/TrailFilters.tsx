import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/common/Button";
import { Chip, ChipRow } from "@/components/common/Chip";
import { DateField } from "@/components/common/DateField";
import { Dialog } from "@/components/common/Dialog";
import { Select } from "@/components/common/Select";
import { useEveryUser } from "@/hooks/useEveryUser";
import type { Params } from "@/navigation/routes";
import { deviceToday, formatShortDate } from "@/utils/dates";

const kinds = [
  ["access", "signIns"],
  ["access.failed", "failures"],
  ["reservation", "reservations"],
  ["request", "requests"],
  ["user", "users"],
  ["account", "accounts"],
  ["company", "company"],
] as const;

interface TrailFiltersProps {
  filters: Params<"Activity">;
  onChange: (changes: Params<"Activity">) => void;
}

export function TrailFilters({ filters, onChange }: TrailFiltersProps) {
  const { t } = useTranslation();
  const people = useEveryUser().items.filter(({ fullName }) => fullName);
  const [pickingDates, setPickingDates] = useState(false);
  const close = () => setPickingDates(false);
  const { userId, kind, from, to } = filters;
  const span = [from, to].map((date) => (date ? formatShortDate(date) : "…")).join(" – ");
  const dateField = (name: "from" | "to") => ({
    label: t(`accounts.trail.${name}`),
    value: filters[name],
    onChange: (date: string) => onChange({ [name]: date }),
    onClear: () => onChange({ [name]: undefined }),
  });

  return (
    <ChipRow>
      <Select
        chip
        label={t("accounts.trail.who")}
        options={[
          { value: undefined, label: t("accounts.trail.everyone") },
          ...people.map(({ id, fullName }) => ({ value: id, label: fullName })),
        ]}
        value={userId}
        onChange={(value) => onChange({ userId: value })}
      />
      <Select<string | undefined>
        chip
        label={t("accounts.trail.what")}
        options={[
          { value: undefined, label: t("accounts.trail.everything") },
          ...kinds.map(([value, name]) => ({ value, label: t(`accounts.trail.kinds.${name}`) })),
        ]}
        value={kind}
        onChange={(value) => onChange({ kind: value })}
      />
      <Chip
        dropdown
        label={from || to ? span : t("accounts.trail.when")}
        selected={Boolean(from || to)}
        onPress={() => setPickingDates(true)}
      />
      <Dialog
        open={pickingDates}
        title={t("accounts.trail.when")}
        actions={<Button label={t("common.done")} onPress={close} />}
        onClose={close}
      >
        <DateField {...dateField("from")} max={to ?? deviceToday()} />
        <DateField {...dateField("to")} min={from} max={deviceToday()} />
      </Dialog>
    </ChipRow>
  );
}
