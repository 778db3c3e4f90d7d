import { signOnReturns } from "@staydesk/domain/accounts/signOnEndpoints";
import { openAuthSessionAsync } from "expo-web-browser";
import { secureStore } from "./secureStore";

/** Outlives the app, which Android may end while the browser is in front. */
export const signOnStorage = secureStore;

/** Resolves to the link that the page came back with, if the browser reports one. */
export async function openSignOnPage(url: string): Promise<string | undefined> {
  const result = await openAuthSessionAsync(url, signOnReturns.phone);
  return result.type === "success" ? result.url : undefined;
}
