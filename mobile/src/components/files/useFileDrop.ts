import { useEffect, useEffectEvent, useState } from "react";

import { subscribeToFileDrops } from "../../platform/fileDrop";
import type { PickedFile } from "../../platform/pickers";

/** Receives the files that are dropped on the window. Returns true while one is dragged over it. */
export function useFileDrop(onDrop: (files: PickedFile[]) => void, isEnabled = true): boolean {
  const [isDragging, setIsDragging] = useState(false);
  const handleDrop = useEffectEvent(onDrop);
  useEffect(() => {
    if (!isEnabled) return undefined;
    return subscribeToFileDrops((files) => handleDrop(files), setIsDragging);
  }, [isEnabled]);
  return isDragging;
}
