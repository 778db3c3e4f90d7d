import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { AppShell } from "@/components/layout/AppShell";
import { TwoStepGate } from "@/screens/account/TwoStepGate";
import { isBrowser } from "@/services/platform";
import { screensOf } from "./links";
import { tabs, type Tab } from "./routes";
import { ScreenStack } from "./ScreenStack";
import { tabScreens } from "./tabScreens";

const Tabs = createBottomTabNavigator<Record<Tab, undefined>>();

function TabStack({ route }: { route: { name: Tab } }) {
  return <ScreenStack screens={tabScreens} names={screensOf(route.name)} />;
}

/** Everything behind the sign-in. The shell draws the header and the tab bar, once for all tabs. */
export function Home() {
  return (
    <TwoStepGate>
      <Tabs.Navigator
        backBehavior={isBrowser ? "fullHistory" : "history"}
        layout={(props) => <AppShell {...props} />}
        tabBar={() => null}
        screenOptions={{ headerShown: false }}
      >
        {tabs.map((tab) => (
          <Tabs.Screen key={tab} name={tab} component={TabStack} />
        ))}
      </Tabs.Navigator>
    </TwoStepGate>
  );
}
