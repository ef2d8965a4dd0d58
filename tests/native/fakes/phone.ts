export type Phone = ReturnType<typeof createPhone>;

/** One run of the app. */
export interface AppProcess {
  apiUrl: string;
  /** The link that started it. */
  initialUrl: string | null;
  /** Aborts when the process is killed. */
  signal: AbortSignal;
}

/** The state that the fake native modules read and write. It outlives the app's process. */
export function createPhone() {
  return {
    isConnected: true,
    isUnlockAccepted: true,
    grantedPermissions: new Set<"camera" | "notifications">(),
    asyncStorage: new Map<string, string>(),
    secureStore: new Map<string, string>(),
    reminders: new Map<
      string,
      { content: { title: string; body: string }; trigger: { timestamp: number } }
    >(),
    /** The URL that the in-app browser shows, and on iOS the callback of its session. */
    browser: undefined as { url: string; completeSession?: (result: object) => void } | undefined,
    capturedPhotos: [] as { facing: string; containerFormat: string }[],
    sharedFiles: [] as { uri: string; mimeType: string; bytes: Uint8Array }[],
    /** The bodies of the requests to Raygun. */
    crashReports: [] as string[],
  };
}
