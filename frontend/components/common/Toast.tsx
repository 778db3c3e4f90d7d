import { useEffect } from "react";
import { AccessibilityInfo, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { create } from "zustand";
import type { Tone } from "@/theme/palettes";
import { Icon } from "./Icon";
import { toneIcons } from "./Notice";
import { Text } from "./Text";
import { useStyles } from "./Toast.styles";

const SHOWN_FOR = 4000;

const useToast = create<{ toast?: { message: string; tone: Tone } }>(() => ({}));

/** A passing word that something worked. What the user must act on belongs in a `Notice`. */
export function showToast(message: string, tone: Tone = "success") {
  useToast.setState({ toast: { message, tone } });
  AccessibilityInfo.announceForAccessibility(message);
}

export function ToastHost() {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { toast } = useToast();

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => useToast.setState({ toast: undefined }), SHOWN_FOR);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <View role="status" style={[styles.host, { top }]}>
      {toast && (
        <View style={styles.toast}>
          <Icon name={toneIcons[toast.tone]} tone={toast.tone} />
          <Text variant="label">{toast.message}</Text>
        </View>
      )}
    </View>
  );
}
