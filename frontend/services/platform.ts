import Constants from "expo-constants";
import { Platform } from "react-native";

export const isBrowser = Platform.OS === "web";

/** The `client` field of the calls that issue tokens. */
export const clientKind = isBrowser ? "web" : "phone";

/** Ends in `/api`. Without a setting, the web app talks to the server that sent it. */
export const apiUrl: string = Constants.expoConfig?.extra?.apiUrl ?? "/api";
