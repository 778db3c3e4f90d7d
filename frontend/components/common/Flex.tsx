import { View, type ViewProps, type ViewStyle } from "react-native";
import type { Space } from "@/theme/tokens";
import { alignment, justification, spacing, styles } from "./Flex.styles";

interface FlexProps extends ViewProps {
  gap?: Space;
  align?: ViewStyle["alignItems"];
  justify?: ViewStyle["justifyContent"];
  /** Takes the room that its siblings leave. */
  fill?: boolean;
}

export function Column({ gap, align, justify, fill, style, ...rest }: FlexProps) {
  const layout = [spacing(gap), alignment(align), justification(justify), fill && styles.fill];
  return <View style={[layout, style]} {...rest} />;
}

export function Row({ wrap, style, ...rest }: FlexProps & { wrap?: boolean }) {
  return (
    <Column gap="sm" align="center" style={[styles.row, wrap && styles.wrap, style]} {...rest} />
  );
}
