import { existsSync } from "node:fs";
import { cp, readFile, symlink } from "node:fs/promises";
import { join } from "node:path";
import plist from "@expo/plist";
import configPlugins from "expo/config-plugins";
import sharp from "sharp";
import { APP_DIRECTORY, type Environment, runExpo } from "./expo-cli.ts";
import { listAndroidManifests, listLinkedPackages } from "./native-modules.ts";
import { createScratchDirectory } from "./scratch-directory.ts";

const { Manifest, Scheme } = configPlugins.AndroidConfig;

/** Opaque RGBA pixels. */
const MANGO = Buffer.from("FFC53DFF", "hex");
const WHITE = Buffer.from("FFFFFFFF", "hex");

/** Each image, with a colour that it must contain and that Expo's placeholder lacks. */
const ANDROID_IMAGES = {
  "res/mipmap-xxxhdpi/ic_launcher.webp": MANGO,
  "res/mipmap-xxxhdpi/ic_launcher_foreground.webp": MANGO,
  "res/drawable-xxxhdpi/splashscreen_logo.png": MANGO,
  "res/drawable-xxxhdpi/notification_icon.png": WHITE,
};

const IOS_IMAGES = {
  "Images.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png": MANGO,
  "Images.xcassets/SplashScreenLogo.imageset/image@3x.png": MANGO,
};

interface NativeProject {
  linkedPackages: string[];
  urlSchemes: string[];
  missingImages: string[];
}

export interface NativeProjects {
  android: NativeProject & { permissions: string[]; blockedPermissions: string[]; allowsBackup: boolean };
  ios: NativeProject & { usageDescriptions: Record<string, string> };
}

/** Generates both projects from a temporary copy of the app's config, and describes them. */
export async function generateNativeProjects(environment: Environment): Promise<NativeProjects> {
  await using scratch = await createScratchDirectory("lending-native-");
  for (const name of ["app.json", "package.json", "assets"]) {
    await cp(join(APP_DIRECTORY, name), join(scratch.path, name), { recursive: true });
  }
  await symlink(join(APP_DIRECTORY, "../node_modules"), join(scratch.path, "node_modules"), "junction");
  await runExpo("cli", ["prebuild", scratch.path, "--no-install"], environment);
  return {
    android: await readAndroidProject(join(scratch.path, "android/app/src/main"), environment),
    ios: await readIosProject(join(scratch.path, "ios/LendingSavings"), environment),
  };
}

async function readAndroidProject(
  directory: string,
  environment: Environment,
): Promise<NativeProjects["android"]> {
  const linkedPackages = await listLinkedPackages("android", environment);
  const appManifest = await Manifest.readAndroidManifestAsync(join(directory, "AndroidManifest.xml"));
  const libraryManifests = await Promise.all(
    listAndroidManifests(linkedPackages).map(Manifest.readAndroidManifestAsync),
  );

  // Gradle merges each library's permissions into the app's, except those marked for removal.
  const entries = [appManifest, ...libraryManifests].flatMap(
    ({ manifest }) => manifest["uses-permission"] ?? [],
  );
  const declared = new Set(entries.map(({ $ }) => $["android:name"]));
  const blocked = new Set(
    entries.filter(({ $ }) => $["tools:node"] === "remove").map(({ $ }) => $["android:name"]),
  );
  return {
    linkedPackages,
    urlSchemes: Scheme.getSchemesFromManifest(appManifest),
    missingImages: await findMissingImages(directory, ANDROID_IMAGES),
    permissions: [...declared.difference(blocked)],
    blockedPermissions: [...blocked],
    allowsBackup: Manifest.getMainApplicationOrThrow(appManifest).$["android:allowBackup"] !== "false",
  };
}

async function readIosProject(directory: string, environment: Environment): Promise<NativeProjects["ios"]> {
  const info = plist.default.parse(await readFile(join(directory, "Info.plist"), "utf8"));
  return {
    linkedPackages: await listLinkedPackages("ios", environment),
    urlSchemes: configPlugins.IOSConfig.Scheme.getSchemesFromPlist(info),
    missingImages: await findMissingImages(directory, IOS_IMAGES),
    usageDescriptions: Object.fromEntries(
      Object.entries<string>(info).filter(([key]) => key.endsWith("UsageDescription")),
    ),
  };
}

async function findMissingImages(directory: string, images: Record<string, Buffer>): Promise<string[]> {
  const missingImages: string[] = [];
  for (const [relativePath, pixel] of Object.entries(images)) {
    const path = join(directory, relativePath);
    const hasLogo = existsSync(path) && (await sharp(path).ensureAlpha().raw().toBuffer()).includes(pixel);
    if (!hasLogo) missingImages.push(relativePath);
  }
  return missingImages;
}
