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

const layoutOf = ({ gap, align, justify, fill }: FlexProps) => [
  spacing(gap),
  alignment(align),
  justification(justify),
  fill && styles.fill,
];

export function Column({ gap, align, justify, fill, style, ...rest }: FlexProps) {
  return <View style={[layoutOf({ gap, align, justify, fill }), style]} {...rest} />;
}

export function Row(props: FlexProps & { wrap?: boolean }) {
  const { gap = "sm", align = "center", justify, fill, wrap, style, ...rest } = props;
  const layout = layoutOf({ gap, align, justify, fill });
  return <View style={[styles.row, layout, wrap && styles.wrap, style]} {...rest} />;
}
