import { stackOf, type Place } from "./links";

/** The screens that a mailed link opens, whether or not somebody is signed in. */
export const mailedScreens = ["AcceptInvite", "ResetPassword"];

const HOME: Place = { name: "Search" };
const SIGN_IN: Place = { name: "SignIn" };

/** Where the last user was or, without `userId`, where a link asked to go before signing in. */
let wanted: { place: Place; userId?: string } | undefined;

const needsSignIn = ({ name }: Place) => stackOf(name) !== "Auth";

export function rememberPlace(place: Place | undefined, userId?: string) {
  if (place && needsSignIn(place)) wanted = { place, userId };
}

export function forgetPlace() {
  wanted = undefined;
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
