import { View } from "react-native";
import { useIsWide } from "@/hooks/useIsWide";
import type { Tone } from "@/theme/palettes";
import { Column, Row } from "./Flex";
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
  const wide = useIsWide();
  const tile = <IconTile icon={icon} tone={tone} />;
  const number = (
    <Text variant="heading" tabular>
      {figure}
    </Text>
  );
  const words = (
    <Text variant="caption" tone="muted">
      {caption}
    </Text>
  );
  // Two across a phone leave the caption no room beside the tile.
  const content = wide ? (
    <Row gap="md">
      {tile}
      <Column fill>
        {number}
        {words}
      </Column>
    </Row>
  ) : (
    <>
      <Row>
        {tile}
        {number}
      </Row>
      {words}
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
