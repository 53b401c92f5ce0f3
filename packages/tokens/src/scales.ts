export const SCREEN_GUTTER = 16;
export const MIN_TOUCH_TARGET = 44;
export const RADII = { tile: 12, control: 14, card: 18, sheet: 24, pill: 999 } as const;
export const MOTION_DURATION_MS = { fast: 120, base: 200, slow: 300 } as const;
