import { osName } from "expo-device";

// In this order, since each user agent also names the browsers after it.
const BROWSER_PATTERNS = {
  Edge: /Edg/,
  Firefox: /Firefox|FxiOS/,
  Chrome: /Chrome|CriOS/,
  Safari: /Safari/,
};

/** Identifies this browser in the list of signed-in devices: "Chrome · Windows". */
export function getDeviceName(): string {
  const browser = Object.entries(BROWSER_PATTERNS).find(([, pattern]) =>
    pattern.test(navigator.userAgent),
  );
  return [browser?.[0], osName].filter(Boolean).join(" · ");
}
