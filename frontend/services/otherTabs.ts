// A phone runs one copy of the app, so there is nobody to wait for or hear from.

export const acrossTabs = <Result>(_name: string, task: () => Promise<Result>) => task();

export const watchOtherTabs = (_onStorageChange: () => void) => () => {};
