import { MIN_TOUCH_TARGET, SCREEN_GUTTER, TYPOGRAPHY, type TypographyRole } from "@slowboat/tokens";

export const ICON_TILE_SIZE = 40;
export const CARD_PADDING = 12;
/** The distance from a card's left edge to its text. */
export const CARD_TEXT_INSET = ICON_TILE_SIZE + 2 * CARD_PADDING;
const TIME_COLUMN_WIDTH = 48;
const AVERAGE_GLYPH_WIDTH_EM = 0.54;

/**
 * Row heights are computed, not measured, so that the list can open on any day without rendering the
 * days before it. Components take their heights from here.
 */
export interface RowMetrics {
  timeColumnWidth: number;
  /** The number of characters that one line of an item's title holds. */
  titleLineLength: number;
  titleLineHeight: number;
  /** The number of characters that one line of a day's caption holds. */
  captionLineLength: number;
  captionLineHeight: number;
  badgeRowHeight: number;
  headingHeight: number;
  /** The height of a distance or a continuation. */
  annotationHeight: number;
  emptyDayHeight: number;
  emptyPlanHeight: number;
}

export function computeRowMetrics(listWidth: number, fontScale: number): RowMetrics {
  const getScale = (role: TypographyRole): number =>
    Math.min(fontScale, TYPOGRAPHY[role].maxFontSizeMultiplier);
  const getLineHeight = (role: TypographyRole): number =>
    Math.ceil(TYPOGRAPHY[role].lineHeight * getScale(role));
  const countGlyphs = (role: TypographyRole, width: number): number =>
    Math.floor(width / (TYPOGRAPHY[role].fontSize * getScale(role) * AVERAGE_GLYPH_WIDTH_EM));

  const timeColumnWidth = Math.ceil(TIME_COLUMN_WIDTH * getScale("badge"));
  const contentWidth = listWidth - 2 * SCREEN_GUTTER;
  const titleWidth = contentWidth - timeColumnWidth - CARD_TEXT_INSET - MIN_TOUCH_TARGET;
  const captionLineHeight = getLineHeight("caption");
  return {
    timeColumnWidth,
    titleLineLength: countGlyphs("subheading", titleWidth),
    titleLineHeight: getLineHeight("subheading"),
    captionLineLength: countGlyphs("caption", contentWidth),
    captionLineHeight,
    badgeRowHeight: getLineHeight("badge") + 12,
    headingHeight: Math.max(MIN_TOUCH_TARGET, getLineHeight("heading") + captionLineHeight) + 14,
    annotationHeight: captionLineHeight + 12,
    emptyDayHeight: captionLineHeight + 40,
    emptyPlanHeight: 4 * captionLineHeight + 150,
  };
}
