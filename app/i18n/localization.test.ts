import { expect, onTestFinished, test, vi } from "vitest";
import { describeAmount } from "./describe-amount.ts";
import { describeDueDate } from "./describe-due-date.ts";
import { describeRefusal } from "./describe-refusal.ts";
import { createLocalization } from "./localization.ts";
import { ENGLISH } from "./resources.en.ts";
import { FILIPINO } from "./resources.fil.ts";

const TODAY = "2027-01-07";

function loadLanguage(language) {
  return createLocalization(
    () => language,
    () => TODAY,
  );
}

/** Every placeholder as "key: name" or "key: name, format". Plural forms share a key, and `linked` is Filipino's alone. */
function listPlaceholders(resource, key = "") {
  if (typeof resource === "object") {
    return Object.entries(resource).flatMap(([name, child]) =>
      listPlaceholders(child, `${key}.${name.replace(/_(one|other)$/, "")}`),
    );
  }
  return Array.from(
    resource.matchAll(/{{(.+?)(, linked)?}}/g),
    ([, placeholder]) => `${key}: ${placeholder}`,
  );
}

const { i18n: english, formatters } = await loadLanguage("en");

test("each Filipino text has the placeholders of its English", () => {
  expect(new Set(listPlaceholders(FILIPINO))).toEqual(new Set(listPlaceholders(ENGLISH)));
});

test("every placeholder's format is one of the app's, none of which uses Intl", () => {
  const formats = listPlaceholders(ENGLISH).flatMap((placeholder) => placeholder.split(/, */).slice(1));
  expect(formats.filter((format) => !(format in formatters))).toEqual([]);
});

test.each([
  ["en", ["1 month", "3 months", "6 months"]],
  ["fil", ["1 buwan", "3 buwan", "6 na buwan"]],
])("plurals in %s need no Intl", async (language, expected) => {
  vi.stubGlobal("Intl", {});
  onTestFinished(() => vi.unstubAllGlobals());
  const { i18n } = await loadLanguage(language);
  expect([1, 3, 6].map((count) => i18n.t("common.months", { count }))).toEqual(expected);
});

test("a value that looks like a placeholder stays text", () => {
  expect(english.t("auth.otp.sentTo", { phone: "$t(common.back) & {{x}}" })).toBe(
    "We sent a code to $t(common.back) & {{x}}.",
  );
});

test.each([
  ["2027-01-05", "2 days late · was due Jan\u00a05"],
  ["2027-01-06", "1 day late · was due Jan\u00a06"],
  ["2027-01-07", "Due today"],
  ["2027-01-08", "Due tomorrow · Jan\u00a08"],
  ["2027-01-14", "Due in 7 days · Jan\u00a014"],
  ["2027-01-15", "Due Jan\u00a015"],
  ["2028-02-15", "Due Feb\u00a015, 2028"],
])("a due date of %s reads %s", (day, expected) => {
  expect(describeDueDate(english.t, day, TODAY)).toBe(expected);
});

test.each([
  [1, "1 second"],
  [899, "15 minutes"],
  [3601, "2 hours"],
])("a wait of %i seconds is rounded up to %s", (seconds, expected) => {
  expect(formatters.duration(seconds)).toBe(expected);
});

test("an instant can break across lines only after a comma", () => {
  expect(formatters.instant("2028-02-15T06:14:00Z")).toBe("Feb\u00a015, 2028, 2:14\u00a0PM");
});

test("a screen reader hears pesos and centavos", () => {
  expect(describeAmount(english.t, 500_005)).toBe("5,000 pesos and 5 centavos");
});

test("a refusal is worded with its figures", () => {
  const refusal = { code: "down_payment_below_minimum", minimum: 1_000_000, minimumRate: "0.1" };
  expect(describeRefusal(english.t, refusal)).toBe("Down payment is minimum 10%. Enter ₱10,000.00 or more.");
});

test("a refusal from a newer server gets a general message", () => {
  expect(describeRefusal(english.t, { code: "not_invented_yet" })).toBe(
    "That didn't work. Please try again.",
  );
});
