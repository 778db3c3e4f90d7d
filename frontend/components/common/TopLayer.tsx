import { useLayoutEffect, type ReactNode } from "react";
import { Keyboard, Modal, Platform, StyleSheet, View } from "react-native";
import { FullWindowOverlay } from "react-native-screens";
import { useReducedMotion } from "@/hooks/useReducedMotion";
import { isBrowser } from "@/services/platform";

interface TopLayerProps {
  label: string;
  /** For Esc and Android's Back. */
  onClose: () => void;
  children: ReactNode;
}

function ModalLayer({ label, onClose, children }: TopLayerProps) {
  // Browsers fade it in from public/index.html: the Modal's own fade delays its focus trap.
  const still = useReducedMotion() || isBrowser;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      animationType={still ? "none" : "fade"}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}

/** On iOS, a Modal that closes with another on top of it stays behind, and takes every touch. */
function WindowLayer({ label, children }: TopLayerProps) {
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return (
    <FullWindowOverlay>
      <View
        aria-label={label}
        style={StyleSheet.absoluteFill}
        onStartShouldSetResponder={() => true}
      >
        {children}
      </View>
    </FullWindowOverlay>
  );
}

/** Draws above the whole app, for as long as it is mounted. */
export const TopLayer = Platform.OS === "ios" ? WindowLayer : ModalLayer;
