import { useWindowDimensions } from "react-native";

import { sizes, spacing } from "./metrics";

/** Returns true when the window is wide enough for the sidebar, tables and dialogs. */
export function useIsWide(breakpoint = sizes.wideBreakpoint): boolean {
  return useWindowDimensions().width >= breakpoint;
}

/** Returns the horizontal padding of a screen. */
export function useGutter(): number {
  return useIsWide() ? spacing.xxxl : spacing.lg;
}
