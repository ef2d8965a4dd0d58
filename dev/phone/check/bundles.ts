import { readFile, stat } from "node:fs/promises";
import { join } from "node:path";
import { type Environment, type Platform, runExpo } from "./expo-cli.ts";
import { createScratchDirectory } from "./scratch-directory.ts";

export interface Bundle {
  /** The size of the Hermes bytecode, in millions of bytes. */
  sizeMb: number;
  /** The path of each module from the repository's root, such as /app/index.ts. */
  modulePaths: string[];
}

/** Exports the release bundle into a temporary directory, and describes it. */
export async function exportBundle(platform: Platform, environment: Environment): Promise<Bundle> {
  await using scratch = await createScratchDirectory("lending-bundle-");
  const outputDirectory = join(scratch.path, "dist");
  await runExpo("cli", ["export", "--platform", platform, "--source-maps", "--output-dir", outputDirectory], {
    ...environment,
    // Without a URL, the entry point only throws, and the minifier removes the rest of it.
    EXPO_PUBLIC_API_URL: "https://api.lending-savings.example",
    // Metro's cache is in TMPDIR, and must not pass that URL on to a real build.
    TMPDIR: scratch.path,
  });

  const metadata: { fileMetadata: Record<Platform, { bundle: string }> } = JSON.parse(
    await readFile(join(outputDirectory, "metadata.json"), "utf8"),
  );
  const bundlePath = join(outputDirectory, metadata.fileMetadata[platform].bundle);
  const sourceMap: { sources: string[] } = JSON.parse(await readFile(`${bundlePath}.map`, "utf8"));
  return { sizeMb: (await stat(bundlePath)).size / 1e6, modulePaths: sourceMap.sources };
}
