import { useEffect, useState } from "react";
import { Keyboard, Platform } from "react-native";

// Android announces the keyboard only once it has moved.
const TENSE = Platform.OS === "ios" ? "Will" : "Did";

export function useKeyboardShown() {
  const [shown, setShown] = useState(false);
  useEffect(() => {
    const listeners = [
      Keyboard.addListener(`keyboard${TENSE}Show`, () => setShown(true)),
      Keyboard.addListener(`keyboard${TENSE}Hide`, () => setShown(false)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  return shown;
}
