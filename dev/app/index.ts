// The browser entry point: the phone's App, with stand-ins for the device port.
import { App } from "@lending/app/app.tsx";
import { registerRootComponent } from "expo";
import { createElement } from "react";
import { browserDevice } from "./browser-device.ts";
import { blockRequestsWhileOffline } from "./connectivity.ts";
import { tapNotification, tapNotificationBeforeLaunch } from "./notifications.ts";
import { PhoneFrame } from "./phone-frame.tsx";
import { getState, setSettings } from "./phone-state.ts";

// From localhost the payment iframe is cross-site, and under Playwright it then sometimes stays blank.
if (location.hostname === "localhost") location.replace(location.href.replace("localhost", "127.0.0.1"));

// The query parameter lets one static export serve many test servers.
const apiUrl = new URLSearchParams(location.search).get("api") ?? process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error("Expected the server's URL in EXPO_PUBLIC_API_URL or the query parameter `api`");

blockRequestsWhileOffline(apiUrl);

// For browser tests, and for the console at phone width, where the panel is hidden.
Object.assign(window, { devPhone: { getState, setSettings, tapNotification, tapNotificationBeforeLaunch } });

registerRootComponent(() =>
  createElement(PhoneFrame, { apiUrl }, createElement(App, { device: browserDevice, apiUrl })),
);
