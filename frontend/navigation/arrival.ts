import { z } from "zod";
import { plainStorage } from "@/services/plainStorage";
import { isBrowser } from "@/services/platform";
import { storedValue } from "@/services/storedValue";
import { pathTo, placeAt, stackOf, type Place } from "./links";

/** The screens that a mailed link opens, whether or not somebody is signed in. */
export const mailedScreens = ["AcceptInvite", "ResetPassword"];

const HOME: Place = { name: "Search" };
const SIGN_IN: Place = { name: "SignIn" };

/** Where the last user was or, without `userId`, where a link asked to go before signing in. */
let wanted: { place: Place; userId?: string } | undefined;

/** A phone ends the app while it is idle, so the last user's place is also kept on the device. */
const lastPlace = storedValue(
  plainStorage,
  "place",
  z.object({ path: z.string(), userId: z.string() })
);

const needsSignIn = ({ name }: Place) => stackOf(name) !== "Auth";

export function rememberPlace(place: Place | undefined, userId?: string) {
  if (!place || !needsSignIn(place)) return;
  wanted = { place, userId };
  if (isBrowser || !userId) return;
  // What was typed into a search box may be a name.
  const path = pathTo({ name: place.name, params: { ...place.params, q: undefined } });
  void Promise.allSettled([lastPlace.write({ path, userId })]);
}

/** Picks up the place of the last launch, until the returned function is called. */
export function recallPlace() {
  void lastPlace.read().then((last) => {
    const place = last && placeAt(last.path);
    if (place) wanted ??= { place, userId: last.userId };
  });
  return () => void (wanted = undefined);
}

export function forgetPlace() {
  wanted = undefined;
  void Promise.allSettled([lastPlace.remove()]);
}

/** Where a link leads. One that needs a sign-in is kept until there is one. */
export function admit(place: Place | undefined, signedIn: boolean): Place {
  if (signedIn) {
    return place && (needsSignIn(place) || mailedScreens.includes(place.name)) ? place : HOME;
  }
  rememberPlace(place);
  return place && !needsSignIn(place) ? place : SIGN_IN;
}

/** Where the app goes when `userId` signs in, or, without one, when somebody signs out. */
export function landingFor(userId: string | undefined): Place {
  if (!userId) return SIGN_IN;
  return wanted && (wanted.userId ?? userId) === userId ? wanted.place : HOME;
}
