import { getDevicePushToken, prepareNotifications } from "../../platform/notifications";
import { api, unwrap } from "../api/client";
import { i18n } from "../i18n/i18n";
import { getSession, updateCurrentUser } from "../session/session";

const MAX_PUSH_TOKENS = 20;

let devicePushToken: string | null = null;

/** This device's token, once `registerForPushes` has read it. */
export function getRegisteredPushToken(): string | null {
  return devicePushToken;
}

/** Asks for permission on a phone, and stores the device's push token when it has one. */
export async function registerForPushes(): Promise<void> {
  await prepareNotifications(i18n.t("notifications:title"));
  const token = await getDevicePushToken();
  devicePushToken = token;
  if (!token || getSession()?.user.pushTokens.includes(token)) return;

  // The stored user may predate a token that another device added.
  const { pushTokens } = await unwrap(api.GET("/api/me"));
  const body = { pushTokens: [...new Set([...pushTokens, token])].slice(-MAX_PUSH_TOKENS) };
  await updateCurrentUser(await unwrap(api.PATCH("/api/me", { body })));
}
