/** Holds a lock that all tabs share. Pages served over plain HTTP have no locks. */
export const acrossTabs = async <Result>(name: string, task: () => Promise<Result>) =>
  isSecureContext ? navigator.locks.request(name, task) : task();

export function watchOtherTabs(onStorageChange: () => void) {
  addEventListener("storage", onStorageChange);
  return () => removeEventListener("storage", onStorageChange);
}
