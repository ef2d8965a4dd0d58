import { randomBytes } from "node:crypto";
import { readFileSync } from "node:fs";
import { expect, test } from "vitest";
import { parseEnvironment } from "../config.ts";
import { productionSchema } from "./settings.ts";

const STRONG_SECRET = randomBytes(32).toString("hex");

function parseSettings(overrides: Record<string, string>) {
  return parseEnvironment(productionSchema, {
    DATABASE_URL: "postgres://lending@db.example/lending",
    PUBLIC_URL: "https://api.lender.example",
    TRUST_PROXY: "127.0.0.1",
    PROVIDERS: "providers.ts",
    TOKEN_SECRET: STRONG_SECRET,
    PHOTO_KEYS: `first:${STRONG_SECRET}`,
    ...overrides,
  });
}

test("photo keys keep their order", () => {
  const { PHOTO_KEYS } = parseSettings({ PHOTO_KEYS: `new:${STRONG_SECRET}, old:${STRONG_SECRET}` });
  expect(PHOTO_KEYS.map((key) => key.id)).toEqual(["new", "old"]);
});

test("two photo keys cannot share an id", () => {
  expect(() => parseSettings({ PHOTO_KEYS: `first:${STRONG_SECRET},first:${STRONG_SECRET}0` })).toThrow(
    "PHOTO_KEYS: Expected a different ID for each key",
  );
});

test.each([
  ["TOKEN_SECRET", "", "Required"],
  ["TOKEN_SECRET", "k3J9x7Qw2LpZ", "Expected a secret of at least 32 characters"],
  ["TOKEN_SECRET", `${"a".repeat(63)}b`, "The secret is weak"],
  ["TOKEN_SECRET", "0123456789abcdef".repeat(4), "The secret is weak"],
  ["PHOTO_KEYS", "first:change-me-before-going-live-0123456789", "The secret is weak"],
  ["PHOTO_KEYS", "secret_with_no_id", "Expected ID:SECRET"],
  ["PUBLIC_URL", "https://lender.example/api", "Expected an https:// URL with no path"],
  ["PUBLIC_URL", "http://api.lender.example", "Expected an https:// URL"],
  ["PROVIDERS", "", "Expected the path of a module"],
  ["TRUST_PROXY", "true", "Expected an IP address or CIDR range"],
  ["TRUST_PROXY", "", "Required when PUBLIC_URL is https"],
  ["MIN_APP_VERSION", "latest", "Expected a version"],
])("%s=%s is refused by name", (name, value, message) => {
  expect(() => parseSettings({ [name]: value })).toThrow(`${name}: ${message}`);
});

test("a loopback PUBLIC_URL needs no TRUST_PROXY", () => {
  expect(parseSettings({ PUBLIC_URL: "http://127.0.0.1:3000", TRUST_PROXY: "" }).TRUST_PROXY).toEqual([]);
});

test("the deployment guide lists every setting", () => {
  const guide = readFileSync(new URL("../../docs/deployment.md", import.meta.url), "utf8");
  expect(Object.keys(productionSchema.shape).filter((name) => !guide.includes(`\`${name}\``))).toEqual([]);
});
