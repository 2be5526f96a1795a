import type { Colors, Tone } from "./colors";

export type ForegroundColor =
  Tone | "primary" | "secondary" | "inverse" | "onBrand" | "link" | "accent";

/** Resolves the colour name of a text or an icon. */
export function getForegroundColor(colors: Colors, name: ForegroundColor): string {
  switch (name) {
    case "primary":
      return colors.text;
    case "secondary":
      return colors.textSecondary;
    case "inverse":
      return colors.textInverse;
    case "onBrand":
    case "link":
    case "accent":
      return colors[name];
    default:
      return colors.tones[name].text;
  }
}
