import type { ExpoConfig } from "expo/config";
import { version } from "./package.json";

const identifier = process.env.APP_IDENTIFIER ?? "com.staydesk.app";
const buildNumber = process.env.APP_BUILD_NUMBER ?? "1";

const config: ExpoConfig = {
  name: "Staydesk",
  slug: "staydesk",
  version,
  scheme: "staydesk",
  icon: "./assets/icon.png",
  userInterfaceStyle: "automatic",
  ios: {
    bundleIdentifier: identifier,
    buildNumber,
    supportsTablet: true,
    // All encryption is the operating system's own.
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: identifier,
    versionCode: Number(buildNumber),
    adaptiveIcon: { foregroundImage: "./assets/adaptive-icon.png", backgroundColor: "#0a7ea4" },
    allowBackup: false,
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.ACCESS_WIFI_STATE",
    ],
    predictiveBackGestureEnabled: false,
  },
  web: { output: "single", favicon: "./assets/favicon.png", themeColor: "#0a7ea4", lang: "en" },
  plugins: [
    "@react-native-community/datetimepicker",
    "expo-font",
    "expo-web-browser",
    ["expo-secure-store", { faceIDPermission: false, configureAndroidBackup: false }],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash.png",
        imageWidth: 120,
        backgroundColor: "#f2f3f5",
        dark: { backgroundColor: "#111214" },
      },
    ],
  ],
  extra: { apiUrl: process.env.API_URL },
};

export default config;
