import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import { textColor } from "@/theme/makeStyles";
import type { Tone } from "@/theme/palettes";
import { useTheme } from "@/theme/useTheme";
import { alignment, styles, variants } from "./Text.styles";

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof variants;
  tone?: Tone | "muted";
  align?: "left" | "center" | "right";
  /** Figures of equal width, for money and anything else read down a column. */
  tabular?: boolean;
  /** Makes this a heading. A screen's title is level 1. */
  level?: 1 | 2 | 3;
}

export function Text({ variant = "body", tone, align, tabular, level, style, ...rest }: TextProps) {
  const { colors, tones } = useTheme();
  const color = tone === "muted" ? colors.muted : tone ? tones[tone].text : colors.text;
  return (
    <NativeText
      {...(level && { role: "heading", "aria-level": level })}
      style={[
        variants[variant],
        styles.text,
        tabular && styles.tabular,
        textColor(color),
        alignment(align),
        style,
      ]}
      {...rest}
    />
  );
}
