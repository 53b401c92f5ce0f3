const ES_MODULE_PACKAGES = ["fractional-indexing", "tinyqueue"];

/** CommonJS builds that the preset would transform although Node runs them as they are. */
const PRECOMPILED_PATTERNS = [
  "/node_modules/expo-router/build/",
  "/node_modules/expo/virtual/streams",
  "/node_modules/react-native/Libraries/Renderer/implementations/",
  "/node_modules/react-native-(gesture-handler|safe-area-context|screens|svg)/lib/commonjs/.+\\.js$",
];

function createProject(platform, testMatch) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>", "<rootDir>/../../packages/tokens"],
    testMatch,
    setupFilesAfterEnv: ["<rootDir>/dev/testing/jest.setup.js"],
    moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1", "^@dev/(.*)$": "<rootDir>/dev/$1" },
    transform: { "\\.(mjs|[jt]sx?)$": ["<rootDir>/dev/testing/babel-transformer.js", { platform }] },
    transformIgnorePatterns: [
      ...preset.transformIgnorePatterns.map((pattern) =>
        pattern.replace("(?!(", `(?!(${ES_MODULE_PACKAGES.join("|")}|`),
      ),
      ...PRECOMPILED_PATTERNS,
    ],
    // A global lookup is slow in Jest's sandbox, and React and Drizzle read these in their inner loops.
    sandboxInjectedGlobals: ["Array", "Error", "Map", "Math", "Number", "Object", "Set", "String", "process"],
  };
}

module.exports = {
  // Screen tests (.tsx) run under both presets; other tests do not depend on the platform.
  projects: [createProject("ios", ["**/*.test.{ts,tsx}"]), createProject("android", ["**/*.test.tsx"])],
  // With an empty cache, the first screen test transforms most of the app.
  testTimeout: 300_000,
};
