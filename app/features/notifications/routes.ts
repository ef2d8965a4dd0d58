import type { Screens } from "../../navigation/params.ts";
import { PlaceholderScreen } from "../../navigation/placeholder-screen.tsx";

export type NotificationsParams = {
  Notifications: undefined;
  NotificationSettings: undefined;
};

export const notificationsScreens: Screens<NotificationsParams> = {
  Notifications: PlaceholderScreen,
  NotificationSettings: PlaceholderScreen,
};
