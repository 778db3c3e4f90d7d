import { optionState, type Option } from "@staydesk/domain/workflow/shortlist";
import { useTranslation } from "react-i18next";
import { Pill } from "@/components/common/Pill";
import { ReservationStatusPill } from "@/components/reservations/ReservationStatusPill";

/** What has become of an option. It draws nothing for one that is as it was. */
export function OptionStatePill({ option }: { option: Option }) {
  const { t } = useTranslation();
  if (option.reservation) return <ReservationStatusPill status={option.reservation.status} />;
  switch (optionState(option)) {
    case "gone":
      return <Pill tone="danger" icon="close" label={t("workflow.option.gone")} />;
    case "changed":
      return <Pill tone="warning" icon="swap-vertical" label={t("workflow.option.changed")} />;
    default:
      return null;
  }
}
