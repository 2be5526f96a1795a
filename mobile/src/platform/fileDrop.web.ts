import type { PickedFile } from "./pickers";

function toPickedFile(file: File): PickedFile {
  return { uri: URL.createObjectURL(file), name: file.name, mimeType: file.type, size: file.size };
}

/** The whole window accepts the drop, since a near miss would replace the page with the file. */
export function subscribeToFileDrops(
  onDrop: (files: PickedFile[]) => void,
  onHoverChange: (isHovering: boolean) => void,
): () => void {
  const subscription = new AbortController();

  function addDragListener(
    type: "dragover" | "dragleave" | "drop",
    handle: (event: DragEvent) => void,
  ) {
    window.addEventListener(
      type,
      (event) => {
        event.preventDefault();
        handle(event);
      },
      { signal: subscription.signal },
    );
  }

  addDragListener("dragover", () => onHoverChange(true));
  addDragListener("dragleave", (event) => onHoverChange(event.relatedTarget !== null));
  addDragListener("drop", (event) => {
    onHoverChange(false);
    onDrop(Array.from(event.dataTransfer?.files ?? [], toPickedFile));
  });
  return () => subscription.abort();
}
