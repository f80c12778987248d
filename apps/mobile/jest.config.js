const UNTRANSPILED_PACKAGES = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "standard-navigation",
  "@shopify",
  "@gorhom",
  "uuid",
];

function createProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    // Loads CanvasKit, so that Skia produces real pixels in tests.
    testEnvironment: "@shopify/react-native-skia/jestEnv.js",
    testMatch: ["<rootDir>/src/**/__tests__/**/*.test.{ts,tsx}"],
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["@shopify/react-native-skia/jestSetup.js", "<rootDir>/test/setup.ts"],
    moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1", "^@test/(.*)$": "<rootDir>/test/$1" },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join("|")})`],
  };
}

module.exports = {
  projects: [
    createProject("ios"),
    createProject("android"),
    { displayName: "Config", testMatch: ["<rootDir>/__tests__/*.test.ts"] },
  ],
  testTimeout: 120_000,
  workerIdleMemoryLimit: "1GB",
};
