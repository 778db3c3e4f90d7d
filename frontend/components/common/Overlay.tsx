import type { ReactNode } from "react";
import {
  KeyboardAvoidingView,
  Modal,
  Platform,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { useReducedMotion } from "@/hooks/useReducedMotion";
import { useStyles } from "./Overlay.styles";

interface OverlayProps {
  label: string;
  onClose: () => void;
  dimmed?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The layer under dialogs and popovers. It keeps the focus, and closes on Esc, Back or a tap outside. */
export function Overlay({ label, onClose, dimmed = true, style, children }: OverlayProps) {
  const styles = useStyles();
  // Browsers fade it in from public/index.html: the Modal's own fade delays its focus trap.
  const still = useReducedMotion() || Platform.OS === "web";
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
