import { beforeEach, expect, test } from "vitest";
import { findProblems } from "./find-problems.ts";
import { ANDROID_PERMISSIONS, IOS_PERMISSIONS, PLAY_BANNED_PERMISSIONS } from "./permissions.ts";

let build;

beforeEach(() => {
  const project = { linkedPackages: [], urlSchemes: ["lendingsavings"], missingImages: [] };
  const modulePaths = ["/app/native/native-device.ts", "/core/money.ts", "/node_modules/react/index.js"];
  build = {
    returnUrl: "lendingsavings://payment-return",
    modulePaths: { android: [...modulePaths], ios: [...modulePaths] },
    android: {
      ...project,
      permissions: Object.keys(ANDROID_PERMISSIONS),
      blockedPermissions: PLAY_BANNED_PERMISSIONS,
      allowsBackup: false,
    },
    ios: {
      ...project,
      usageDescriptions: Object.fromEntries(IOS_PERMISSIONS.map((key) => [key, "A reason."])),
    },
  };
});

test("a valid build has no problems", () => {
  expect(findProblems(build)).toEqual([]);
});

test.each(["/dev/app/camera.tsx", "/server/config.ts", "/core/api/loans.ts"])(
  "reports %s in a bundle",
  (path) => {
    build.modulePaths.ios.push(path);
    expect(findProblems(build)).toEqual([`ios: the bundle contains ${path}`]);
  },
);

test("reports a bundle without the native adapters", () => {
  build.modulePaths.android = [];
  expect(findProblems(build)).toEqual(["android: the bundle lacks /app/native/native-device.ts"]);
});

test("reports a native module that is not linked", () => {
  build.modulePaths.android.push("/node_modules/@react-native-community/netinfo/src/index.ts");
  expect(findProblems(build)).toEqual([
    "android: @react-native-community/netinfo is bundled, but its native module is not linked",
  ]);
});

test("reports an unused permission", () => {
  build.android.permissions.push("android.permission.RECORD_AUDIO");
  expect(findProblems(build)).toEqual([
    "android: android.permission.RECORD_AUDIO is declared, but the app does not use it",
  ]);
});

test("reports a missing permission", () => {
  delete build.ios.usageDescriptions.NSCameraUsageDescription;
  expect(findProblems(build)).toEqual(["ios: NSCameraUsageDescription is used, but not declared"]);
});

test("reports a permission with Expo's default text", () => {
  build.ios.usageDescriptions.NSFaceIDUsageDescription = "Allow $(PRODUCT_NAME) to use Face ID";
  expect(findProblems(build)).toEqual(["ios: NSFaceIDUsageDescription gives no reason"]);
});

test("reports a banned permission that is not blocked", () => {
  build.android.blockedPermissions = PLAY_BANNED_PERMISSIONS.filter(
    (name) => !name.endsWith("READ_CONTACTS"),
  );
  expect(findProblems(build)).toEqual([
    "android: android.permission.READ_CONTACTS is banned by Google Play, but not blocked",
  ]);
});

test("reports Android backup", () => {
  build.android.allowsBackup = true;
  expect(findProblems(build)).toEqual(["android: backup is not turned off"]);
});

test("reports a missing image", () => {
  build.ios.missingImages = ["icon.png"];
  expect(findProblems(build)).toEqual(["ios: icon.png is missing, or is not the app's logo"]);
});

test("reports a return link that the app cannot open", () => {
  build.android.urlSchemes = ["lending"];
  expect(findProblems(build)).toEqual(["android: no URL scheme opens lendingsavings://payment-return"]);
});
