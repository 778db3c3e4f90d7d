import type { LinkingOptions, ParamListBase } from "@react-navigation/native";
import { createURL } from "expo-linking";
import { isBrowser } from "@/services/platform";
import { admit } from "./arrival";
import { pathTo, placeAt, placeIn, stateAt } from "./links";
import { navigationRef } from "./navigate";

export const linkingFor = (
  signedIn: boolean,
  atLaunch: boolean
): LinkingOptions<ParamListBase> => ({
  prefixes: isBrowser ? [] : ["staydesk://", createURL("/")],
  // A phone reports the link that launched the app for as long as it runs.
  ...(!atLaunch && { getInitialURL: () => null }),
  getStateFromPath(path) {
    const place = placeAt(isBrowser ? path + location.hash : path);
    // A phone's link that leads nowhere, or to a sign-on that has finished, changes nothing.
    const admitted = admit(place, signedIn);
    const ignored = !isBrowser && navigationRef.isReady() && admitted !== place;
    return ignored ? undefined : stateAt(admitted, signedIn);
  },
  getPathFromState(state) {
    const place = placeIn(state);
    return place ? pathTo(place) : "/";
  },
});
