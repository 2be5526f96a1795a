export function setDocumentLanguage(language: string): void {
  document.documentElement.lang = language;
}

export function resetLocation(): void {
  window.history.replaceState(null, "", "/");
}

export function confirmBeforeUnload(): () => void {
  const preventUnload = (event: Event): void => event.preventDefault();
  window.addEventListener("beforeunload", preventUnload);
  return () => window.removeEventListener("beforeunload", preventUnload);
}

/** Shows `text` on hover. react-native-web does not forward the `title` attribute. */
export function setTooltip(element: unknown, text: string): void {
  if (element instanceof HTMLElement) element.title = text;
}
