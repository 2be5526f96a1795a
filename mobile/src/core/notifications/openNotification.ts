import { createContext, useContext } from "react";

import type { NotificationLink } from "./push";

type OpenNotification = (link: NotificationLink) => void;

export const OpenNotificationContext = createContext<OpenNotification>(() => undefined);

/** Returns a function that marks a notification read and opens its record. */
export function useOpenNotification(): OpenNotification {
  return useContext(OpenNotificationContext);
}
