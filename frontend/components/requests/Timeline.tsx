import type { CrmRequest } from "@staydesk/domain/requests/schemas";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/common/Button";
import { Card } from "@/components/common/Card";
import { FieldError } from "@/components/common/Field";
import { Column, Row } from "@/components/common/Flex";
import { Text } from "@/components/common/Text";
import { TimelineRow } from "@/components/common/TimelineRow";
import { useCommentQueue } from "@/hooks/useCommentQueue";
import { useMe } from "@/hooks/useMe";
import { useOnline } from "@/hooks/useOnline";
import { useStyles } from "./Timeline.styles";
import { timelineEntries } from "./timelineEntries";

export function Timeline({ request }: { request: CrmRequest }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { user } = useMe();
  const waiting = t(useOnline() ? "requests.comment.sending" : "requests.comment.queued");
  const queue = useCommentQueue(request.id);
  const entries = timelineEntries(request);
  const unsent = queue.comments.filter(({ id }) => !request.comments.some((it) => it.id === id));

  return (
    <Card title={t("requests.timeline.title")}>
      <Column>
        {entries.map(({ at, body, ...row }, index) => (
          <TimelineRow key={index} last={index === entries.length + unsent.length - 1} {...row}>
            {!!body && (
              <Text selectable style={styles.comment}>
                {body}
              </Text>
            )}
          </TimelineRow>
        ))}
        {unsent.map(({ id, body, refusal }, index) => (
          <TimelineRow
            key={id}
            pending
            icon={refusal ? "alert-circle-outline" : "time-outline"}
            tone={refusal ? "danger" : "neutral"}
            title={user.fullName}
            detail={refusal ? t("requests.comment.refused") : waiting}
            last={index === unsent.length - 1}
          >
            <Text selectable tone="muted" style={styles.comment}>
              {body}
            </Text>
            {!!refusal && (
              <>
                <FieldError message={refusal} />
                <Row>
                  <Button
                    size="sm"
                    label={t("requests.comment.discard")}
                    onPress={() => queue.discard(id)}
                  />
                  <Button size="sm" label={t("common.retry")} onPress={() => queue.retry(id)} />
                </Row>
              </>
            )}
          </TimelineRow>
        ))}
      </Column>
    </Card>
  );
}
