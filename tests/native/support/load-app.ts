import { installExpoModules } from "../fakes/expo-modules.ts";
import { createNitroModules } from "../fakes/nitro-modules.ts";
import type { AppProcess, Phone } from "../fakes/phone.ts";
import { installReactNativeModules } from "../fakes/react-native-modules.ts";

export const STORE_LISTING_URLS = {
  android: "https://play.example/lending-savings",
  ios: "https://apps.example/lending-savings",
};

/** Evaluates every module afresh, from the app's own index.ts. Returns the root component that it registers. */
export function loadApp(phone: Phone, appProcess: AppProcess) {
  Object.assign(process.env, {
    EXPO_PUBLIC_API_URL: appProcess.apiUrl,
    EXPO_PUBLIC_RAYGUN_API_KEY: "test-key",
    EXPO_PUBLIC_PLAY_STORE_URL: STORE_LISTING_URLS.android,
    EXPO_PUBLIC_APP_STORE_URL: STORE_LISTING_URLS.ios,
  });
  jest.resetModules();
  // Hermes has no plural rules.
  delete Intl.PluralRules;
  // Drops the handler that the previous launch installed.
  ErrorUtils.setGlobalHandler(() => {});
  installReactNativeModules(phone, appProcess.initialUrl);
  installExpoModules(phone, appProcess);
  jest.doMock("react-native-nitro-modules", () => createNitroModules(phone));

  const registerComponent = jest.spyOn(require("react-native").AppRegistry, "registerComponent");
  require("@lending/app/index.ts");
  const [, getRootComponent] = registerComponent.mock.lastCall!;
  return getRootComponent();
}
