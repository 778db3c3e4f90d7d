import type { Colleague } from "@staydesk/domain/accounts/userEndpoints";
import type { Instant } from "@staydesk/domain/common/dates";
import { useTranslation } from "react-i18next";
import { Avatar } from "@/components/common/Avatar";
import { Column, Row } from "@/components/common/Flex";
import { Pill } from "@/components/common/Pill";
import { Text } from "@/components/common/Text";
import { useMe } from "@/hooks/useMe";
import { useNow } from "@/hooks/useNow";
import { i18n } from "@/i18n/i18n";
import { formatAgo } from "@/utils/dates";
import { styles } from "./Colleague.styles";

/** Someone who has not joined yet has only an address. */
export const nameOf = ({ fullName, email }: Colleague) => fullName || email;

export const lastActiveOf = ({ lastActiveAt }: Colleague) =>
  lastActiveAt ? formatAgo(lastActiveAt) : i18n.t("accounts.users.never");

export const twoStepOf = ({ twoStep }: Colleague) =>
  i18n.t(twoStep ? "accounts.twoStep.on" : "accounts.twoStep.off");

/** Was invited, and deactivated before giving a name. */
export const isRevoked = ({ status, fullName }: Colleague) => status === "deactivated" && !fullName;

const tones = {
  active: "success",
  invited: "info",
  deactivated: "neutral",
  revoked: "neutral",
  expired: "warning",
  unsent: "warning",
} as const;

function standingOf(colleague: Colleague, now: Instant) {
  const { status, inviteExpiresAt, mailDelayed } = colleague;
  if (isRevoked(colleague)) return "revoked";
  if (inviteExpiresAt && inviteExpiresAt <= now) return "expired";
  return status === "invited" && mailDelayed ? "unsent" : status;
}

export function StatusPill(colleague: Colleague) {
  const { t } = useTranslation();
  const standing = standingOf(colleague, useNow());
  return <Pill tone={tones[standing]} label={t(`accounts.users.statuses.${standing}`)} />;
}

export function ColleagueName(colleague: Colleague) {
  const { t } = useTranslation();
  const { user } = useMe();
  const name = nameOf(colleague);
  return (
    <Row gap="md" style={styles.name}>
      <Avatar name={name} />
      <Column fill>
        <Text variant="strong" numberOfLines={1}>
          {colleague.id === user.id ? t("accounts.users.you", { name }) : name}
        </Text>
        {!!colleague.fullName && (
          <Text variant="small" tone="muted" numberOfLines={1}>
            {colleague.email}
          </Text>
        )}
      </Column>
    </Row>
  );
}

export function ColleagueCard(colleague: Colleague) {
  const { t } = useTranslation();
  return (
    <>
      <ColleagueName {...colleague} />
      <Row wrap>
        <Pill
          tone={colleague.role === "admin" ? "accent" : "neutral"}
          label={t(`common.roles.${colleague.role}`)}
        />
        <StatusPill {...colleague} />
        {!!colleague.lastActiveAt && (
          <Text variant="caption" tone="muted">
            {t("accounts.users.activeAgo", { time: lastActiveOf(colleague) })}
          </Text>
        )}
      </Row>
    </>
  );
}
