import { useTranslation } from "react-i18next";
import { Button } from "@/components/common/Button";
import { Card } from "@/components/common/Card";
import { Row } from "@/components/common/Flex";
import { Text } from "@/components/common/Text";
import { LeaveGuard } from "@/components/layout/LeaveGuard";
import { CopyButton, Secret } from "./Secret";

export function RecoveryCodes({ codes, onSaved }: { codes: string[]; onSaved: () => void }) {
  const { t } = useTranslation();
  const text = codes.join("\n");
  return (
    <Card title={t("accounts.twoStep.codes.title")}>
      <Text tone="muted">{t("accounts.twoStep.codes.help")}</Text>
      <Secret text={text} />
      <Row wrap justify="flex-end">
        <CopyButton text={text} label={t("accounts.twoStep.codes.copy")} />
        <Button weight="filled" label={t("accounts.twoStep.codes.saved")} onPress={onSaved} />
      </Row>
      <LeaveGuard when wording="accounts.twoStep.codes.leave" />
    </Card>
  );
}
