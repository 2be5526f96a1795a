import type { PickedFile } from "./pickers";

/** A phone has no drag and drop. Returns the function that unsubscribes. */
export function subscribeToFileDrops(
  _onDrop: (files: PickedFile[]) => void,
  _onHoverChange: (isHovering: boolean) => void,
): () => void {
  return () => undefined;
}
