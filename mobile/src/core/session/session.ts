/** The signed-in account. It is stored on the device, so that the app starts without a network. */
import AsyncStorage from "@react-native-async-storage/async-storage";
import { createContext, useContext } from "react";
import { create } from "zustand";

import { deleteToken, readToken, writeToken } from "../../platform/tokenStorage";
import type { components } from "../api/schema";
import { setCompanyTimeZone } from "../format/dates";
import { i18n } from "../i18n/i18n";

export type CurrentUser = components["schemas"]["Profile"];

export interface Session {
  token: string;
  user: CurrentUser;
}

type EndReason = "signedOut" | "revoked";

const USER_STORAGE_KEY = "currentUser.v1";

export const useSessionStore = create<{ session: Session | null; endReason?: EndReason }>(() => ({
  session: null,
}));

export const CurrentUserContext = createContext<CurrentUser | null>(null);

export function useCurrentUser(): CurrentUser {
  const user = useContext(CurrentUserContext);
  if (!user) throw new Error("useCurrentUser was called outside CurrentUserContext");
  return user;
}

export function getSession(): Session | null {
  return useSessionStore.getState().session;
}

export function activateSession(session: Session): void {
  const { language, company } = session.user;
  setCompanyTimeZone(company.timeZone);
  if (i18n.language !== language) void i18n.changeLanguage(language);
  useSessionStore.setState({ session, endReason: undefined });
}

export async function readStoredSession(): Promise<Session | null> {
  const [token, userJson] = await Promise.all([
    readToken(),
    AsyncStorage.getItem(USER_STORAGE_KEY),
  ]);
  return token && userJson ? { token, user: JSON.parse(userJson) } : null;
}

export async function storeSession({ token, user }: Session): Promise<void> {
  await Promise.all([
    writeToken(token),
    AsyncStorage.setItem(USER_STORAGE_KEY, JSON.stringify(user)),
  ]);
}

export async function updateCurrentUser(user: CurrentUser): Promise<void> {
  const session = getSession();
  if (session?.user.id !== user.id || JSON.stringify(session.user) === JSON.stringify(user)) return;

  activateSession({ token: session.token, user });
  await storeSession({ token: session.token, user });
}

export async function endSession(endReason: EndReason): Promise<void> {
  const session = getSession();
  if (!session) return;

  useSessionStore.setState({ session: null, endReason });
  // Another browser tab may have stored a newer session.
  if ((await readToken()) === session.token) {
    await Promise.all([deleteToken(), AsyncStorage.removeItem(USER_STORAGE_KEY)]);
  }
}
