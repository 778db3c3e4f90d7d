import { View } from "react-native";
import type { Tone } from "@/theme/palettes";
import { Column } from "./Flex";
import type { IconName } from "./Icon";
import { IconTile } from "./IconTile";
import { useStyles } from "./SummaryCard.styles";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface SummaryCardProps {
  icon: IconName;
  tone?: Tone;
  figure: string | number;
  caption: string;
  /** With `selected`, the card is a filter that can be turned on and off. */
  onPress?: () => void;
  selected?: boolean;
}

/** Put several in a `<Row wrap align="stretch">`: two fit across a phone. */
export function SummaryCard({ icon, tone, figure, caption, onPress, selected }: SummaryCardProps) {
  const styles = useStyles();
  const content = (
    <>
      <IconTile icon={icon} tone={tone} />
      <Column style={styles.words}>
        <Text variant="heading" tabular>
          {figure}
        </Text>
        <Text variant="caption" tone="muted">
          {caption}
        </Text>
      </Column>
    </>
  );
  if (!onPress) return <View style={styles.card}>{content}</View>;
  return (
    <Touchable
      {...(selected !== undefined && { role: "checkbox", "aria-checked": selected })}
      onPress={onPress}
      style={[styles.card, selected && styles.selected]}
    >
      {content}
    </Touchable>
  );
}
