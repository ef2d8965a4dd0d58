import { execFile } from "node:child_process";
import { dirname } from "node:path";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";

export type Environment = Record<string, string | undefined>;
export type Platform = "android" | "ios";

export const APP_DIRECTORY: string = dirname(fileURLToPath(import.meta.resolve("@lending/app/package.json")));

/** Runs a program from expo/bin without network access, and returns its standard output. */
export async function runExpo(
  program: "cli" | "autolinking",
  args: string[],
  environment: Environment,
): Promise<string> {
  const programPath = fileURLToPath(import.meta.resolve(`expo/bin/${program}`));
  const { stdout } = await promisify(execFile)(process.execPath, [programPath, ...args], {
    cwd: APP_DIRECTORY,
    env: { ...environment, EXPO_OFFLINE: "1", CI: "1" },
  });
  return stdout;
}
