export const profile = {
  title: "Profile",
  preferences: "Preferences",
  defaultCurrency: "Default currency",
  appearance: "Appearance",
  appearances: { system: "System", light: "Light", dark: "Dark" },
} as const;
