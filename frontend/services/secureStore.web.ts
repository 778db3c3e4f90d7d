// Browsers have no secure store, so secrets last only as long as the page.
const secrets = new Map<string, string>();

export const secureStore = {
  read: async (name: string) => secrets.get(name) ?? null,
  write: async (name: string, value: string) => void secrets.set(name, value),
  remove: async (name: string) => void secrets.delete(name),
};
