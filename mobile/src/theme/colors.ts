export type Tone = "neutral" | "info" | "success" | "warning" | "danger";

interface ToneColors {
  background: string;
  text: string;
  /** Fill for marks that carry no text, such as coverage segments and dots. */
  solid: string;
}

const lightTones: Record<Tone, ToneColors> = {
  neutral: { background: "#F4F4F5", text: "#5F6673", solid: "#D4D4D8" },
  info: { background: "#DBEAFE", text: "#1E40AF", solid: "#0B5FD0" },
  success: { background: "#DCFCE7", text: "#166534", solid: "#86D6A2" },
  warning: { background: "#FEF3C7", text: "#92400E", solid: "#F59E0B" },
  danger: { background: "#FEE2E2", text: "#B91C1C", solid: "#DC2626" },
};

const darkTones: Record<Tone, ToneColors> = {
  neutral: { background: "#2A2A2E", text: "#B4B4BC", solid: "#3F3F46" },
  info: { background: "#12264A", text: "#93C5FD", solid: "#5B9DF5" },
  success: { background: "#0F2E1B", text: "#86EFAC", solid: "#2B7A4B" },
  warning: { background: "#3A2A08", text: "#FCD34D", solid: "#F59E0B" },
  danger: { background: "#3B1214", text: "#FCA5A5", solid: "#F05252" },
};

export const lightColors = {
  page: "#FFFFFF",
  card: "#FFFFFF",
  panel: "#F4F4F5",
  /** A surface that lies on `panel`, such as the selected segment. */
  raised: "#FFFFFF",
  /** Translucent, so that a neutral chip shows on `card` and on `panel`. */
  chip: "rgba(17, 17, 27, 0.06)",
  hover: "#F8F8F9",
  border: "#E5E7EB",
  fieldBorder: "#D4D7DD",
  text: "#111111",
  textSecondary: "#5F6673",
  textInverse: "#FFFFFF",
  brand: "#0B5FD0",
  onBrand: "#FFFFFF",
  link: "#0B5FD0",
  destructive: "#C81E1E",
  accent: "#C2410C",
  summary: "#111111",
  sidebar: "#0B0B0F",
  sidebarActive: "#0B1C36",
  scrim: "rgba(10, 10, 14, 0.5)",
  tones: lightTones,
};

export type Colors = typeof lightColors;

export const darkColors: Colors = {
  page: "#0A0A0A",
  card: "#141414",
  panel: "#1F1F22",
  raised: "#3A3A3F",
  chip: "rgba(255, 255, 255, 0.1)",
  hover: "#1A1A1C",
  border: "#2C2C2E",
  fieldBorder: "#3F3F46",
  text: "#FFFFFF",
  textSecondary: "#A1A1AA",
  textInverse: "#111111",
  brand: "#1A6BDB",
  onBrand: "#FFFFFF",
  link: "#7DB3FF",
  destructive: "#C81E1E",
  accent: "#FF6A00",
  summary: "#141414",
  sidebar: "#0B0B0F",
  sidebarActive: "#0B1C36",
  scrim: "rgba(0, 0, 0, 0.7)",
  tones: darkTones,
};
