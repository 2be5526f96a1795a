import type { TextStyle } from "react-native";

/** Android does not synthesise weights for a bundled font, so each weight is its own family. */
export const fontFamilies = {
  regular: "PlusJakartaSans_400Regular",
  medium: "PlusJakartaSans_500Medium",
  semibold: "PlusJakartaSans_600SemiBold",
  bold: "PlusJakartaSans_700Bold",
};

const { regular, medium, semibold, bold } = fontFamilies;

export const typography = {
  hero: { fontFamily: bold, fontSize: 56, lineHeight: 68, letterSpacing: -1.5 },
  display: { fontFamily: bold, fontSize: 32, lineHeight: 40, letterSpacing: -0.3 },
  title: { fontFamily: bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.2 },
  heading: { fontFamily: bold, fontSize: 20, lineHeight: 26 },
  subheading: { fontFamily: bold, fontSize: 16, lineHeight: 22 },
  input: { fontFamily: regular, fontSize: 16 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: semibold, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 18, letterSpacing: 0.15 },
  captionStrong: { fontFamily: semibold, fontSize: 13, lineHeight: 18, letterSpacing: 0.15 },
  small: { fontFamily: semibold, fontSize: 12, lineHeight: 16, letterSpacing: 0.15 },
  tiny: { fontFamily: medium, fontSize: 11, lineHeight: 14 },
  label: {
    fontFamily: semibold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 0.9,
    textTransform: "uppercase",
  },
  wordmark: {
    fontFamily: bold,
    fontSize: 16,
    lineHeight: 20,
    letterSpacing: 1.4,
    textTransform: "uppercase",
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
