import { spawnSync } from "node:child_process";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { expect, onTestFinished, test } from "vitest";

const MODULE_URL = new URL("load-env-file.ts", import.meta.url).href;

/** Returns all that a process prints when it preloads the module among `files`, and then prints PORT. */
function printPort({ files = {}, query = "", env = {} }) {
  const cwd = mkdtempSync(join(tmpdir(), "lending-env-"));
  onTestFinished(() => rmSync(cwd, { recursive: true }));
  for (const [fileName, text] of Object.entries<string>(files)) writeFileSync(join(cwd, fileName), text);
  const args = ["--import", MODULE_URL + query, "--print", "process.env.PORT"];
  const { stdout, stderr } = spawnSync(process.execPath, args, { cwd, env, encoding: "utf8" });
  return (stdout + stderr).trim();
}

test("settings are read from .env", () => {
  expect(printPort({ files: { ".env": "PORT=4000" } })).toBe("4000");
});

test("the environment overrides .env", () => {
  expect(printPort({ files: { ".env": "PORT=4000" }, env: { PORT: "5000" } })).toBe("5000");
});

test("a missing .env prints nothing", () => {
  expect(printPort({ env: { PORT: "5000" } })).toBe("5000");
});

test("the path parameter selects another file", () => {
  expect(printPort({ files: { "other.env": "PORT=4000" }, query: "?path=other.env" })).toBe("4000");
});
