import { useQuery } from "@tanstack/react-query";
import type { PermissionStatus } from "../../device.ts";
import { useDevice } from "../../runtime/contexts.ts";

const PERMISSION_QUERY_KEY = ["notification-permission"];

interface NotificationPermission {
  /** Undefined until the phone has answered. */
  status: PermissionStatus | undefined;
  /** Shows the system prompt or, once the permission is denied, the system settings. */
  requestPermission: () => Promise<void>;
}

export function useNotificationPermission(): NotificationPermission {
  const { notifications, openSettings } = useDevice();
  // A query, so that every caller shares the status and it is read again on return from the system settings.
  const { data: status, refetch } = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: notifications.getPermission,
    networkMode: "always",
    staleTime: 0,
  });

  async function requestPermission(): Promise<void> {
    await (status === "denied" ? openSettings() : notifications.requestPermission());
    await refetch();
  }

  return { status, requestPermission };
}
