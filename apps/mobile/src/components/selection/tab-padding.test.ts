import { computeTabPadding } from "./tab-padding";

const LABEL_WIDTHS = [61, 70, 84, 76, 42, 68];

test("keeps the default padding when the edge already clips a label", () => {
  expect(computeTabPadding(LABEL_WIDTHS, 320)).toBe(11);
});

test("reduces the padding when the edge falls between two labels", () => {
  expect(computeTabPadding(LABEL_WIDTHS, 390)).toBe(8);
});

test("increases the padding when a label ends at the edge", () => {
  expect(computeTabPadding(LABEL_WIDTHS, 375)).toBe(14);
});

test("keeps the default padding when every label fits", () => {
  expect(computeTabPadding(LABEL_WIDTHS, 768)).toBe(11);
});
