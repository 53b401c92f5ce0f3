const ES_MODULE_PACKAGES = ["fractional-indexing", "tinyqueue"];

function createProject(platform, testMatch) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>", "<rootDir>/../../packages/tokens"],
    testMatch,
    setupFilesAfterEnv: ["<rootDir>/dev/testing/jest.setup.js"],
    moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1", "^@dev/(.*)$": "<rootDir>/dev/$1" },
    transform: { "\\.mjs$": preset.transform["\\.[jt]sx?$"] },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace("(?!(", `(?!(${ES_MODULE_PACKAGES.join("|")}|`),
    ),
  };
}

module.exports = {
  // Screen tests (.tsx) run under both presets; other tests do not depend on the platform.
  projects: [createProject("ios", ["**/*.test.{ts,tsx}"]), createProject("android", ["**/*.test.tsx"])],
  // With an empty cache, the first screen test transforms most of the app.
  testTimeout: 300_000,
  workerIdleMemoryLimit: "1500MB",
};
