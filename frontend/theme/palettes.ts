export type Tone = "neutral" | "accent" | "success" | "danger" | "warning" | "info";

interface ToneColors {
  /** Reaches 4.5:1 on the page, on a card and on `tint`. */
  text: string;
  tint: string;
  /** A fill that carries `colors.onSolid`. */
  solid: string;
  /** Bars, dots and stars. */
  mark: string;
}

const lightColors = {
  page: "#f2f3f5",
  card: "#ffffff",
  field: "#f9fafb",
  recessed: "#eef0f3",
  text: "#000000",
  muted: "#4b5563",
  placeholder: "#6b7280",
  onSolid: "#ffffff",
  border: "rgba(0,0,0,0.12)",
  controlBorder: "rgba(0,0,0,0.26)",
  hover: "rgba(0,0,0,0.04)",
  pressed: "rgba(0,0,0,0.1)",
  skeleton: "rgba(0,0,0,0.08)",
  backdrop: "rgba(0,0,0,0.5)",
};

export interface Theme {
  scheme: "light" | "dark";
  colors: typeof lightColors;
  tones: Record<Tone, ToneColors>;
  /** For what floats above the page. */
  shadow: string;
}

export const lightTheme: Theme = {
  scheme: "light",
  colors: lightColors,
  tones: {
    neutral: { text: "#374151", tint: "#e8eaee", solid: "#374151", mark: "#9ca3af" },
    accent: { text: "#086a8a", tint: "#e3f1f6", solid: "#0a7ea4", mark: "#0a7ea4" },
    success: { text: "#166534", tint: "#dcfce7", solid: "#15803d", mark: "#16a34a" },
    danger: { text: "#b91c1c", tint: "#fde8e8", solid: "#dc2626", mark: "#dc2626" },
    warning: { text: "#854d0e", tint: "#fef3c7", solid: "#b45309", mark: "#d97706" },
    info: { text: "#1d4ed8", tint: "#e4edfe", solid: "#2563eb", mark: "#3b82f6" },
  },
  shadow: "0 8px 28px rgba(0,0,0,0.16)",
};

export const darkTheme: Theme = {
  scheme: "dark",
  colors: {
    page: "#111214",
    card: "#1e2022",
    field: "#1e2022",
    recessed: "#1b1e23",
    text: "#ffffff",
    muted: "#9ca3af",
    placeholder: "#8b929e",
    onSolid: "#ffffff",
    border: "rgba(255,255,255,0.16)",
    controlBorder: "rgba(255,255,255,0.3)",
    hover: "rgba(255,255,255,0.05)",
    pressed: "rgba(255,255,255,0.12)",
    skeleton: "rgba(255,255,255,0.1)",
    backdrop: "rgba(0,0,0,0.7)",
  },
  tones: {
    neutral: { text: "#d1d5db", tint: "#2f3338", solid: "#4b5563", mark: "#6b7280" },
    accent: { text: "#5cc4e6", tint: "#15303a", solid: "#0a7ea4", mark: "#2ba3cb" },
    success: { text: "#5fdc8d", tint: "#173222", solid: "#15803d", mark: "#22b559" },
    danger: { text: "#fc9595", tint: "#3b1e20", solid: "#dc2626", mark: "#ef4444" },
    warning: { text: "#fbc94f", tint: "#382c14", solid: "#b45309", mark: "#f59e0b" },
    info: { text: "#93bbfd", tint: "#1b2a45", solid: "#2563eb", mark: "#3b82f6" },
  },
  shadow: "0 8px 28px rgba(0,0,0,0.6)",
};
