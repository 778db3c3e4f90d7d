import { useEffect } from "react";
import { create } from "zustand";
import { tabs, type StackName } from "./routes";
import type { LoadedStack } from "./stackScreens";

const loaders = {
  Auth: async () => (await import("./stacks/authStack")).authStack,
  SearchTab: async () => (await import("./stacks/searchStack")).searchStack,
  ReservationsTab: async () => (await import("./stacks/reservationsStack")).reservationsStack,
  RequestsTab: async () => (await import("./stacks/requestsStack")).requestsStack,
  CompanyTab: async () => (await import("./stacks/companyStack")).companyStack,
};

const PREFETCH_DELAY = 500;
const NOT_LOADED: LoadedStack = {};

const useLoaded = create<Partial<Record<StackName, LoadedStack>>>(() => ({}));

async function load(stack: StackName) {
  if (useLoaded.getState()[stack]?.screens) return;
  try {
    useLoaded.setState({ [stack]: { screens: await loaders[stack]() } });
  } catch {
    useLoaded.setState({ [stack]: { retry: () => load(stack) } });
  }
}

/** Fetches a stack's script, then the other tabs', so that they open at once and work offline. */
export function useStack(stack: StackName): LoadedStack {
  useEffect(() => {
    const next = stack === "Auth" ? tabs.slice(0, 1) : tabs;
    void load(stack).then(() => setTimeout(() => next.forEach(load), PREFETCH_DELAY));
  }, [stack]);
  return useLoaded((loaded) => loaded[stack] ?? NOT_LOADED);
}
