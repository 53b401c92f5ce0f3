import { COLORS, type ColorScheme } from "./colors";

export function parseHexColor(hexColor: string): number[] {
  return [1, 3, 5].map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16));
}

export function convertToKebabCase(name: string): string {
  return name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
}

/** Returns the variables that the Tailwind preset's colours read, as space-separated RGB channels. */
export function createColorVariables(scheme: ColorScheme): Record<string, string> {
  return Object.fromEntries(
    Object.entries(COLORS[scheme]).map(([name, hexColor]) => [
      `--color-${convertToKebabCase(name)}`,
      parseHexColor(hexColor).join(" "),
    ]),
  );
}
