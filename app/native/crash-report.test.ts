import { expect, test } from "vitest";
import { redactCrashReport } from "./crash-report.ts";

const USER_ID = "01920000-0000-7000-8000-000000000001";
const STACK_TRACE = [{ FileName: "index.android.bundle", MethodName: "submitProfile", LineNumber: 1 }];

/** Mirrors `generateCrashReportPayload` in raygun4reactnative 1.6.0. */
function createPayload(error = new Error("failed")) {
  return {
    OccurredOn: new Date(),
    Details: {
      Error: {
        ClassName: error.name,
        Message: error.message,
        StackTrace: STACK_TRACE,
        StackString: String(error),
      },
      User: { identifier: "device-id-1234", isAnonymous: true },
    },
  };
}

test("a report made from an error that holds a name and a number carries neither", () => {
  const error = new Error("Could not save Luz Halimbawa, +639170000001");
  const report = redactCrashReport(createPayload(error), { isOnline: true, userId: USER_ID });
  expect(JSON.stringify(report.Details)).not.toMatch(/Luz|Halimbawa|9170000001/);
});

test("a report keeps the error's class and stack trace", () => {
  const report = redactCrashReport(createPayload(new RangeError("failed")), { isOnline: true, userId: null });
  expect(report.Details.Error).toMatchObject({ ClassName: "RangeError", StackTrace: STACK_TRACE });
});

test("a report identifies a signed-in customer by user id", () => {
  const report = redactCrashReport(createPayload(), { isOnline: true, userId: USER_ID });
  expect(report.Details.User).toEqual({ identifier: USER_ID, isAnonymous: false });
});

test("a report made while signed out omits the device id", () => {
  const report = redactCrashReport(createPayload(), { isOnline: true, userId: null });
  expect(report.Details.User).toEqual({ identifier: "signed-out", isAnonymous: true });
});

test("nothing is sent while offline", () => {
  expect(redactCrashReport(createPayload(), { isOnline: false, userId: USER_ID })).toBeNull();
});
