import type { LinkKind } from "@staydesk/domain/accounts/linkEndpoints";
import { useTranslation } from "react-i18next";
import { CopyButton, Secret } from "@/components/account/Secret";
import { Button } from "@/components/common/Button";
import { Dialog } from "@/components/common/Dialog";
import { Text } from "@/components/common/Text";

export interface LinkToPassOn {
  kind: LinkKind;
  url: string;
  email: string;
}

export function LinkDialog({ kind, url, email, onClose }: LinkToPassOn & { onClose: () => void }) {
  const { t } = useTranslation();
  const actions = (
    <>
      <Button label={t("common.done")} onPress={onClose} />
      <CopyButton weight="filled" text={url} label={t("accounts.users.link.copy")} />
    </>
  );
  return (
    <Dialog title={t(`accounts.users.link.${kind}.title`)} actions={actions} onClose={onClose}>
      <Text tone="muted">{t(`accounts.users.link.${kind}.help`, { email })}</Text>
      <Secret text={url} />
    </Dialog>
  );
}
