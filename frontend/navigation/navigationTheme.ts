import type { Theme as NavigationTheme } from "@react-navigation/native";
import type { Theme } from "@/theme/palettes";
import { font } from "@/theme/tokens";

const face = (fontFamily: string) => ({ fontFamily, fontWeight: "normal" }) as const;

export const navigationTheme = ({ scheme, colors, tones }: Theme): NavigationTheme => ({
  dark: scheme === "dark",
  colors: {
    primary: tones.accent.text,
    background: colors.page,
    card: colors.card,
    text: colors.text,
    border: colors.border,
    notification: tones.accent.solid,
  },
  fonts: {
    regular: face(font.regular),
    medium: face(font.semibold),
    bold: face(font.bold),
    heavy: face(font.heavy),
  },
});
