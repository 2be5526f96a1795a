export type { Colors, Tone } from "./colors";
export { getForegroundColor, type ForegroundColor } from "./foreground";
export { iconSizes, opacities, radii, shadows, sizes, spacing, type Spacing } from "./metrics";
export { fontFamilies, typography, type TextVariant } from "./typography";
export { useAppFonts } from "./useAppFonts";
export { useGutter, useIsWide } from "./useIsWide";
export { createThemedStyles, DarkSurface, useTheme } from "./useTheme";
