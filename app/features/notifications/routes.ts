import type { Screens } from "../../navigation/params.ts";
import { FeedScreen } from "./feed-screen.tsx";
import { SettingsScreen } from "./settings-screen.tsx";

export type NotificationsParams = {
  Notifications: undefined;
  NotificationSettings: undefined;
};

export const notificationsScreens: Screens<NotificationsParams> = {
  Notifications: FeedScreen,
  NotificationSettings: SettingsScreen,
};
