import Raygun from "raygun4reactnative";
import type { CrashReporter } from "../device.ts";
import { subscribeToConnectivity } from "./connectivity.ts";
import { redactCrashReport, type ReportingState } from "./crash-report.ts";

export function startCrashReporter(apiKey: string | undefined, version: string): CrashReporter {
  if (!apiKey) return { setUserId: () => {}, reportError: console.error };

  const state: ReportingState = { isOnline: false, userId: null };
  subscribeToConnectivity((isOnline) => {
    state.isOnline = isOnline;
  });
  Raygun.init({
    apiKey,
    version,
    enableCrashReporting: true,
    onBeforeSendingCrashReport: (report) => redactCrashReport(report, state),
    // Native and stored reports would both bypass onBeforeSendingCrashReport.
    disableNativeCrashReporting: true,
    maxErrorReportsStoredOnDevice: 0,
    // This feature replaces the global Promise with a polyfill.
    disableUnhandledPromiseRejectionReporting: true,
  });
  return {
    setUserId: (userId) => {
      state.userId = userId;
    },
    // Raygun ignores a value that has no stack.
    reportError: (error) => void Raygun.sendError(error instanceof Error ? error : new Error(String(error))),
  };
}
