import { nativeApplicationVersion } from "expo-application";
import { Linking, useWindowDimensions } from "react-native";
import type { Device } from "../device.ts";
import { camera } from "./camera.tsx";
import { configureConnectivity, subscribeToConnectivity } from "./connectivity.ts";
import { startCrashReporter } from "./crash-reporter.ts";
import { getCoarseLocation } from "./location.ts";
import { createNotifications } from "./notifications.ts";
import { createPaymentBrowser } from "./payment-browser.ts";
import { secrets } from "./secrets.ts";
import { deleteSharedFiles, sharePdf } from "./sharing.ts";
import { requestUnlock } from "./unlock.ts";

interface NativeSettings {
  /** Without it, no crash report is sent. */
  raygunApiKey: string | undefined;
  /** The app's page in this platform's store. */
  storeListingUrl: string | undefined;
}

function useFontScale(): number {
  return useWindowDimensions().fontScale;
}

export function createNativeDevice({ raygunApiKey, storeListingUrl }: NativeSettings): Device {
  // The native version is null only in a browser.
  const appVersion = nativeApplicationVersion ?? "0.0.0";
  configureConnectivity();
  return {
    appVersion,
    camera,
    crashReporter: startCrashReporter(raygunApiKey, appVersion),
    notifications: createNotifications(),
    paymentBrowser: createPaymentBrowser(),
    secrets,
    getCoarseLocation,
    openSettings: () => Linking.openSettings(),
    openStoreListing: storeListingUrl ? () => Linking.openURL(storeListingUrl) : undefined,
    requestUnlock,
    sharePdf,
    deleteSharedFiles,
    subscribeToConnectivity,
    useFontScale,
  };
}
