import type { Colleague } from "@staydesk/domain/accounts/userEndpoints";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/common/Card";
import { ListRow } from "@/components/common/ListRow";
import { useMe } from "@/hooks/useMe";
import { useOnline } from "@/hooks/useOnline";
import { openScreen } from "@/navigation/navigate";
import { ActionDialog } from "./ActionDialog";
import { actionNames, colleagueActions, type ActionName } from "./colleagueActions";
import { HandOverDialog, type Occasion } from "./HandOverDialog";

export function ManageColleague({ colleague }: { colleague: Colleague }) {
  const { t } = useTranslation();
  const online = useOnline();
  const isSelf = useMe().user.id === colleague.id;
  const [action, setAction] = useState<ActionName>();
  const [occasion, setOccasion] = useState<Occasion>();
  const offered = actionNames.filter((name) => colleagueActions[name].offered(colleague, isSelf));
  const isActive = colleague.status === "active";
  const leaving = isSelf ? "resign" : "deactivate";

  return (
    <>
      <Card flush title={t("accounts.users.manage")}>
        {offered.map((name) => (
          <ListRow
            key={name}
            icon={colleagueActions[name].icon}
            tone={colleagueActions[name].danger ? "danger" : "accent"}
            title={t(`accounts.users.actions.${name}.title`)}
            detail={t(`accounts.users.actions.${name}.detail`)}
            disabled={!online}
            onPress={() => setAction(name)}
          />
        ))}
        {isActive && (
          <ListRow
            icon="arrow-redo-outline"
            title={t("accounts.work.handOver.title")}
            detail={t("accounts.work.handOver.detail")}
            disabled={!online}
            onPress={() => setOccasion("handOver")}
          />
        )}
        {!!colleague.fullName && (
          <ListRow
            icon="receipt-outline"
            title={t("accounts.trail.title")}
            detail={t("accounts.trail.ofUser")}
            onPress={() => openScreen("Activity", { userId: colleague.id })}
          />
        )}
        {isActive && (
          <ListRow
            icon="person-remove-outline"
            tone="danger"
            title={t(`accounts.work.${leaving}.confirm`)}
            detail={t(`accounts.work.${leaving}.detail`)}
            disabled={!online}
            onPress={() => setOccasion(leaving)}
          />
        )}
      </Card>
      {action && (
        <ActionDialog action={action} colleague={colleague} onClose={() => setAction(undefined)} />
      )}
      {occasion && (
        <HandOverDialog
          occasion={occasion}
          colleague={colleague}
          onClose={() => setOccasion(undefined)}
        />
      )}
    </>
  );
}
