import appConfig from "@lending/app/app.json";
import type { CrashReporter, Device, PdfFile, SecretStore } from "@lending/app/device.ts";
import { camera } from "./camera.tsx";
import { subscribeToConnectivity } from "./connectivity.ts";
import { notifications } from "./notifications.ts";
import { paymentBrowser } from "./payment-browser.tsx";
import { getState, setSettings, setState, usePhoneState } from "./phone-state.ts";

const MANILA = { latitude: 14.6, longitude: 120.98 };
const SINGAPORE = { latitude: 1.35, longitude: 103.82 };

const secrets: SecretStore = {
  getItem: async (key) => localStorage.getItem(`secret:${key}`),
  setItem: async (key, value) => localStorage.setItem(`secret:${key}`, value),
  removeItem: async (key) => localStorage.removeItem(`secret:${key}`),
};

function createCrashReporter(): CrashReporter {
  let userId: string | null = null;
  return {
    setUserId: (newUserId) => {
      userId = newUserId;
    },
    reportError: (error) => {
      console.warn("Crash report:", error);
      setState({ crashReports: [...getState().crashReports, { userId, error: String(error) }] });
    },
  };
}

async function downloadPdf({ fileName, bytes }: PdfFile): Promise<void> {
  const anchor = document.createElement("a");
  anchor.download = fileName;
  anchor.href = URL.createObjectURL(new Blob([bytes], { type: "application/pdf" }));
  anchor.click();
  URL.revokeObjectURL(anchor.href);
}

function useFontScale(): number {
  return usePhoneState((state) => state.settings.fontScale);
}

export const browserDevice: Device = {
  appVersion: appConfig.expo.version,
  camera,
  crashReporter: createCrashReporter(),
  notifications,
  paymentBrowser,
  secrets,
  getCoarseLocation: async () => (getState().settings.abroad ? SINGAPORE : MANILA),
  // Acts as a customer who grants every permission in the system settings.
  openSettings: async () => setSettings({ cameraDenied: false, notificationsDenied: false }),
  // A reload is how a browser gets a newer version.
  openStoreListing: async () => location.reload(),
  requestUnlock: async () => !getState().settings.unlockRefused,
  sharePdf: downloadPdf,
  // A download leaves no copy in the app's storage.
  deleteSharedFiles: () => {},
  subscribeToConnectivity,
  useFontScale,
};
