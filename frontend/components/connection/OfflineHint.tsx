import { useTranslation } from "react-i18next";
import { Row } from "@/components/common/Flex";
import { Icon } from "@/components/common/Icon";
import { Text } from "@/components/common/Text";
import { useOnline } from "@/hooks/useOnline";

/** The reason beside an action that is disabled offline. */
export function OfflineHint() {
  const { t } = useTranslation();
  if (useOnline()) return null;
  return (
    <Row gap="xs">
      <Icon name="cloud-offline-outline" size="sm" />
      <Text variant="small" tone="muted">
        {t("connection.needsConnection")}
      </Text>
    </Row>
  );
}
