import "@/i18n/i18n";
import { useFonts } from "expo-font";
import { hide as hideSplash } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect, useLayoutEffect } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import type { ApiClient } from "@/api/apiClient";
import { CrashBoundary } from "@/components/connection/CrashBoundary";
import { IdleWarning } from "@/components/connection/IdleWarning";
import { SessionGate } from "@/components/connection/SessionGate";
import { useSession } from "@/hooks/useSession";
import { RootNavigator } from "@/navigation/RootNavigator";
import { isBrowser } from "@/services/platform";
import { noteActivity } from "@/stores/activity";
import { startApp } from "@/stores/lifecycle";
import { fontAssets } from "@/theme/fonts";
import { useStyles } from "./App.styles";

export function App({ client }: { client: ApiClient }) {
  const styles = useStyles();
  const { signedIn } = useSession();
  const [fontsLoaded, fontError] = useFonts(fontAssets);
  // A browser swaps the font in when it arrives. A phone would keep the one it first drew with.
  const canDraw = isBrowser || fontsLoaded || fontError !== null;

  // Before the effects of the children, which call the server.
  useLayoutEffect(() => startApp(client), [client]);

  useEffect(() => {
    if (canDraw) hideSplash();
  }, [canDraw]);

  return (
    <GestureHandlerRootView
      style={styles.root}
      onTouchEnd={noteActivity}
      onTouchCancel={noteActivity}
    >
      <SafeAreaProvider>
        <StatusBar style="auto" />
        <CrashBoundary>
          <SessionGate>{canDraw && <RootNavigator />}</SessionGate>
          {signedIn && <IdleWarning />}
        </CrashBoundary>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
