import type { ReservationStatus } from "@staydesk/domain/reservations/rules";
import { useTranslation } from "react-i18next";
import type { IconName } from "@/components/common/Icon";
import { Pill } from "@/components/common/Pill";
import type { Tone } from "@/theme/palettes";

export const statusLooks: Record<ReservationStatus, { tone: Tone; icon: IconName }> = {
  pending: { tone: "warning", icon: "hourglass-outline" },
  confirmed: { tone: "success", icon: "checkmark" },
  amended: { tone: "info", icon: "create-outline" },
  cancelled: { tone: "danger", icon: "close" },
  completed: { tone: "neutral", icon: "flag-outline" },
};

export function ReservationStatusPill({ status }: { status: ReservationStatus }) {
  const { t } = useTranslation();
  return <Pill label={t(`reservations.status.${status}`)} {...statusLooks[status]} />;
}
