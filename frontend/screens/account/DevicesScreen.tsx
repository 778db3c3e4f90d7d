import {
  getMySecurity,
  signOutDevice,
  type Device,
} from "@staydesk/domain/accounts/myAccountEndpoints";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/common/Button";
import { Card } from "@/components/common/Card";
import { ListRow } from "@/components/common/ListRow";
import { Pill } from "@/components/common/Pill";
import { showToast } from "@/components/common/Toast";
import { QueryView } from "@/components/connection/QueryView";
import { Screen } from "@/components/layout/Screen";
import { useMutation } from "@/hooks/useMutation";
import { useOnline } from "@/hooks/useOnline";
import { useQuery } from "@/hooks/useQuery";
import { translateMessage } from "@/i18n/i18n";
import { formatDateTime } from "@/utils/dates";

export function DevicesScreen() {
  const { t } = useTranslation();
  const security = useQuery(getMySecurity, {});
  return (
    <Screen
      width="form"
      title={t("accounts.devices.title")}
      subtitle={t("accounts.devices.subtitle")}
      pull={security}
    >
      <QueryView query={security}>
        {({ devices }) => (
          <Card flush>
            {devices.map((device) => (
              <DeviceRow key={device.id} {...device} />
            ))}
          </Card>
        )}
      </QueryView>
    </Screen>
  );
}

function DeviceRow({ id, name, address, startedAt, current }: Device) {
  const { t } = useTranslation();
  const online = useOnline();
  const { run, busy } = useMutation(signOutDevice);
  const since = t("accounts.devices.since", { time: formatDateTime(startedAt) });

  async function signOutThere() {
    const outcome = await run({ params: { id } });
    if (outcome.ok) showToast(t("accounts.devices.signedOut"));
    else showToast(translateMessage(outcome.error.message), "danger");
  }

  return (
    <ListRow
      title={name ?? t("accounts.devices.unknown")}
      detail={address ? t("accounts.devices.from", { since, address }) : since}
      trailing={
        current ? (
          <Pill tone="accent" label={t("accounts.devices.current")} />
        ) : (
          <Button
            size="sm"
            label={t("accounts.devices.signOut")}
            busy={busy}
            disabled={!online}
            onPress={signOutThere}
          />
        )
      }
    />
  );
}
