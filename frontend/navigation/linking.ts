import type { LinkingOptions, ParamListBase } from "@react-navigation/native";
import { createURL } from "expo-linking";
import { isBrowser } from "@/services/platform";
import { admit } from "./arrival";
import { pathTo, placeAt, placeIn, stateAt } from "./links";
import { navigationRef } from "./navigate";

export const linkingFor = (signedIn: boolean): LinkingOptions<ParamListBase> => ({
  prefixes: isBrowser ? [] : ["staydesk://", createURL("/")],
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
