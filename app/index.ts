import { registerRootComponent } from "expo";
import { createElement } from "react";
import { Platform } from "react-native";
import { App } from "./app.tsx";
import { createNativeDevice } from "./native/native-device.ts";

// Expo inlines these variables when it bundles the app.
const apiUrl = process.env.EXPO_PUBLIC_API_URL;
const raygunApiKey = process.env.EXPO_PUBLIC_RAYGUN_API_KEY;
const storeListingUrl = Platform.select({
  android: process.env.EXPO_PUBLIC_PLAY_STORE_URL,
  ios: process.env.EXPO_PUBLIC_APP_STORE_URL,
});
if (!apiUrl) throw new Error("EXPO_PUBLIC_API_URL was not set when the app was bundled. See docs/phone.md.");

const device = createNativeDevice({ raygunApiKey, storeListingUrl });

registerRootComponent(() => createElement(App, { device, apiUrl }));
