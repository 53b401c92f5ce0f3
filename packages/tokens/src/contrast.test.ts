import { AVATAR_COLORS, COLORS, parseHexColor } from ".";

function computeLuminance(hexColor) {
  const [red, green, blue] = parseHexColor(hexColor)
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrastRatio(foreground, background) {
  const luminances = [computeLuminance(foreground), computeLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const combinePairs = (foregrounds, backgrounds) =>
  foregrounds.flatMap((foreground) => backgrounds.map((background) => [foreground, background]));

const TEXT_PAIRS = [
  ...combinePairs(
    ["text", "textSecondary"],
    ["screen", "surface", "surfaceRaised", "inset", "primarySubtle"],
  ),
  ...combinePairs(["primary", "success", "warning", "danger"], ["screen", "surface"]),
  ...["primary", "success", "warning", "danger"].map((name) => [name, `${name}Subtle`]),
  ...combinePairs(["onPrimary"], ["primary", "primaryPressed"]),
  ["onAccent", "accent"],
  ["onInverse", "inverse"],
  ["onCover", "scrim"],
];

const GRAPHIC_PAIRS = combinePairs(
  ["borderStrong", "transport", "stay", "food", "activities", "shopping", "other"],
  ["surface"],
);

test("computes a ratio of 21 for black on white", () => {
  expect(computeContrastRatio("#000000", "#FFFFFF")).toBe(21);
});

describe.each(Object.entries(COLORS))("%s scheme", (_scheme, colors) => {
  test.each(TEXT_PAIRS)("%s text on %s meets WCAG AA", (foreground, background) => {
    expect(computeContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(GRAPHIC_PAIRS)("%s graphics on %s meet WCAG AA", (foreground, background) => {
    expect(computeContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(3);
  });
});

test.each(AVATAR_COLORS)("initials on avatar colour %s meet WCAG AA", (background) => {
  expect(computeContrastRatio(COLORS.light.onCover, background)).toBeGreaterThanOrEqual(4.5);
});
