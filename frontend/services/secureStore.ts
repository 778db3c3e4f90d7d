import * as SecureStore from "expo-secure-store";

const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureStore = {
  read: (name: string) => SecureStore.getItemAsync(name, OPTIONS),
  write: (name: string, value: string) => SecureStore.setItemAsync(name, value, OPTIONS),
  remove: (name: string) => SecureStore.deleteItemAsync(name, OPTIONS),
};
