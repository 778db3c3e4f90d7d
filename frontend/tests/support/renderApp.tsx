import { render } from "@testing-library/react-native";
import { Linking } from "react-native";
import { App } from "@/App";
import { storedMe, storedPresence, storedTokens } from "@/stores/session";
import { settle } from "./settle";
import { signedIn } from "./standIn/accounts";
import { createStandIn } from "./standIn/standIn";
import { people } from "./standIn/world";

export { setOnline, settle } from "./settle";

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
