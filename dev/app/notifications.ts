import type { Notifications, PermissionStatus } from "@lending/app/device.ts";
import { getState, setState } from "./phone-state.ts";

const PERMISSION_KEY = "device:notification-permission";
const LAUNCH_LINK_KEY = "device:launch-link";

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
    const launchLink = sessionStorage.getItem(LAUNCH_LINK_KEY);
    sessionStorage.removeItem(LAUNCH_LINK_KEY);
    if (launchLink !== null) listener(launchLink);
    tapListeners.add(listener);
    return () => tapListeners.delete(listener);
  },
};

export function tapNotification(id: string): void {
  const link = takeLink(id);
  for (const listener of tapListeners) listener(link);
}

/** Simulates a tap while the app is not running: the next start of the app receives it. */
export function tapNotificationBeforeLaunch(id: string): void {
  sessionStorage.setItem(LAUNCH_LINK_KEY, takeLink(id));
}

/** Dismisses the notification `id` and returns its link. `id` may also name a reminder that has not fired yet. */
function takeLink(id: string): string {
  const state = getState();
  const tapped = [...state.notifications, ...state.reminders].find((candidate) => candidate.id === id);
  if (!tapped) throw new Error(`No notification or reminder has the id ${id}`);
  setState({ notifications: state.notifications.filter((notification) => notification !== tapped) });
  return tapped.link;
}
