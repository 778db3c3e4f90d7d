import type { CrmRequest } from "@staydesk/domain/requests/schemas";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/common/Card";
import { Column } from "@/components/common/Flex";
import { Text } from "@/components/common/Text";
import { TimelineRow } from "@/components/common/TimelineRow";
import { useUnsentComments } from "@/hooks/useUnsentComments";
import { useStyles } from "./Timeline.styles";
import { timelineEntries } from "./timelineEntries";
import { UnsentComments } from "./UnsentComments";

interface TimelineProps {
  requestId: string;
  /** Without it, the user's unsent comments are still shown, so that their text is never lost. */
  request: CrmRequest | undefined;
}

export function Timeline({ requestId, request }: TimelineProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const unsent = useUnsentComments(requestId, request?.comments);
  const entries = request ? timelineEntries(request) : [];
  const length = entries.length + unsent.length;
  if (length === 0) return null;

  return (
    <Card title={t(request ? "requests.timeline.title" : "requests.comment.unsent")}>
      <Column>
        {entries.map(({ at, body, ...row }, index) => (
          <TimelineRow key={index} last={index === length - 1} {...row}>
            {!!body && (
              <Text selectable style={styles.comment}>
                {body}
              </Text>
            )}
          </TimelineRow>
        ))}
        <UnsentComments comments={unsent} />
      </Column>
    </Card>
  );
}
