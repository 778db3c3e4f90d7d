import { create } from "zustand";

/** When each piece of data now on screen was loaded. Kept only offline, for the banner. */
export const useShownDataStore = create<{ loads: { at: number }[] }>(() => ({ loads: [] }));

/** Counts data as shown until the returned function is called. */
export function noteShownData(loadedAt: number) {
  const load = { at: loadedAt };
  useShownDataStore.setState(({ loads }) => ({ loads: [...loads, load] }));
  return () =>
    useShownDataStore.setState(({ loads }) => ({ loads: loads.filter((other) => other !== load) }));
}
