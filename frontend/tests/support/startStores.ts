import { act } from "@testing-library/react-native";
import { startApp } from "@/stores/lifecycle";
import { beginSession, resumeSession } from "@/stores/signIn";
import { settle } from "./settle";
import { signedIn } from "./standIn/accounts";
import { createStandIn } from "./standIn/standIn";
import { people } from "./standIn/world";

let stop;

afterEach(() => act(async () => stop?.()));

export async function signInAs(server, person) {
  await act(() => beginSession(signedIn(server.world, person)));
  await settle();
}

/** Loses everything in memory, and starts again from what the device holds. */
export async function restartStores(server) {
  stop?.();
  stop = startApp(server);
  await resumeSession();
  await settle();
}

/** The app without its screens, signed in as the agent. It gives the stand-in. */
export async function startStores() {
  const server = createStandIn();
  await restartStores(server);
  await signInAs(server, people.agent);
  return server;
}
