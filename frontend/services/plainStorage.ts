import AsyncStorage from "@react-native-async-storage/async-storage";

/** Readable by whoever holds the device: for ids and times, never for names or tokens. */
export const plainStorage = {
  read: (name: string) => AsyncStorage.getItem(`staydesk.${name}`),
  write: (name: string, text: string) => AsyncStorage.setItem(`staydesk.${name}`, text),
  remove: (name: string) => AsyncStorage.removeItem(`staydesk.${name}`),
};
