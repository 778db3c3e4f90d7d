// Behind UTC, where a date that is read as an instant falls on the day before.
process.env.TZ = "America/Los_Angeles";

const project = (platform, ...skippedFolders) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ["<rootDir>/tests/**/*.test.{ts,tsx}"],
  testPathIgnorePatterns: skippedFolders.map((folder) => `<rootDir>/tests/${folder}/`),
  setupFilesAfterEnv: ["<rootDir>/tests/support/setup.ts"],
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
  transformIgnorePatterns: [
    "/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|@shopify|standard-navigation))",
    "/node_modules/@react-native/babel-preset/",
  ],
  // Time passes only when a test waits, so neither the date nor the machine's speed can matter.
  fakeTimers: { enableGlobally: true, now: Date.parse("2027-03-10T18:00:00Z") },
});

module.exports = {
  // What draws nothing runs the same code on both platforms.
  projects: [project("ios"), project("android", "api", "hooks", "navigation", "stores", "utils")],
  // For a test that hangs. The first in a file may have to compile much of React Native.
  testTimeout: 240_000,
  // The default keeps a core free, which is half of a small machine.
  maxWorkers: "100%",
};
