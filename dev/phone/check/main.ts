// npm run check:phone: checks both bundles and both native projects, without Apple's or Google's SDK.
import { environmentSchema } from "@lending/server/config.ts";
import { exportBundle } from "./bundles.ts";
import { findProblems } from "./find-problems.ts";
import { generateNativeProjects } from "./native-projects.ts";
import { ANDROID_PERMISSIONS } from "./permissions.ts";

const [androidBundle, iosBundle, projects] = await Promise.all([
  exportBundle("android", process.env),
  exportBundle("ios", process.env),
  generateNativeProjects(process.env),
]);

console.log(
  `Hermes bundle: Android ${androidBundle.sizeMb.toFixed(2)} MB, iOS ${iosBundle.sizeMb.toFixed(2)} MB`,
);

const problems = findProblems({
  ...projects,
  modulePaths: { android: androidBundle.modulePaths, ios: iosBundle.modulePaths },
  returnUrl: environmentSchema.shape.APP_RETURN_URL.parse(process.env.APP_RETURN_URL),
});
if (problems.length > 0) {
  console.error(problems.join("\n"));
  process.exit(1);
}

for (const [permission, reason] of Object.entries({
  ...ANDROID_PERMISSIONS,
  ...projects.ios.usageDescriptions,
})) {
  console.log(`  ${permission}: ${reason}`);
}
console.log("Passed: bundle contents, native modules, permissions, backup, icons, splash and return link.");
