import { Platform, type TextStyle } from "react-native";

export const space = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;
export type Space = keyof typeof space;

export const radius = { mark: 4, control: 8, card: 12, dialog: 16, round: 999 } as const;

export const controlHeight = { sm: 36, md: 44, lg: 48 } as const;
export const TOUCH_TARGET = 44;

export const iconSize = { xs: 12, sm: 16, md: 20, lg: 24, xl: 32 } as const;

export const size = { marker: 28, bar: 12 } as const;

export const width = {
  /** From here on, tabs become a sidebar, cards become tables and sheets become popovers. */
  wide: 768,
  /** From here on, there is room beside the sidebar for two panes, or a table's minor columns. */
  desk: 1100,
  sidebar: 230,
  content: 1200,
  form: 880,
  dialog: 440,
  roomyDialog: 620,
  menu: 260,
  calendar: 332,
} as const;

export const opacity = { pressed: 0.7, faded: 0.5 } as const;

// A browser draws before the fonts arrive, and would use a serif meanwhile.
const family = (name: string) => (Platform.OS === "web" ? `${name}, system-ui, sans-serif` : name);

/** Each weight is its own family, because Android does not pick a loaded font by `fontWeight`. */
export const font = {
  regular: family("Inter_400Regular"),
  semibold: family("Inter_600SemiBold"),
  bold: family("Inter_700Bold"),
  heavy: family("Inter_800ExtraBold"),
};

export const typography = {
  title: { fontFamily: font.heavy, fontSize: 26, lineHeight: 32, letterSpacing: -0.6 },
  heading: { fontFamily: font.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  subheading: { fontFamily: font.bold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  price: { fontFamily: font.bold, fontSize: 16, lineHeight: 22, letterSpacing: -0.2 },
  body: { fontFamily: font.regular, fontSize: 15, lineHeight: 22 },
  strong: { fontFamily: font.semibold, fontSize: 15, lineHeight: 22 },
  small: { fontFamily: font.regular, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: font.semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: font.regular, fontSize: 12, lineHeight: 16 },
  tag: { fontFamily: font.semibold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: font.semibold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: "uppercase",
  },
  /** Mobile Safari zooms the page into any field whose text is smaller. */
  input: { fontFamily: font.regular, fontSize: 16 },
} as const satisfies Record<string, TextStyle>;
