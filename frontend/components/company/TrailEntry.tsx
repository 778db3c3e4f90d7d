import type { TrailEntry } from "@staydesk/domain/accounts/trailEndpoints";
import { Column } from "@/components/common/Flex";
import { Text } from "@/components/common/Text";
import { i18n, translateMessage } from "@/i18n/i18n";
import { formatDateTime } from "@/utils/dates";

const ALARMING = ["access.failed", "access.token_reused"];

export const actorOf = ({ actorName }: TrailEntry) =>
  actorName ?? i18n.t("accounts.trail.operator");

export function WhatHappened({ action, description, subjectName, detail }: TrailEntry) {
  const particulars = [subjectName, detail].filter(Boolean).join(" · ");
  return (
    <Column>
      <Text variant="strong" tone={ALARMING.includes(action) ? "danger" : undefined}>
        {translateMessage(description)}
      </Text>
      {!!particulars && <Text variant="small">{particulars}</Text>}
    </Column>
  );
}

export function TrailEntryCard(entry: TrailEntry) {
  return (
    <Column gap="xs">
      <WhatHappened {...entry} />
      <Text variant="caption" tone="muted">
        {[actorOf(entry), formatDateTime(entry.at), entry.address].filter(Boolean).join(" · ")}
      </Text>
    </Column>
  );
}
