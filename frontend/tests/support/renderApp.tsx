import { act, render } from "@testing-library/react-native";
import { Linking } from "react-native";
import { App } from "@/App";
import { storedMe, storedPresence, storedTokens } from "@/stores/session";
import { device } from "./device";
import { signedIn } from "./standIn/accounts";
import { createStandIn } from "./standIn/standIn";
import { people } from "./standIn/world";

/** Lets every answered call and stored value reach the screen. */
export const settle = () =>
  act(() => new Promise((resolve) => jest.requireActual("node:timers").setImmediate(resolve)));

/** Starts the app on whatever the device holds, as after a restart. `url` is a deep link's path. */
export async function launchApp(server, url) {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(url ? `staydesk:/${url}` : null);
  const view = render(<App client={server} />);
  await settle();
  return { server, unmount: view.unmount };
}

/** The whole app, through the real navigator, signed in as `user`, or signed out with `null`. */
export async function renderApp({ server = createStandIn(), user = people.agent, url } = {}) {
  if (user) {
    const { accessToken, refreshToken, ...me } = signedIn(server.world, user);
    await storedTokens.write({ accessToken, refreshToken });
    await storedMe.write(me);
    await storedPresence.write({ userId: user.id, activeAt: Date.now() });
  }
  return launchApp(server, url);
}

export async function setOnline(isConnected) {
  await act(async () => device.setConnected(isConnected));
  await settle();
}
