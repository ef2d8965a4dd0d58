import { existsSync } from "node:fs";
import { findPackageJSON } from "node:module";
import { dirname, join } from "node:path";
import { APP_DIRECTORY, type Environment, type Platform, runExpo } from "./expo-cli.ts";

const NATIVE_SOURCE_DIRECTORIES = { android: ["android"], ios: ["ios", "apple"] };

const PACKAGE_PATH_PATTERN = /^.*\/node_modules\/((?:@[^/]+\/)?[^/]+)/;

/** The names of the packages that contribute to `modulePaths` and have native source for `platform`. */
export function listNativePackages(platform: Platform, modulePaths: string[]): string[] {
  const packageNames = new Set<string>();
  for (const modulePath of modulePaths) {
    const [packagePath, packageName] = PACKAGE_PATH_PATTERN.exec(modulePath) ?? [];
    if (!packagePath || !packageName) continue;
    const packageDirectory = join(APP_DIRECTORY, "..", packagePath);
    if (NATIVE_SOURCE_DIRECTORIES[platform].some((name) => existsSync(join(packageDirectory, name)))) {
      packageNames.add(packageName);
    }
  }
  return [...packageNames];
}

/** Runs the two autolinking commands that Gradle and CocoaPods run: one for Expo modules, one for the others. */
export async function listLinkedPackages(platform: Platform, environment: Environment): Promise<string[]> {
  const expoPlatform = platform === "ios" ? "apple" : platform;
  const expo: { modules: { packageName: string }[] } = JSON.parse(
    await runExpo("autolinking", ["resolve", "--json", "--platform", expoPlatform], environment),
  );
  const reactNative: { dependencies: object } = JSON.parse(
    await runExpo("autolinking", ["react-native-config", "--json", "--platform", platform], environment),
  );
  return [...expo.modules.map(({ packageName }) => packageName), ...Object.keys(reactNative.dependencies)];
}

export function listAndroidManifests(packageNames: string[]): string[] {
  return packageNames
    .flatMap((packageName) => findPackageJSON(packageName, join(APP_DIRECTORY, "index.ts")) ?? [])
    .map((packageJsonPath) => join(dirname(packageJsonPath), "android/src/main/AndroidManifest.xml"))
    .filter(existsSync);
}
