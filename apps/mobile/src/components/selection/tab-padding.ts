import { SCREEN_GUTTER } from "@slowboat/tokens";

export const DEFAULT_TAB_PADDING = 11;
/** In order of preference. */
const TAB_PADDINGS = [DEFAULT_TAB_PADDING, 10, 12, 9, 13, 8, 14, 15, 16];
const MIN_VISIBLE_WIDTH = 14;
const MIN_HIDDEN_WIDTH = 12;

function hasClippedLabel(labelWidths: number[], stripWidth: number, padding: number): boolean {
  let visibleWidth = stripWidth - SCREEN_GUTTER;
  for (const labelWidth of labelWidths) {
    if (labelWidth - visibleWidth >= MIN_HIDDEN_WIDTH) return visibleWidth >= MIN_VISIBLE_WIDTH;
    visibleWidth -= labelWidth + 2 * padding;
  }
  return false;
}

/** Returns the horizontal padding at which the strip's edge clips a label, which shows that the strip scrolls. */
export function computeTabPadding(labelWidths: number[], stripWidth: number): number {
  return (
    TAB_PADDINGS.find((padding) => hasClippedLabel(labelWidths, stripWidth, padding)) ?? DEFAULT_TAB_PADDING
  );
}
