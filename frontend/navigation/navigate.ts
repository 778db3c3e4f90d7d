import {
  CommonActions,
  createNavigationContainerRef,
  StackActions,
  useNavigation,
  useRoute,
  type NavigationAction,
  type NavigationProp,
  type ParamListBase,
} from "@react-navigation/native";
import { screensOf, stackOf } from "./links";
import { tabs, type Params, type ScreenName, type StackName } from "./routes";

export const navigationRef = createNavigationContainerRef<ParamListBase>();

type Target<Name extends ScreenName> =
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
  const stack = stackOf(name);
  const screen = { screen: name, params, pop: true, initial: false };
  if (screensOf(stackInFront()).includes(name)) {
    navigationRef.dispatch(CommonActions.navigate(name, params, { pop: true }));
  } else if (stack === "Auth") {
    navigationRef.dispatch(CommonActions.navigate(stack, screen));
  } else {
    const tab = { screen: stack, params: screen };
    navigationRef.dispatch(CommonActions.navigate("Home", tab, { pop: true }));
  }
}

/** Closes the screen in front because its work is done, so that a `LeaveGuard` does not ask. */
export function finishScreen() {
  navigationRef.dispatch({ ...StackActions.pop(), payload: { count: 1, finished: true } });
}

export const isFinish = ({ payload = {} }: NavigationAction) => "finished" in payload;

/** Finishes the screen in front and opens another, as a form does with the record that it made. */
export function replaceScreen<Name extends ScreenName>(...target: Target<Name>) {
  finishScreen();
  openScreen<Name>(...target);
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
