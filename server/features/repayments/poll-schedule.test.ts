import { DAY_MS, HOUR_MS, MINUTE_MS } from "@lending/core/day.ts";
import { expect, test } from "vitest";
import { getNextPollTime } from "./poll-schedule.ts";

const CREATED_AT = new Date(0);

test.each([
  { status: "pending", ageMs: 0, delayMs: MINUTE_MS },
  { status: "pending", ageMs: HOUR_MS, delayMs: HOUR_MS },
  { status: "pending", ageMs: 90 * DAY_MS, delayMs: 6 * HOUR_MS },
  { status: "failed", ageMs: 29 * DAY_MS, delayMs: 29 * DAY_MS },
])("a $status repayment aged $ageMs ms is polled after $delayMs ms", ({ status, ageMs, delayMs }) => {
  expect(getNextPollTime({ status, createdAt: CREATED_AT }, new Date(ageMs))).toEqual(
    new Date(ageMs + delayMs),
  );
});

test.each([
  { status: "failed", ageMs: 30 * DAY_MS },
  { status: "succeeded", ageMs: 0 },
])("a $status repayment aged $ageMs ms is not polled again", ({ status, ageMs }) => {
  expect(getNextPollTime({ status, createdAt: CREATED_AT }, new Date(ageMs))).toBeNull();
});
