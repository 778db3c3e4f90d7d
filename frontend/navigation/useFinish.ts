import {
  StackActions,
  useNavigation,
  useRoute,
  type NavigationAction,
} from "@react-navigation/native";
import { openScreen, type Target } from "./navigate";
import type { ScreenName } from "./routes";

const FINISH = { ...StackActions.pop(), payload: { count: 1, finished: true } };

export const isFinish = ({ payload = {} }: NavigationAction) => "finished" in payload;

/**
 * Closes the surrounding screen because its work is done, so that a `LeaveGuard` does not ask.
 * By the end of a slow save the user may be elsewhere, and is then left there.
 */
export function useFinish() {
  const navigation = useNavigation();
  const { key } = useRoute();

  function finishScreen() {
    const stack = navigation.getState();
    if (!stack?.routes.some((route) => route.key === key)) return;
    navigation.dispatch({ ...FINISH, target: stack.key });
  }

  /** Opens another screen in its place, as a form does with the record that it made. */
  function replaceScreen<Name extends ScreenName>(...target: Target<Name>) {
    const wasInFront = navigation.isFocused();
    finishScreen();
    if (wasInFront) openScreen<Name>(...target);
  }

  return { finishScreen, replaceScreen };
}
