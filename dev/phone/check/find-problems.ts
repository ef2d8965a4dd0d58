import type { Platform } from "./expo-cli.ts";
import { listNativePackages } from "./native-modules.ts";
import type { NativeProjects } from "./native-projects.ts";
import { ANDROID_PERMISSIONS, IOS_PERMISSIONS, PLAY_BANNED_PERMISSIONS } from "./permissions.ts";

const NATIVE_DEVICE_PATH = "/app/native/native-device.ts";
const FORBIDDEN_MODULE_PATTERN = /^\/(dev|server|tests|bench|core\/api)\//;

export interface PhoneBuild extends NativeProjects {
  modulePaths: Record<Platform, string[]>;
  /** The link by which the server's payment page returns to the app. */
  returnUrl: string;
}

/** Returns one sentence for each problem. */
export function findProblems(build: PhoneBuild): string[] {
  const androidProblems = [...checkPlatform(build, "android"), ...checkAndroidManifest(build.android)];
  const iosProblems = [...checkPlatform(build, "ios"), ...checkInfoPlist(build.ios)];
  return [...androidProblems.map((text) => `android: ${text}`), ...iosProblems.map((text) => `ios: ${text}`)];
}

function* checkPlatform(build: PhoneBuild, platform: Platform): Generator<string> {
  const modulePaths = build.modulePaths[platform];
  const { linkedPackages, missingImages, urlSchemes } = build[platform];

  if (!modulePaths.includes(NATIVE_DEVICE_PATH)) yield `the bundle lacks ${NATIVE_DEVICE_PATH}`;
  for (const path of modulePaths) {
    if (FORBIDDEN_MODULE_PATTERN.test(path)) yield `the bundle contains ${path}`;
  }
  for (const packageName of listNativePackages(platform, modulePaths)) {
    if (!linkedPackages.includes(packageName))
      yield `${packageName} is bundled, but its native module is not linked`;
  }
  for (const path of missingImages) yield `${path} is missing, or is not the app's logo`;
  if (!urlSchemes.some((scheme) => build.returnUrl.startsWith(`${scheme}://`))) {
    yield `no URL scheme opens ${build.returnUrl}`;
  }
}

function* checkAndroidManifest(project: NativeProjects["android"]): Generator<string> {
  yield* comparePermissions(project.permissions, Object.keys(ANDROID_PERMISSIONS));
  // Absence is not enough: a Maven dependency, which this check cannot read, could add the permission.
  for (const permission of PLAY_BANNED_PERMISSIONS) {
    if (!project.blockedPermissions.includes(permission))
      yield `${permission} is banned by Google Play, but not blocked`;
  }
  if (project.allowsBackup) yield "backup is not turned off";
}

function* checkInfoPlist({ usageDescriptions }: NativeProjects["ios"]): Generator<string> {
  yield* comparePermissions(Object.keys(usageDescriptions), IOS_PERMISSIONS);
  for (const [permission, text] of Object.entries(usageDescriptions)) {
    // Expo's default text is "Allow $(PRODUCT_NAME) to ...".
    if (text === "" || text.includes("$(PRODUCT_NAME)")) yield `${permission} gives no reason`;
  }
}

function* comparePermissions(actual: string[], expected: string[]): Generator<string> {
  for (const permission of actual) {
    if (!expected.includes(permission)) yield `${permission} is declared, but the app does not use it`;
  }
  for (const permission of expected) {
    if (!actual.includes(permission)) yield `${permission} is used, but not declared`;
  }
}
