import { listRequests } from "@staydesk/domain/requests/endpoints";
import type { RequestSummary } from "@staydesk/domain/requests/schemas";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/common/Button";
import { Card } from "@/components/common/Card";
import { Dialog } from "@/components/common/Dialog";
import { Text } from "@/components/common/Text";
import { Touchable } from "@/components/common/Touchable";
import { usePagedQuery } from "@/hooks/usePagedQuery";
import { openScreen } from "@/navigation/navigate";
import { space } from "@/theme/tokens";
import { styles } from "./OtherRequests.styles";
import { RequestListRow } from "./RequestListRow";

const PAGE = 10;

/** A link that lists the other requests of this one's client, if there are any. */
export function OtherRequests({ request: { id, clientName } }: { request: RequestSummary }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const list = usePagedQuery(listRequests, { query: { client: clientName, limit: PAGE } });
  const others = list.items.filter((other) => other.id !== id);
  if (others.length === 0) return null;

  const more = list.hasMore && (
    <Button label={t("requests.detail.showMore")} busy={list.loadingMore} onPress={list.loadMore} />
  );
  return (
    <>
      <Touchable hitSlop={space.md} style={styles.link} onPress={() => setOpen(true)}>
        <Text variant="label" tone="accent">
          {t(`requests.detail.${list.hasMore ? "manyOthers" : "others"}`, { count: others.length })}
        </Text>
      </Touchable>
      <Dialog roomy open={open} title={clientName} actions={more} onClose={() => setOpen(false)}>
        <Card flush>
          {others.map((other) => (
            <RequestListRow
              key={other.id}
              request={other}
              onPress={() => {
                setOpen(false);
                openScreen("Request", { id: other.id });
              }}
            />
          ))}
        </Card>
      </Dialog>
    </>
  );
}
