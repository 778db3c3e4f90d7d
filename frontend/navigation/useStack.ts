import type { StackName } from "./routes";
import { authStack } from "./stacks/authStack";
import { tabStacks } from "./stacks/tabStacks";
import type { LoadedStack } from "./stackScreens";

/** A phone has every screen at hand. A browser fetches the tabs' script after its first page. */
export const useStack = (stack: StackName): LoadedStack => ({
  screens: stack === "Auth" ? authStack : tabStacks[stack],
});
