import { useEffect } from "react";
import { create } from "zustand";
import type { StackName } from "./routes";
import { authStack } from "./stacks/authStack";
import type { tabStacks } from "./stacks/tabStacks";
import type { LoadedStack } from "./stackScreens";

const useTabs = create<{ stacks?: typeof tabStacks; failed?: boolean }>(() => ({}));

// One script for all four tabs: Metro puts whatever two scripts share into the first page's.
async function loadTabs() {
  if (useTabs.getState().stacks) return;
  try {
    useTabs.setState({ stacks: (await import("./stacks/tabStacks")).tabStacks, failed: false });
  } catch {
    useTabs.setState({ failed: true });
  }
}

export function useStack(stack: StackName): LoadedStack {
  const { stacks, failed } = useTabs();
  useEffect(() => {
    if (stack !== "Auth") void loadTabs();
  }, [stack]);
  if (stack === "Auth") return { screens: authStack };
  return { screens: stacks?.[stack], retry: failed ? loadTabs : undefined };
}
