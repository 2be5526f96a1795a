/** Operations on the browser's page. A phone has no page, so they do nothing there. */

export function setDocumentLanguage(_language: string): void {}

/** Forgets the current URL, so that the navigator starts at the first tab when it next mounts. */
export function resetLocation(): void {}

/** Makes the browser ask before it closes or reloads the page. Returns the function that stops it. */
export function confirmBeforeUnload(): () => void {
  return () => undefined;
}

export function setTooltip(_element: unknown, _text: string): void {}
