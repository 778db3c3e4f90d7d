import type { NoticeKind, UserNotice } from "@staydesk/domain/notices/schemas";
import { useTranslation } from "react-i18next";
import { Column, Row } from "@/components/common/Flex";
import type { IconName } from "@/components/common/Icon";
import { IconTile } from "@/components/common/IconTile";
import { Text } from "@/components/common/Text";
import { useNow } from "@/hooks/useNow";
import type { Tone } from "@/theme/palettes";
import { formatAgo } from "@/utils/dates";
import { UnreadDot } from "./UnreadDot";

const looks: Record<NoticeKind, { icon: IconName; tone: Tone }> = {
  assigned: { icon: "person-add-outline", tone: "accent" },
  commented: { icon: "chatbubble-outline", tone: "accent" },
  followUpDue: { icon: "alarm-outline", tone: "danger" },
  reservationChanged: { icon: "bed-outline", tone: "info" },
  holdExpiring: { icon: "hourglass-outline", tone: "warning" },
  freeCancelEnding: { icon: "calendar-outline", tone: "warning" },
};

function sentenceOf({ kind, detail, byName }: UserNotice) {
  if (kind !== "reservationChanged") return kind;
  if (detail === "rebooked") return "reservationRebooked";
  if (detail !== "cancelled") return kind;
  return byName ? "reservationCancelled" : "holdExpired";
}

export function NoticeRow({ notice }: { notice: UserNotice }) {
  const { t } = useTranslation();
  const { kind, unread, reference, title, byName, at } = notice;
  const now = Date.parse(useNow());
  return (
    <Row gap="md">
      <IconTile icon={looks[kind].icon} tone={unread ? looks[kind].tone : "neutral"} />
      <Column fill gap="xxs">
        <Text variant={unread ? "strong" : "body"}>
          {t(`requests.notices.${sentenceOf(notice)}`, { name: byName ?? t("common.system") })}
        </Text>
        <Text variant="small" tone="muted" numberOfLines={2}>
          {t("requests.heading", { label: reference, text: title })}
        </Text>
        <Text variant="caption" tone="muted">
          {formatAgo(at, now)}
        </Text>
      </Column>
      {unread && <UnreadDot />}
    </Row>
  );
}
