import "./hermesIntl";
import "react-native-gesture-handler/jestSetup";
import { configure } from "@testing-library/react-native";
import { AppState } from "react-native";
import "@/i18n/i18n";
import { device } from "./device";
import { listen } from "./nativeModules";

jest.mock(
  "@react-native-async-storage/async-storage",
  () => require("./nativeModules").asyncStorage
);
jest.mock("expo-secure-store", () => require("./nativeModules").secureStore);
jest.mock("expo-network", () => require("./nativeModules").network);
jest.mock("expo-crypto", () => require("./nativeModules").crypto);
jest.mock("expo-clipboard", () => require("./nativeModules").clipboard);
jest.mock("expo-sharing", () => require("./nativeModules").sharing);
jest.mock("expo-file-system", () => require("./nativeModules").fileSystem);
jest.mock("expo-constants", () => ({
  ...jest.requireActual("expo-constants"),
  __esModule: true,
  default: { expoConfig: require("@/app.config").default, executionEnvironment: "bare" },
}));
jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: require("react-native").View,
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock("expo-font", () => ({ useFonts: () => [true, null], isLoaded: () => true }));
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default
);

// FlashList draws only the rows that fit, and nothing has a size here.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: box(2000),
    measureFirstChildLayout: box(2000),
    measureItemLayout: box(100),
  };
});

configure({ asyncUtilTimeout: 10_000 });

beforeEach(() => {
  jest.useFakeTimers();
  device.reset();
  AppState.addEventListener = (event, listener) =>
    listen(event === "change" ? device.appStateListeners : new Set(), listener);
});
