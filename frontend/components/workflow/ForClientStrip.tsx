import { getShortlist } from "@staydesk/domain/workflow/endpoints";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/common/Button";
import { Column, Row } from "@/components/common/Flex";
import { Icon } from "@/components/common/Icon";
import { IconButton } from "@/components/common/IconButton";
import { Text } from "@/components/common/Text";
import { useQuery } from "@/hooks/useQuery";
import { openScreen } from "@/navigation/navigate";
import { useStyles } from "./ForClientStrip.styles";

interface ForClientStripProps {
  requestId: string;
  onDismiss: () => void;
}

/** Says whose request a search is for, and leads to its shortlist once that has an offer. */
export function ForClientStrip({ requestId, onDismiss }: ForClientStripProps) {
  const { t } = useTranslation();
  const params = { id: requestId };
  const { data } = useQuery(getShortlist, { params });
  const count = data?.options.length ?? 0;
  const client = data?.request.clientName;
  return (
    <Row style={useStyles().strip}>
      <Icon name="person-outline" size="sm" tone="accent" />
      <Column fill>
        <Text variant="label" tone="accent" numberOfLines={2}>
          {client ? t("workflow.forClient", { client }) : t("workflow.forRequest")}
        </Text>
      </Column>
      {count > 0 && (
        <Button
          size="sm"
          tone="accent"
          label={t("workflow.shortlist.withCount", { count })}
          onPress={() => openScreen("Shortlist", params)}
        />
      )}
      <IconButton icon="close" label={t("common.dismiss")} onPress={onDismiss} />
    </Row>
  );
}
