import { useQuery } from "@tanstack/react-query";

import {
  getNotificationPermission,
  requestNotificationPermission,
} from "../../platform/notifications";
import type { NotificationPermission } from "../../platform/systemNotification";

interface PermissionState {
  permission: NotificationPermission | undefined;
  requestPermission: () => Promise<void>;
}

/** The system's permission, read again whenever the user returns from the system settings. */
export function useNotificationPermission(): PermissionState {
  const { data: permission, refetch } = useQuery({
    queryKey: ["notificationPermission"],
    queryFn: getNotificationPermission,
    networkMode: "always",
    staleTime: 0,
  });

  async function requestPermission(): Promise<void> {
    await requestNotificationPermission();
    await refetch();
  }

  return { permission, requestPermission };
}
