import { NavigationContainer, type InitialState } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useEffect, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { ToastHost } from "@/components/common/Toast";
import { ConnectionBanner } from "@/components/connection/ConnectionBanner";
import { useSession } from "@/hooks/useSession";
import { isBrowser } from "@/services/platform";
import { useTheme } from "@/theme/useTheme";
import { forgetPlace, landingFor, mailedScreens, recallPlace, rememberPlace } from "./arrival";
import { authScreens } from "./authScreens";
import { LazyHome } from "./LazyHome";
import { linkingFor } from "./linking";
import { pathTo, placeIn, screensOf, stateAt } from "./links";
import { navigationRef } from "./navigate";
import { navigationTheme } from "./navigationTheme";
import { useStyles } from "./RootNavigator.styles";
import { ScreenStack } from "./ScreenStack";

const Root = createNativeStackNavigator();

/** Each sign-in and sign-out starts navigation afresh, so that no screen outlives its user. */
export function RootNavigator() {
  const styles = useStyles();
  const { me, endReason } = useSession();
  const userId = me?.user.id;

  const [visit, setVisit] = useState({ userId, atLaunch: true });
  if (visit.userId !== userId) setVisit({ userId, atLaunch: false });

  useEffect(() => recallPlace(), []);
  useEffect(() => {
    if (endReason === "by_hand") forgetPlace();
  }, [endReason]);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <Visit key={visit.userId} {...visit} />
      <ToastHost />
    </KeyboardAvoidingView>
  );
}

function landingState(userId: string | undefined): InitialState {
  const place = landingFor(userId);
  // React Navigation would carry the old URL's fragment, an invite's token, over to the new one.
  if (isBrowser) history.replaceState(null, "", pathTo(place));
  return stateAt(place, userId !== undefined);
}

function Visit({ userId, atLaunch }: { userId: string | undefined; atLaunch: boolean }) {
  const { t } = useTranslation();
  const theme = useTheme();
  const styles = useStyles();
  const signedIn = userId !== undefined;
  const [initialState] = useState(() => (atLaunch ? undefined : landingState(userId)));
  const linking = useMemo(() => linkingFor(signedIn, atLaunch), [signedIn, atLaunch]);
  const colours = useMemo(() => navigationTheme(theme), [theme]);
  const noteWhere = () => rememberPlace(placeIn(navigationRef.getRootState()), userId);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={colours}
      linking={linking}
      initialState={initialState}
      onReady={noteWhere}
      onStateChange={noteWhere}
      documentTitle={{
        formatter: ({ title } = {}) =>
          title ? t("common.documentTitle", { title }) : t("common.appName"),
      }}
    >
      <Root.Navigator screenOptions={{ headerShown: false }}>
        {signedIn && <Root.Screen name="Home" component={LazyHome} />}
        <Root.Screen name="Auth">
          {() => (
            <SafeAreaView style={styles.page}>
              <ConnectionBanner />
              <ScreenStack
                screens={authScreens}
                names={signedIn ? mailedScreens : screensOf("Auth")}
              />
            </SafeAreaView>
          )}
        </Root.Screen>
      </Root.Navigator>
    </NavigationContainer>
  );
}
