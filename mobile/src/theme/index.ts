export type { Tone } from "./colors";
export { getForegroundColor, type ForegroundColor } from "./foreground";
export { iconSizes, opacities, radii, shadows, sizes, spacing, type Spacing } from "./metrics";
export { typography, type TextVariant } from "./typography";
export { useAppFonts } from "./useAppFonts";
export { useGutter, useIsWide } from "./useIsWide";
export { createThemedStyles, DarkSurface, useTheme } from "./useTheme";
