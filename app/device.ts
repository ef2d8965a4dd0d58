// Everything that the app needs from the phone. The entry point passes an implementation to <App>.
import type { ComponentType, Ref } from "react";

export type Unsubscribe = () => void;

/** Once a permission is `denied`, only the system settings can grant it. */
export type PermissionStatus = "undetermined" | "granted" | "denied";

export interface Photo {
  jpeg: Uint8Array<ArrayBuffer>;
  /** A data URI for `<Image>`: no photo is written to the phone's storage. */
  previewUri: string;
}

export interface ViewfinderHandle {
  capturePhoto(): Promise<Photo>;
}

export interface ViewfinderProps {
  ref: Ref<ViewfinderHandle>;
  facing: "back" | "front";
  /** `capturePhoto` may be called from this moment on. */
  onReady: () => void;
  onError: (error: Error) => void;
}

export interface Camera {
  /** `status` also updates when the customer returns from the system settings. */
  usePermission: () => { status: PermissionStatus; requestPermission: () => Promise<unknown> };
  /** Fills its parent. Mount it only while the permission is granted. */
  Viewfinder: ComponentType<ViewfinderProps>;
}

export interface Coordinates {
  latitude: number;
  longitude: number;
}

/** Encrypted storage for short values. A key consists of letters, digits, ".", "-" and "_". */
export interface SecretStore {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

/** A lock screen may show `title` and `body`, so neither may contain an amount. */
export interface LocalNotification {
  /** A notification replaces an earlier one with the same id. */
  id: string;
  title: string;
  body: string;
  /** Opaque to the device: it is passed to the tap listener. */
  link: string;
}

export interface Reminder extends LocalNotification {
  /** By the phone's own clock. */
  triggerAt: Date;
}

export interface Notifications {
  getPermission: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<PermissionStatus>;
  showNotification: (notification: LocalNotification) => Promise<void>;
  /** Afterwards exactly these reminders are scheduled. */
  replaceReminders: (reminders: Reminder[]) => Promise<void>;
  /** Cancels every reminder and dismisses every notification already shown. */
  clearNotifications: () => Promise<void>;
  /** Reports each tap once, including the one that launched the app. */
  subscribeToTaps: (listener: (link: string) => void) => Unsubscribe;
}

/** Uncaught errors are reported without a call. A report identifies the customer by id alone. */
export interface CrashReporter {
  setUserId: (userId: string | null) => void;
  reportError: (error: unknown) => void;
}

export interface PaymentBrowser {
  /** Resolves when the customer is back in the app. Only the server knows the payment's outcome. */
  openCheckout: (checkoutUrl: string) => Promise<void>;
  /** Reports each return link once, including one that relaunched the app after the system killed it. */
  subscribeToReturns: (listener: (repaymentId: string) => void) => Unsubscribe;
}

export interface PdfFile {
  fileName: string;
  bytes: Uint8Array<ArrayBuffer>;
}

export interface Device {
  /** MAJOR.MINOR.PATCH */
  appVersion: string;
  camera: Camera;
  crashReporter: CrashReporter;
  notifications: Notifications;
  paymentBrowser: PaymentBrowser;
  secrets: SecretStore;
  /** Requests the permission if needed. Resolves to undefined on refusal, failure or timeout. */
  getCoarseLocation: () => Promise<Coordinates | undefined>;
  /** Opens the app's page in the system settings. */
  openSettings: () => Promise<void>;
  /** Opens the app's page in Google Play or the App Store. Undefined if the build has no URL for it. */
  openStoreListing: (() => Promise<void>) | undefined;
  /** Asks for the fingerprint, face or PIN. Resolves to true on success, and on a phone that has no lock. */
  requestUnlock: (promptMessage: string) => Promise<boolean>;
  sharePdf: (file: PdfFile) => Promise<void>;
  /** Deletes the copy that `sharePdf` keeps for the receiving app to read. Call it at sign-out. */
  deleteSharedFiles: () => void;
  /** Reports the current state, then every change. */
  subscribeToConnectivity: (listener: (isOnline: boolean) => void) => Unsubscribe;
  /** The customer's text size: 1 by default, 2 at 200%. */
  useFontScale: () => number;
}
