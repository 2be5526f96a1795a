import type { LayoutRectangle } from "react-native";

export function getElementBounds(element: unknown): LayoutRectangle | undefined {
  return element instanceof HTMLElement ? element.getBoundingClientRect() : undefined;
}
