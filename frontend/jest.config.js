const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ["<rootDir>/tests/**/*.test.{ts,tsx}"],
  setupFilesAfterEnv: ["<rootDir>/tests/support/setup.ts"],
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
  transformIgnorePatterns: [
    "/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|@shopify|standard-navigation))",
    "/node_modules/@react-native/babel-preset/",
  ],
});

module.exports = { projects: [project("ios"), project("android")], testTimeout: 30_000 };
