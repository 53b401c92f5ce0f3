/** One font file per weight, because Android does not synthesize weights of a bundled font. */
export const FONT_FAMILIES = {
  500: "PlusJakartaSans_500Medium",
  600: "PlusJakartaSans_600SemiBold",
  700: "PlusJakartaSans_700Bold",
  800: "PlusJakartaSans_800ExtraBold",
} as const;

export const TYPOGRAPHY = {
  display: { fontSize: 32, lineHeight: 40, fontWeight: 800, letterSpacing: -0.8, maxFontSizeMultiplier: 1.4 },
  title: { fontSize: 24, lineHeight: 31, fontWeight: 800, letterSpacing: -0.4, maxFontSizeMultiplier: 1.5 },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: 700, letterSpacing: -0.2, maxFontSizeMultiplier: 1.6 },
  subheading: { fontSize: 15, lineHeight: 21, fontWeight: 700, maxFontSizeMultiplier: 1.8 },
  body: { fontSize: 15, lineHeight: 23, fontWeight: 500, maxFontSizeMultiplier: 2 },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: 500, maxFontSizeMultiplier: 2 },
  badge: { fontSize: 12, lineHeight: 16, fontWeight: 700, maxFontSizeMultiplier: 1.5 },
  tab: { fontSize: 11, lineHeight: 16, fontWeight: 600, letterSpacing: -0.2, maxFontSizeMultiplier: 1.5 },
  label: { fontSize: 11, lineHeight: 15, fontWeight: 700, letterSpacing: 0.6, maxFontSizeMultiplier: 1.6 },
} as const;

export type FontWeight = keyof typeof FONT_FAMILIES;
export type TypographyRole = keyof typeof TYPOGRAPHY;
