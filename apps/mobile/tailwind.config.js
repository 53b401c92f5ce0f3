const { tailwindPreset } = require("@slowboat/tokens/tailwind-preset");

module.exports = {
  content: { relative: true, files: ["./src/**/*.{ts,tsx}", "./dev/{browser,panel,stand-ins}/**/*.tsx"] },
  presets: [require("nativewind/preset"), tailwindPreset],
  // NativeWind throws at load with the default, "media". Colours change through variables, not dark: variants.
  darkMode: "class",
};
