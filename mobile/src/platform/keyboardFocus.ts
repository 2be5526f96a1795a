/** Keyboard focus in a browser. A phone leaves it to the system, so these do nothing there. */

/** Returns a function that moves a lost focus back to the element that has it now. */
export function captureFocus(): () => void {
  return () => undefined;
}

/**
 * Returns the props with which a container lets the arrow keys move the focus between its
 * descendants that have `itemRole`. Up and Down move by `columnCount` items.
 */
export function createArrowKeyProps(_itemRole: string, _columnCount = 1): object {
  return {};
}
