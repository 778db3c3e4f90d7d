import "@/i18n/i18n";
import { useFonts } from "expo-font";
import { hide as hideSplash } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect, useLayoutEffect } from "react";
import { useColorScheme } from "react-native";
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
import { darkTheme, lightTheme } from "@/theme/palettes";
import { ThemeContext } from "@/theme/useTheme";
import { styles } from "./App.styles";

export function App({ client }: { client: ApiClient }) {
  const theme = useColorScheme() === "dark" ? darkTheme : lightTheme;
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
      style={[styles.root, { backgroundColor: theme.colors.page }]}
      onTouchEnd={noteActivity}
      onTouchCancel={noteActivity}
    >
      <SafeAreaProvider>
        <StatusBar style="auto" />
        <ThemeContext value={theme}>
          <CrashBoundary>
            <SessionGate>{canDraw && <RootNavigator />}</SessionGate>
            {signedIn && <IdleWarning />}
          </CrashBoundary>
        </ThemeContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
