import { AppState } from "react-native";

export const isInForeground = () => AppState.currentState !== "background";

/** Calls back when the app, or its browser tab, is in front again. */
export function watchResume(onResume: () => void) {
  const subscription = AppState.addEventListener("change", (state) => {
    if (state === "active") onResume();
  });
  return () => subscription.remove();
}
