/** The server's origin, without "/api". Expo inlines the variable at build time. */
export function getApiOrigin(): string {
  const origin = process.env.EXPO_PUBLIC_API_URL;
  if (!origin) throw new Error("EXPO_PUBLIC_API_URL was not set when the app was built.");
  return new URL(origin).origin;
}
