import {
  CommonActions,
  createNavigationContainerRef,
  useNavigation,
  useRoute,
  type NavigationProp,
  type ParamListBase,
} from "@react-navigation/native";
import { screensOf, stackOf } from "./links";
import { tabs, type Params, type ScreenName, type StackName } from "./routes";

export const navigationRef = createNavigationContainerRef<ParamListBase>();

export type Target<Name extends ScreenName> =
  Record<never, never> extends Params<Name>
    ? [name: Name, params?: Params<Name>]
    : [name: Name, params: Params<Name>];

function stackInFront(): StackName {
  const root = navigationRef.getRootState();
  const { name, state } = root?.routes[root.index] ?? {};
  return name === "Auth" ? name : (tabs[state?.index ?? 0] ?? "SearchTab");
}

/** Opens any screen from anywhere. If it is already open further down its stack, it goes back to it. */
export function openScreen<Name extends ScreenName>(...target: Target<Name>) {
  const [name, params] = target;
  const open = CommonActions.navigate(name, params, { pop: true });
  if (screensOf(stackInFront()).includes(name)) return navigationRef.dispatch(open);

  const stack = stackOf(name) ?? "Auth";
  const home = navigationRef.getRootState()?.routes.find((route) => route.name === "Home")?.state;
  const started = home?.routes.find((route) => route.name === stack)?.state;
  const screen = { screen: name, params, pop: true, initial: false };
  if (home?.key && started?.key) {
    // Nested params would close that tab's screens without asking their `LeaveGuard`.
    navigationRef.dispatch({ ...CommonActions.navigate(stack), target: home.key });
    navigationRef.dispatch({ ...open, target: started.key });
  } else if (stack === "Auth") {
    navigationRef.dispatch(CommonActions.navigate(stack, screen));
  } else {
    const tab = { screen: stack, params: screen };
    navigationRef.dispatch(CommonActions.navigate("Home", tab, { pop: true }));
  }
}

/** The params of the surrounding screen, which must be `_name`. */
export function useParams<Name extends ScreenName>(_name: Name) {
  return (useRoute().params ?? {}) as Params<Name>;
}

/** Changes some of the surrounding screen's params, and so its URL. `undefined` removes one. */
export function useSetParams<Name extends ScreenName>(_name: Name) {
  const navigation = useNavigation<NavigationProp<ParamListBase>>();
  return (changes: Partial<Params<Name>>) => navigation.setParams(changes);
}

/** Returns a function that removes a param from every screen of the surrounding stack. */
export function useDropParam(param: string) {
  const navigation = useNavigation<NavigationProp<ParamListBase>>();
  return () => {
    for (const { key } of navigation.getState().routes) {
      navigation.dispatch({ ...CommonActions.setParams({ [param]: undefined }), source: key });
    }
  };
}
