import type { LayoutRectangle } from "react-native";

/** The position of `_element` in a browser's window. A phone has none. */
export function getElementBounds(_element: unknown): LayoutRectangle | undefined {
  return undefined;
}
