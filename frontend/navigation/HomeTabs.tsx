import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useIsFocused } from "@react-navigation/native";
import { View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { ConnectionBanner } from "@/components/connection/ConnectionBanner";
import { AppHeader } from "@/components/layout/AppHeader";
import { AppShortcuts } from "@/components/layout/AppShortcuts";
import { TabBar } from "@/components/layout/TabBar";
import { useIsWide } from "@/hooks/useIsWide";
import { isBrowser } from "@/services/platform";
import { styles } from "./HomeTabs.styles";
import { tabs, type Tab } from "./routes";
import { ScreenStack } from "./ScreenStack";

const Tabs = createBottomTabNavigator();

export function HomeTabs() {
  const wide = useIsWide();
  return (
    <>
      <Tabs.Navigator
        backBehavior="history"
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={{ headerShown: false, tabBarPosition: wide ? "left" : "bottom" }}
      >
        {tabs.map((tab) => (
          <Tabs.Screen key={tab} name={tab}>
            {() => <TabPage tab={tab} />}
          </Tabs.Screen>
        ))}
      </Tabs.Navigator>
      {isBrowser && <AppShortcuts />}
    </>
  );
}

function TabPage({ tab }: { tab: Tab }) {
  const wide = useIsWide();
  const focused = useIsFocused();
  return (
    <View style={styles.page}>
      {focused && <AppHeader />}
      {focused && <ConnectionBanner />}
      <SafeAreaView edges={wide ? ["right", "bottom"] : ["left", "right"]} style={styles.page}>
        <ScreenStack stack={tab} />
      </SafeAreaView>
    </View>
  );
}
