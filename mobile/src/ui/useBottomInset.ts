import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useContext } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useIsWide } from "../theme";

interface BottomInset {
  /** The padding that keeps content clear of the home indicator. A tab bar already provides it. */
  padding: number;
  /** The distance from the bottom of the window to the padded content. */
  windowOffset: number;
}

export function useBottomInset(): BottomInset {
  const { bottom } = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const isWide = useIsWide();
  if (tabBarHeight === undefined || isWide) return { padding: bottom, windowOffset: bottom };
  return { padding: 0, windowOffset: tabBarHeight };
}
