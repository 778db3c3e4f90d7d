import type { ReactNode } from "react";
import { View } from "react-native";
import type { Tone } from "@/theme/palettes";
import { Column } from "./Flex";
import { Icon, type IconName } from "./Icon";
import { IconTile } from "./IconTile";
import { styles } from "./ListRow.styles";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface ListRowProps {
  title: string;
  detail?: string;
  icon?: IconName;
  tone?: Tone;
  leading?: ReactNode;
  /** In a row with `onPress` it must not be pressable itself. */
  trailing?: ReactNode;
  onPress?: () => void;
  disabled?: boolean;
}

/** A row of a `<Card flush>`. */
export function ListRow(props: ListRowProps) {
  const { title, detail, icon, tone, leading, trailing, onPress, disabled } = props;
  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <Column fill>
        <Text variant="strong">{title}</Text>
        {!!detail && (
          <Text variant="small" tone="muted">
            {detail}
          </Text>
        )}
      </Column>
      {trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={onPress} disabled={disabled} style={styles.row}>
      {content}
      <Icon name="chevron-forward" size="sm" />
    </Touchable>
  );
}
