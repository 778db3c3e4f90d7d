import { AppState } from "react-native";

const networkListeners = new Set();
const appStateListeners = new Set();

/** The phone that the mocked native modules stand on. It keeps its storage across a relaunch. */
export const device = {
  secureStore: new Map(),
  storage: new Map(),
  files: new Map(),
  /** The URIs handed to the share sheet. */
  shared: [],
  clipboard: "",
  isConnected: true,
  networkListeners,
  appStateListeners,

  setConnected(isConnected) {
    device.isConnected = isConnected;
    networkListeners.forEach((listener) => listener({ isConnected }));
  },

  setAppState(state) {
    AppState.currentState = state;
    appStateListeners.forEach((listener) => listener(state));
  },

  reset() {
    [device.secureStore, device.storage, device.files].forEach((map) => map.clear());
    Object.assign(device, { shared: [], clipboard: "", isConnected: true });
    AppState.currentState = "active";
  },
};

/** All that whoever holds the device could read outside the secure store. */
export const readableStorage = () =>
  [...device.storage.values()].map((text) => text + Buffer.from(text, "base64")).join();
