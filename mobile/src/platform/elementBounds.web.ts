import type { LayoutRectangle } from "react-native";

export function getElementBounds(element: unknown): LayoutRectangle | undefined {
  if (!(element instanceof HTMLElement)) return undefined;
  const { x, y, width, height } = element.getBoundingClientRect();
  return { x, y, width, height };
}
