import type { CrashReportPayload } from "raygun4reactnative";

export interface ReportingState {
  isOnline: boolean;
  userId: string | null;
}

/** Returns the report to send, or null to send nothing. */
export function redactCrashReport(
  { OccurredOn, Details }: CrashReportPayload,
  { isOnline, userId }: ReportingState,
): CrashReportPayload | null {
  if (!isOnline) return null;
  const { ClassName, StackTrace } = Details.Error;
  return {
    OccurredOn,
    Details: {
      ...Details,
      // No pattern recognises a name, so the whole message is dropped. The stack trace locates the fault.
      Error: { ClassName, StackTrace, Message: ClassName, StackString: ClassName },
      // Raygun's default identifier is the device id.
      User: { identifier: userId ?? "signed-out", isAnonymous: userId === null },
    },
  };
}
