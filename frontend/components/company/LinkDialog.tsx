import type { LinkKind } from "@staydesk/domain/accounts/linkEndpoints";
import { useTranslation } from "react-i18next";
import { Share } from "react-native";
import { CopyButton, Secret } from "@/components/account/Secret";
import { Button } from "@/components/common/Button";
import { Dialog } from "@/components/common/Dialog";
import { Row } from "@/components/common/Flex";
import { Text } from "@/components/common/Text";
import { isBrowser } from "@/services/platform";

export interface LinkToPassOn {
  kind: LinkKind;
  url: string;
  email: string;
}

interface LinkDialogProps extends LinkToPassOn {
  onInviteAnother?: () => void;
  onClose: () => void;
}

export function LinkDialog({ kind, url, email, onInviteAnother, onClose }: LinkDialogProps) {
  const { t } = useTranslation();
  const actions = (
    <>
      {onInviteAnother && (
        <Button label={t("accounts.users.invite.another")} onPress={onInviteAnother} />
      )}
      <Button label={t("common.done")} onPress={onClose} />
    </>
  );
  return (
    <Dialog
      ignoresTapOutside
      title={t(`accounts.users.link.${kind}.title`)}
      actions={actions}
      onClose={onClose}
    >
      <Text tone="muted">{t(`accounts.users.link.${kind}.help`, { email })}</Text>
      <Secret text={url} />
      <Row wrap>
        <CopyButton weight="filled" text={url} label={t("accounts.users.link.copy")} />
        {!isBrowser && (
          <Button
            icon="share-outline"
            label={t("accounts.users.link.share")}
            onPress={() => void Share.share({ message: url })}
          />
        )}
      </Row>
    </Dialog>
  );
}
