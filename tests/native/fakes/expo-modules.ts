import { randomUUID } from "node:crypto";
import { createFetchModule } from "./fetch-module.ts";
import type { AppProcess, Phone } from "./phone.ts";

const PIN_SECURITY_LEVEL = 1;

/** Gives behaviour to the native modules that jest-expo stubs. expo-file-system has an in-memory fake of its own. */
export function installExpoModules(phone: Phone, appProcess: AppProcess) {
  const fakes = { ExpoFetchModule: createFetchModule(phone, appProcess), ...createDeviceModules(phone) };
  const modulesCore = require("expo-modules-core");
  const requireStub = modulesCore.requireOptionalNativeModule;

  function requireFake(name: string) {
    // Libraries take this module's presence to mean that they run in Expo Go.
    if (name === "ExpoGo") return null;
    if (!fakes[name]) return requireStub(name);
    // A stub's own `addListener` returns no subscription.
    const { addListener: _addListener, ...stub } = requireStub(name) ?? {};
    return Object.assign(new modulesCore.NativeModule(), stub, fakes[name]);
  }

  Object.assign(modulesCore, { requireNativeModule: requireFake, requireOptionalNativeModule: requireFake });
}

function createDeviceModules(phone: Phone) {
  const getNotificationPermission = async () => ({
    granted: phone.grantedPermissions.has("notifications"),
    canAskAgain: true,
  });

  return {
    ExpoApplication: { nativeApplicationVersion: "1.0.0" },
    ExpoCrypto: { randomUUID },
    ExpoLocalAuthentication: {
      getEnrolledLevelAsync: async () => PIN_SECURITY_LEVEL,
      authenticateAsync: async () => ({ success: phone.isUnlockAccepted }),
    },
    ExpoLocation: {
      requestForegroundPermissionsAsync: async () => ({ granted: true }),
      getLastKnownPositionAsync: async () => ({ coords: { latitude: 14.599_512, longitude: 120.984_222 } }),
    },
    ExpoNotificationChannelManager: { setNotificationChannelAsync: async () => {} },
    ExpoNotificationPermissionsModule: {
      getPermissionsAsync: getNotificationPermission,
      requestPermissionsAsync: () => {
        phone.grantedPermissions.add("notifications");
        return getNotificationPermission();
      },
    },
    ExpoNotificationScheduler: {
      scheduleNotificationAsync: async (identifier, content, trigger) => {
        if (trigger?.type === "date") phone.reminders.set(identifier, { content, trigger });
        return identifier;
      },
      getAllScheduledNotificationsAsync: async () =>
        [...phone.reminders].map(([identifier, reminder]) => ({ identifier, ...reminder })),
      cancelScheduledNotificationAsync: async (identifier) => phone.reminders.delete(identifier),
      cancelAllScheduledNotificationsAsync: async () => phone.reminders.clear(),
    },
    ExpoNotificationsEmitter: { getLastNotificationResponse: () => null },
    ExpoNotificationsHandlerModule: {},
    ExpoSecureStore: {
      getValueWithKeyAsync: async (key) => phone.secureStore.get(key) ?? null,
      setValueWithKeyAsync: async (value, key) => phone.secureStore.set(key, value),
      deleteValueWithKeyAsync: async (key) => phone.secureStore.delete(key),
    },
    ExpoSharing: {
      shareAsync: async (uri, { mimeType }) => {
        const { File } = require("expo-file-system");
        phone.sharedFiles.push({ uri, mimeType, bytes: await new File(uri).bytes() });
      },
    },
    ExpoWebBrowser: {
      // Android opens a Custom Tab, and resolves at once.
      openBrowserAsync: async (url) => {
        phone.browser = { url };
        return { type: "opened" };
      },
      // iOS resolves when the session ends.
      openAuthSessionAsync: (url) =>
        new Promise((completeSession) => {
          phone.browser = { url, completeSession };
        }),
    },
  };
}
