import type { Notifications, PermissionStatus } from "@lending/app/device.ts";
import { getState, setState } from "./phone-state.ts";

const PERMISSION_KEY = "device:notification-permission";

const tapListeners = new Set<(link: string) => void>();

async function getPermission(): Promise<PermissionStatus> {
  if (getState().settings.notificationsDenied) return "denied";
  return localStorage.getItem(PERMISSION_KEY) ? "granted" : "undetermined";
}

export const notifications: Notifications = {
  getPermission,
  requestPermission: () => {
    localStorage.setItem(PERMISSION_KEY, "granted");
    return getPermission();
  },
  showNotification: async (notification) => {
    if ((await getPermission()) !== "granted") return;
    const others = getState().notifications.filter(({ id }) => id !== notification.id);
    setState({ notifications: [notification, ...others] });
  },
  replaceReminders: async (reminders) => setState({ reminders }),
  clearNotifications: async () => setState({ notifications: [], reminders: [] }),
  subscribeToTaps: (listener) => {
    tapListeners.add(listener);
    return () => tapListeners.delete(listener);
  },
};

/** `id` may also name a reminder that has not fired yet. */
export function tapNotification(id: string): void {
  const state = getState();
  const tapped = [...state.notifications, ...state.reminders].find((candidate) => candidate.id === id);
  if (!tapped) throw new Error(`No notification or reminder has the id ${id}`);
  setState({ notifications: state.notifications.filter((notification) => notification !== tapped) });
  for (const listener of tapListeners) listener(tapped.link);
}
