const LIGHT_COLORS = {
  "screen": "#FAF6EF",
  "surface": "#FFFFFF",
  "surfaceRaised": "#FFFFFF",
  "inset": "#F0EADF",
  "border": "#EAE2D4",
  "borderStrong": "#7E8A8C",
  "text": "#16262A",
  "textSecondary": "#57666A",
  "primary": "#0B6B66",
  "primaryPressed": "#08544F",
  "primarySubtle": "#E0F0ED",
  "onPrimary": "#FFFFFF",
  "accent": "#F2A33A",
  "onAccent": "#16262A",
  "success": "#177145",
  "successSubtle": "#E2F3E8",
  "warning": "#8A5207",
  "warningSubtle": "#FDEFD6",
  "danger": "#B3352A",
  "dangerSubtle": "#FCE7E3",
  "transport": "#2F76BE",
  "stay": "#7B5CC9",
  "food": "#D9552F",
  "activities": "#158A69",
  "shopping": "#B87A14",
  "other": "#738083",
  "mapLand": "#F1EADB",
  "mapWater": "#BFDFE0",
  "inverse": "#16262A",
  "onInverse": "#FFFFFF",
  "scrim": "#08181B",
  "onCover": "#FFFFFF"
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorName, string>;
export type ColorScheme = "light" | "dark";

const DARK_COLORS: Colors = {
  "screen": "#0F1719",
  "surface": "#182326",
  "surfaceRaised": "#2A393D",
  "inset": "#202D30",
  "border": "#283639",
  "borderStrong": "#728285",
  "text": "#ECF2F0",
  "textSecondary": "#A2B1B2",
  "primary": "#4CC2B7",
  "primaryPressed": "#72D2C9",
  "primarySubtle": "#173A39",
  "onPrimary": "#0B1A1A",
  "accent": "#F5B35A",
  "onAccent": "#16262A",
  "success": "#74D19E",
  "successSubtle": "#163526",
  "warning": "#F2BE72",
  "warningSubtle": "#3A2C14",
  "danger": "#F59A8E",
  "dangerSubtle": "#40201D",
  "transport": "#6FAEEB",
  "stay": "#AE96EE",
  "food": "#F28C6B",
  "activities": "#52C9A4",
  "shopping": "#E8B657",
  "other": "#9AA8AA",
  "mapLand": "#223033",
  "mapWater": "#12272E",
  "inverse": "#ECF2F0",
  "onInverse": "#16262A",
  "scrim": "#040B0C",
  "onCover": "#FFFFFF"
};

export const COLORS: Record<ColorScheme, Colors> = { light: LIGHT_COLORS, dark: DARK_COLORS };

/** Backgrounds for `onCover` initials, identical in both schemes. */
export const AVATAR_COLORS = ["#0B6B66", "#C14B29", "#2B6CB3", "#7B5CC9", "#96610B", "#B23A6F", "#3F7A2E", "#57666A"];
