import { useEffect, useState, type ReactNode } from "react";
import {
  KeyboardAvoidingView,
  Modal,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { useReducedMotion } from "@/hooks/useReducedMotion";
import { isBrowser } from "@/services/platform";
import { useStyles } from "./Overlay.styles";

interface OverlayProps {
  label: string;
  onClose: () => void;
  dimmed?: boolean;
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
export function Overlay({ label, onClose, dimmed = true, style, children }: OverlayProps) {
  const styles = useStyles();
  useFocusReturn();
  // Browsers fade it in from public/index.html: the Modal's own fade delays its focus trap.
  const still = useReducedMotion() || isBrowser;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={["portrait", "landscape"]}
      aria-label={label}
      animationType={still ? "none" : "fade"}
      onRequestClose={onClose}
    >
      <View
        style={[StyleSheet.absoluteFill, dimmed && styles.dimmed]}
        onStartShouldSetResponder={() => true}
        onResponderRelease={onClose}
      />
      <KeyboardAvoidingView behavior="padding" style={styles.layer}>
        <View style={[styles.layer, style]} onAccessibilityEscape={onClose}>
          {children}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
