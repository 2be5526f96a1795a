/** The server's origin, without "/api". In production the server also serves the web app. */
export function getApiOrigin(): string {
  return new URL(process.env.EXPO_PUBLIC_WEB_API_URL || window.location.origin).origin;
}
