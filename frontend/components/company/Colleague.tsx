import type { Colleague } from "@staydesk/domain/accounts/userEndpoints";
import { useTranslation } from "react-i18next";
import { Avatar } from "@/components/common/Avatar";
import { Column, Row } from "@/components/common/Flex";
import { Pill } from "@/components/common/Pill";
import { Text } from "@/components/common/Text";
import { useMe } from "@/hooks/useMe";
import { i18n } from "@/i18n/i18n";
import { formatAgo } from "@/utils/dates";

/** Someone who has not joined yet has only an address. */
export const nameOf = ({ fullName, email }: Colleague) => fullName || email;

export const lastActiveOf = ({ lastActiveAt }: Colleague) =>
  lastActiveAt ? formatAgo(lastActiveAt) : i18n.t("accounts.users.never");

const tones = { active: "success", invited: "info", deactivated: "neutral" } as const;

const hasPassed = (instant: string) => Date.parse(instant) <= Date.now();

export function StatusPill({ status, inviteExpiresAt }: Colleague) {
  const { t } = useTranslation();
  if (inviteExpiresAt && hasPassed(inviteExpiresAt)) {
    return <Pill tone="warning" label={t("accounts.users.expired")} />;
  }
  return <Pill tone={tones[status]} label={t(`accounts.users.statuses.${status}`)} />;
}

export function ColleagueName(colleague: Colleague) {
  const { t } = useTranslation();
  const { user } = useMe();
  const name = nameOf(colleague);
  return (
    <Row gap="md">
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
