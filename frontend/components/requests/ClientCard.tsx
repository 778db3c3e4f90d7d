import type { RequestSummary } from "@staydesk/domain/requests/schemas";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import { Avatar } from "@/components/common/Avatar";
import { Card, Divider } from "@/components/common/Card";
import { Column, Row } from "@/components/common/Flex";
import { IconButton } from "@/components/common/IconButton";
import { Text } from "@/components/common/Text";
import { showToast } from "@/components/common/Toast";
import { useIsWide } from "@/hooks/useIsWide";
import { contactLinks } from "@/utils/contactLinks";
import { OtherRequests } from "./OtherRequests";

/** Who asked, how to reach them, and what they asked for. */
export function ClientCard({ request }: { request: RequestSummary }) {
  const { t } = useTranslation();
  const wide = useIsWide();
  const { clientName, clientContact, description } = request;
  const { call, mail } = contactLinks(clientContact);
  const open = (url: string) =>
    Linking.openURL(url).catch(() => showToast(t("requests.detail.noApp"), "warning"));

  return (
    <Card>
      <Row gap="md" align="flex-start">
        {wide && <Avatar name={clientName} />}
        <Column fill>
          <Text variant="strong" selectable>
            {clientName}
          </Text>
          {!!clientContact && (
            <Text variant="small" tone="muted" selectable>
              {clientContact}
            </Text>
          )}
          <OtherRequests request={request} />
        </Column>
        <Row gap="xxs">
          {!!call && (
            <IconButton
              icon="call-outline"
              tone="accent"
              label={t("requests.detail.call", { number: call.number })}
              onPress={() => open(call.url)}
            />
          )}
          {!!mail && (
            <IconButton
              icon="mail-outline"
              tone="accent"
              label={t("requests.detail.mail", { address: mail.address })}
              onPress={() => open(mail.url)}
            />
          )}
        </Row>
      </Row>
      {!!description && (
        <>
          <Divider />
          <Text selectable>{description}</Text>
        </>
      )}
    </Card>
  );
}
