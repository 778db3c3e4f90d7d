import { useTranslation } from "react-i18next";
import { Button } from "@/components/common/Button";
import { FieldError } from "@/components/common/Field";
import { Row } from "@/components/common/Flex";
import { Text } from "@/components/common/Text";
import { TimelineRow } from "@/components/common/TimelineRow";
import { useMe } from "@/hooks/useMe";
import { useOnline } from "@/hooks/useOnline";
import { removeFromQueue, retryComment } from "@/stores/commentDelivery";
import type { QueuedComment } from "@/stores/commentQueue";
import { useStyles } from "./Timeline.styles";

/** The end of a timeline: comments that wait to be sent, and those that the server refused. */
export function UnsentComments({ comments }: { comments: QueuedComment[] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { user } = useMe();
  const waiting = t(useOnline() ? "requests.comment.sending" : "requests.comment.queued");

  return comments.map(({ id, body, refusal }, index) => (
    <TimelineRow
      key={id}
      pending
      icon={refusal ? "alert-circle-outline" : "time-outline"}
      tone={refusal ? "danger" : "neutral"}
      title={user.fullName}
      detail={refusal ? t("requests.comment.refused") : waiting}
      last={index === comments.length - 1}
    >
      <Text selectable tone="muted" style={styles.comment}>
        {body}
      </Text>
      {!!refusal && (
        <>
          <FieldError message={refusal} />
          <Row wrap>
            <Button
              size="sm"
              label={t("requests.comment.discard")}
              onPress={() => removeFromQueue(id)}
            />
            <Button size="sm" label={t("common.retry")} onPress={() => retryComment(id)} />
          </Row>
        </>
      )}
    </TimelineRow>
  ));
}
