export const spacing = { none: 0, xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };

export type Spacing = keyof typeof spacing;

export const radii = { xs: 3, sm: 8, md: 12, lg: 20, pill: 999 };

export const sizes = {
  border: 1,
  focusBorder: 2,
  touchTarget: 44,
  control: 48,
  tile: 36,
  largeTile: 56,
  sidebarWidth: 240,
  dialogWidth: 560,
  narrowDialogWidth: 420,
  readingWidth: 760,
  searchWidth: 280,
  minPaneWidth: 440,
  minTitleWidth: 180,
  /** The window width, at a font scale of 1, that two short fields need side by side. */
  minFieldPairWidth: 340,
  wideBreakpoint: 1024,
  /** The window width that a table with six columns needs beside the sidebar. */
  denseTableBreakpoint: 1240,
};

export const iconSizes = { small: 14, medium: 18, control: 20, large: 22, huge: 28 };

export const opacities = {
  /** For a hidden input: iOS gives a view below 0.01 neither touches nor VoiceOver focus. */
  invisible: 0.02,
  pressed: 0.7,
  disabled: 0.45,
};

export const shadows = {
  raised: "0 1px 3px rgba(0, 0, 0, 0.14)",
  footer: "0 -3px 10px 3px rgba(0, 0, 0, 0.1)",
  overlay: "0 12px 40px rgba(0, 0, 0, 0.22)",
};
