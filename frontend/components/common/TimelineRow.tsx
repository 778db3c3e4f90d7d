import type { ReactNode } from "react";
import { View } from "react-native";
import type { Tone } from "@/theme/palettes";
import { useTheme } from "@/theme/useTheme";
import { Column, Row } from "./Flex";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { useStyles } from "./TimelineRow.styles";

interface TimelineRowProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  /** Who and when. */
  detail: string;
  /** Ends the line that joins the rows. */
  last?: boolean;
  /** Not sent yet. */
  pending?: boolean;
  children?: ReactNode;
}

/** Put the rows in a `Column` without a gap, so that their line is unbroken. */
export function TimelineRow(props: TimelineRowProps) {
  const { icon, tone = "neutral", title, detail, last, pending, children } = props;
  const styles = useStyles();
  const { tones } = useTheme();
  return (
    <Row gap="md" align="stretch">
      <Column align="center">
        <View
          style={[styles.marker, { backgroundColor: tones[tone].tint }, pending && styles.pending]}
        >
          <Icon name={icon} size="sm" tone={tone} />
        </View>
        {!last && <View style={styles.line} />}
      </Column>
      <Column fill gap="xs" style={!last && styles.spaced}>
        <Column>
          <Text variant="label" tone={pending ? "muted" : undefined}>
            {title}
          </Text>
          <Text variant="caption" tone="muted">
            {detail}
          </Text>
        </Column>
        {children}
      </Column>
    </Row>
  );
}
