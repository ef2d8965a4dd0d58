import * as ExpoNotifications from "expo-notifications";
import { Platform } from "react-native";
import type { LocalNotification, Notifications, PermissionStatus, Reminder, Unsubscribe } from "../device.ts";

const CHANNEL_ID = "updates";

export function createNotifications(): Notifications {
  // Without a handler, nothing is shown while the app is in the foreground.
  ExpoNotifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  // Operations run one at a time, so that a sync in progress cannot add a reminder after sign-out.
  let lastOperation = createAndroidChannel();
  function enqueueOperation(operation: () => Promise<void>): Promise<void> {
    lastOperation = lastOperation.then(operation, operation);
    return lastOperation;
  }

  return {
    getPermission: async () => toPermissionStatus(await ExpoNotifications.getPermissionsAsync()),
    requestPermission: async () => toPermissionStatus(await ExpoNotifications.requestPermissionsAsync()),
    showNotification: (notification) =>
      enqueueOperation(() => scheduleNotification(notification, { channelId: CHANNEL_ID })),
    replaceReminders: (reminders) => enqueueOperation(() => replaceReminders(reminders)),
    clearNotifications: () => enqueueOperation(clearNotifications),
    subscribeToTaps,
  };
}

async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== "android") return;
  await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: "Lending Savings",
    importance: ExpoNotifications.AndroidImportance.DEFAULT,
  });
}

/** Ignores `status`, which on Android 13 and later is "denied" even before the first request. */
function toPermissionStatus({
  granted,
  canAskAgain,
}: ExpoNotifications.NotificationPermissionsStatus): PermissionStatus {
  if (granted) return "granted";
  return canAskAgain ? "undetermined" : "denied";
}

async function scheduleNotification(
  { id, title, body, link }: LocalNotification,
  trigger: ExpoNotifications.NotificationTriggerInput,
): Promise<void> {
  const content = { title, body, data: { link } };
  await ExpoNotifications.scheduleNotificationAsync({ identifier: id, content, trigger });
}

/** Cancels only the obsolete reminders, so that none is lost if the app is killed midway. */
async function replaceReminders(reminders: Reminder[]): Promise<void> {
  const reminderIds = new Set(reminders.map(({ id }) => id));
  for (const { identifier } of await ExpoNotifications.getAllScheduledNotificationsAsync()) {
    if (!reminderIds.has(identifier)) await ExpoNotifications.cancelScheduledNotificationAsync(identifier);
  }
  for (const reminder of reminders) {
    // iOS rejects a trigger in the past.
    if (reminder.triggerAt <= new Date()) continue;
    await scheduleNotification(reminder, {
      type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
      date: reminder.triggerAt,
      channelId: CHANNEL_ID,
    });
  }
}

async function clearNotifications(): Promise<void> {
  await ExpoNotifications.cancelAllScheduledNotificationsAsync();
  await ExpoNotifications.dismissAllNotificationsAsync();
}

function subscribeToTaps(listener: (link: string) => void): Unsubscribe {
  function reportTap(response: ExpoNotifications.NotificationResponse): void {
    // Otherwise the next subscriber would receive the same tap.
    ExpoNotifications.clearLastNotificationResponse();
    const link = response.notification.request.content.data?.link;
    if (typeof link === "string") listener(link);
  }

  const launchResponse = ExpoNotifications.getLastNotificationResponse();
  if (launchResponse) reportTap(launchResponse);
  const subscription = ExpoNotifications.addNotificationResponseReceivedListener(reportTap);
  return () => subscription.remove();
}
