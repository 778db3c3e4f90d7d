import type { RequestStatus } from "@staydesk/domain/requests/rules";
import { useTranslation } from "react-i18next";
import type { IconName } from "@/components/common/Icon";
import { Pill } from "@/components/common/Pill";
import type { Tone } from "@/theme/palettes";

export const requestLooks: Record<RequestStatus, { tone: Tone; icon: IconName }> = {
  open: { tone: "info", icon: "ellipse-outline" },
  in_progress: { tone: "accent", icon: "play-outline" },
  waiting_client: { tone: "warning", icon: "pause-outline" },
  resolved: { tone: "success", icon: "checkmark" },
  closed: { tone: "neutral", icon: "archive-outline" },
};

export function RequestStatusPill({ status }: { status: RequestStatus }) {
  const { t } = useTranslation();
  return <Pill label={t(`requests.status.${status}`)} {...requestLooks[status]} />;
}
