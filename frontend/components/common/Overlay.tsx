import { useEffect, useState, type ReactNode } from "react";
import {
  KeyboardAvoidingView,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { isBrowser } from "@/services/platform";
import { useStyles } from "./Overlay.styles";
import { TopLayer } from "./TopLayer";

interface OverlayProps {
  label: string;
  onClose: () => void;
  dimmed?: boolean;
  ignoresTapOutside?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The Modal does this too, but notes the opener only after a field inside has taken the focus. */
function useFocusReturn() {
  const [opener] = useState(() => (isBrowser ? document.activeElement : null));
  useEffect(() => {
    if (!opener || !(opener instanceof HTMLElement)) return;
    return () =>
      queueMicrotask(() => {
        if (document.activeElement === document.body) opener.focus();
      });
  }, [opener]);
}

/** The layer under dialogs and popovers. It keeps the focus, and closes on Esc, Back or a tap outside. */
export function Overlay(props: OverlayProps) {
  const { label, onClose, dimmed = true, ignoresTapOutside, style, children } = props;
  const styles = useStyles();
  useFocusReturn();
  return (
    <TopLayer label={label} onClose={onClose}>
      <View
        style={[StyleSheet.absoluteFill, dimmed && styles.dimmed]}
        onStartShouldSetResponder={() => true}
        onResponderRelease={ignoresTapOutside ? undefined : onClose}
      />
      <KeyboardAvoidingView behavior="padding" style={styles.layer}>
        <View style={[styles.layer, style]} onAccessibilityEscape={onClose}>
          {children}
        </View>
      </KeyboardAvoidingView>
    </TopLayer>
  );
}
