import type { BottomTabBarProps, BottomTabNavigatorProps } from "@react-navigation/bottom-tabs";
import { CommonActions } from "@react-navigation/native";
import { memo, useEffect, useMemo } from "react";
import { View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { ConnectionBanner } from "@/components/connection/ConnectionBanner";
import { useIsWide } from "@/hooks/useIsWide";
import { tabs } from "@/navigation/routes";
import { isBrowser } from "@/services/platform";
import { inIdleTime } from "@/utils/inIdleTime";
import { AppHeader } from "./AppHeader";
import { styles } from "./AppShell.styles";
import { AppShortcuts } from "./AppShortcuts";
import { TabBar } from "./TabBar";

type LayoutProps = Parameters<NonNullable<BottomTabNavigatorProps["layout"]>>[0];

const Top = memo(() => (
  <>
    <AppHeader />
    <ConnectionBanner />
    {isBrowser && <AppShortcuts />}
  </>
));

/** What surrounds the tabs. It stays in place while they change. */
export function AppShell({ state, navigation, children }: LayoutProps) {
  const wide = useIsWide();

  // Drawn ahead of their first visit, so that even that one is instant.
  const { dispatch } = navigation;
  useEffect(
    () => inIdleTime(tabs.map((tab) => () => dispatch(CommonActions.preload(tab)))),
    [dispatch]
  );

  const selected = state.index;
  const tabBar = useMemo(() => {
    function open(index: number) {
      const route = navigation.getState().routes[index];
      if (!route) return;
      // A stack answers this event, on its own tab, by going back to its first screen.
      const { emit } = navigation as BottomTabBarProps["navigation"];
      emit({ type: "tabPress", target: route.key, canPreventDefault: true });
      if (index !== selected) navigation.navigate(route.name);
    }
    return <TabBar selected={selected} onOpen={open} />;
  }, [navigation, selected]);

  return (
    <View style={[styles.fill, wide && styles.withSidebar]}>
      {wide && tabBar}
      <View style={styles.fill}>
        <Top />
        <SafeAreaView edges={wide ? ["right", "bottom"] : ["left", "right"]} style={styles.fill}>
          {children}
        </SafeAreaView>
      </View>
      {!wide && tabBar}
    </View>
  );
}
