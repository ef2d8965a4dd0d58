import type { User } from "@lending/core/api/customers.ts";
import type { FeedItem } from "@lending/core/api/notifications.ts";
import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { useMe } from "../../api/use-me.ts";
import { useClockOffset } from "../../api/use-server-time.ts";
import { useOpenDestination } from "../../navigation/use-open-destination.ts";
import { useDevice, useRuntime } from "../../runtime/contexts.ts";
import { useStoredValue } from "../../runtime/use-stored-value.ts";
import { useDues, useHome } from "../home/queries.ts";
import { listRecentIds, selectAnnouncements, toLocalNotification } from "./announcements.ts";
import { useFeed } from "./queries.ts";
import { planReminders } from "./reminders.ts";
import { useNotificationPermission } from "./use-notification-permission.ts";

/** Keeps the phone's notifications and reminders in step with the customer's account. */
export function useNotificationSync(): void {
  const settings = useMe().data?.notificationSettings;
  usePermissionPrompt();
  useReminders(settings?.installment_due);
  useFeedAnnouncements(settings);
  useNotificationTaps();
}

/** Asks once, when there is first a decision to wait for or a date to remember. */
function usePermissionPrompt(): void {
  const { data: home } = useHome();
  const { status, requestPermission } = useNotificationPermission();
  const [wasRequested, setWasRequested] = useStoredValue<boolean>("wasNotificationPermissionRequested");
  const hasProduct = home !== undefined && home.applications.length + home.accounts.length > 0;
  const shouldPrompt = hasProduct && status === "undetermined" && !wasRequested;

  const showPrompt = useEffectEvent(() => {
    setWasRequested(true);
    void requestPermission();
  });
  useEffect(() => {
    if (shouldPrompt) showPrompt();
  }, [shouldPrompt]);
}

function useReminders(isEnabled: boolean | undefined): void {
  const { t } = useTranslation();
  const { device, clock } = useRuntime();
  const { status } = useNotificationPermission();
  const dues = useDues().data?.dues;
  const clockOffsetMs = useClockOffset();

  useEffect(() => {
    // Until all three are known, the reminders of the last launch stay as they are.
    if (dues === undefined || isEnabled === undefined || status === undefined) return;
    const serverTime = { now: clock.getState().now, clockOffsetMs };
    const reminders = isEnabled && status === "granted" ? planReminders(t, dues, serverTime) : [];
    device.notifications.replaceReminders(reminders).catch(device.crashReporter.reportError);
  }, [dues, isEnabled, status, clockOffsetMs, t, clock, device]);
}

function useFeedAnnouncements(settings: User["notificationSettings"] | undefined): void {
  const { t } = useTranslation();
  const { notifications, crashReporter } = useDevice();
  const { data: feedItems } = useFeed();
  const [knownIds, setKnownIds] = useStoredValue<string[]>("knownNotificationIds");

  const announceItems = useEffectEvent((items: FeedItem[], enabledKinds: User["notificationSettings"]) => {
    setKnownIds(listRecentIds(items));
    // The first read after signing in is history, not news.
    if (knownIds === undefined) return;
    for (const item of selectAnnouncements(items, knownIds, enabledKinds)) {
      notifications.showNotification(toLocalNotification(t, item)).catch(crashReporter.reportError);
    }
  });
  useEffect(() => {
    if (feedItems && settings) announceItems(feedItems, settings);
  }, [feedItems, settings]);
}

function useNotificationTaps(): void {
  const { notifications } = useDevice();
  const openDestination = useOpenDestination();
  const openLink = useEffectEvent((link: string) => openDestination(JSON.parse(link)));
  useEffect(() => notifications.subscribeToTaps((link) => openLink(link)), [notifications]);
}
