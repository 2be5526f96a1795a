import type { KeyboardEvent } from "react";

export function captureFocus(): () => void {
  const element = document.activeElement;
  return () => {
    const isFocusLost = document.activeElement === document.body;
    if (isFocusLost && element instanceof HTMLElement) element.focus({ preventScroll: true });
  };
}

export function createArrowKeyProps(itemRole: string, columnCount = 1): object {
  const verticalOffsets = { ArrowUp: -columnCount, ArrowDown: columnCount };
  const allOffsets = { ...verticalOffsets, ArrowLeft: -1, ArrowRight: 1 };

  // A text input stops the event from bubbling, so this listens in the capture phase.
  function onKeyDownCapture(event: KeyboardEvent<HTMLElement>): void {
    const isTextInput = event.target instanceof HTMLInputElement;
    const offsets: Partial<Record<string, number>> = isTextInput ? verticalOffsets : allOffsets;
    const offset = offsets[event.key];
    if (offset === undefined || event.altKey || event.metaKey) return;
    event.preventDefault();

    const selector = `[role="${itemRole}"]:not([aria-disabled="true"])`;
    const items = Array.from(event.currentTarget.querySelectorAll<HTMLElement>(selector));
    const focusedIndex = items.findIndex((item) => item === event.target);
    const entryItem = items.find((item) => item.ariaChecked === "true") ?? items[0];
    (focusedIndex === -1 ? entryItem : items[focusedIndex + offset])?.focus();
  }

  return { onKeyDownCapture };
}
