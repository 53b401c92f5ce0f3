import { COLORS } from "./colors";
import { convertToKebabCase } from "./css-variables";
import { MIN_TOUCH_TARGET, RADII, SCREEN_GUTTER } from "./scales";

const colorNames = Object.keys(COLORS.light).map(convertToKebabCase);

export const tailwindPreset = {
  theme: {
    colors: {
      transparent: "transparent",
      ...Object.fromEntries(colorNames.map((name) => [name, `rgb(var(--color-${name}) / <alpha-value>)`])),
    },
    extend: {
      borderRadius: Object.fromEntries(Object.entries(RADII).map(([name, radius]) => [name, `${radius}px`])),
      spacing: { gutter: `${SCREEN_GUTTER}px`, touch: `${MIN_TOUCH_TARGET}px` },
    },
  },
};
