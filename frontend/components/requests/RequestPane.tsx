import { getRequest } from "@staydesk/domain/requests/endpoints";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { Column, Row } from "@/components/common/Flex";
import { Text } from "@/components/common/Text";
import { QueryView } from "@/components/connection/QueryView";
import { useQuery } from "@/hooks/useQuery";
import { LIGHT_POLLING } from "@/hooks/useUnreadCount";
import { CommentBox } from "./CommentBox";
import { EditRequestButton } from "./EditRequestButton";
import { RequestDetail } from "./RequestDetail";
import { useStyles } from "./RequestPane.styles";
import { requestByline } from "./wording";

/** A request beside the queue. Each request's unsent comment waits while another is shown. */
export function RequestPane({ id, onGone }: { id: string; onGone: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const scroller = useRef<ScrollView>(null);
  const query = useQuery(getRequest, { params: { id } }, LIGHT_POLLING);
  const [drafts, setDrafts] = useState<Record<string, string>>({});
  const request = query.data;

  return (
    <View role="region" aria-label={t("requests.one")} style={styles.pane}>
      {request && (
        <Row style={styles.heading}>
          <Column fill>
            <Text variant="small" tone="muted">
              {requestByline(request)}
            </Text>
            <Text variant="subheading" level={2}>
              {request.subject}
            </Text>
          </Column>
          <EditRequestButton request={request} />
        </Row>
      )}
      <ScrollView key={id} ref={scroller} contentContainerStyle={styles.content}>
        <QueryView query={query}>
          {(loaded) => <RequestDetail request={loaded} onGone={onGone} />}
        </QueryView>
      </ScrollView>
      {request && (
        <View style={styles.footer}>
          <CommentBox
            requestId={id}
            draft={drafts[id] ?? ""}
            onDraft={(draft) => setDrafts((others) => ({ ...others, [id]: draft }))}
            onSent={() => scroller.current?.scrollToEnd()}
          />
        </View>
      )}
    </View>
  );
}
