import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { Column, Row } from "@/components/common/Flex";
import { Text } from "@/components/common/Text";
import { useShortcuts } from "@/hooks/useShortcuts";
import { CommentBox } from "./CommentBox";
import { EditRequestButton } from "./EditRequestButton";
import { RequestControls } from "./RequestControls";
import { RequestDetail } from "./RequestDetail";
import { useStyles } from "./RequestPane.styles";
import { useRequest } from "./useRequest";
import { useTimelineScroller } from "./useTimelineScroller";
import { requestByline } from "./wording";

/** Holds the pane's place, so that the list and its search box keep their width. */
export function EmptyPane() {
  return <View style={useStyles().pane} />;
}

/** A request beside the queue. Its controls and its comment box stay in view. */
export function RequestPane({ id, onGone }: { id: string; onGone: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const request = useRequest(id);
  const { query, summary } = request;
  const scroller = useTimelineScroller(query.data);
  const toEnd = () => scroller.current?.scrollToEnd();
  useShortcuts([
    {
      keys: ["Home"],
      label: t("requests.keys.top"),
      run: () => scroller.current?.scrollTo({ y: 0 }),
    },
    { keys: ["End"], label: t("requests.keys.end"), run: toEnd },
  ]);

  return (
    <View role="region" aria-label={t("requests.one")} style={styles.pane}>
      {summary && (
        <ScrollView style={styles.heading} contentContainerStyle={styles.headingContent}>
          <Row>
            <Column fill>
              <Text variant="small" tone="muted" numberOfLines={1}>
                {requestByline(summary)}
              </Text>
              <Text variant="subheading" level={2}>
                {summary.subject}
              </Text>
            </Column>
            {summary.status !== "closed" && <EditRequestButton id={id} />}
          </Row>
          <RequestControls key={id} request={summary} onGone={onGone} />
        </ScrollView>
      )}
      <ScrollView key={id} ref={scroller} tabIndex={0} contentContainerStyle={styles.content}>
        <RequestDetail {...request} />
      </ScrollView>
      {summary && (
        <View style={styles.footer}>
          <CommentBox requestId={id} onSent={toEnd} />
        </View>
      )}
    </View>
  );
}
