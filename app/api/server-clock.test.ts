import { expect, test } from "vitest";
import { computeClockOffset } from "./server-clock.ts";

test("a phone an hour behind gets an offset of an hour", () => {
  expect(computeClockOffset(0, { sentAt: 0, receivedAt: 400, serverTime: 3_600_200 })).toBe(3_600_000);
});

test("a slow response leaves a consistent offset unchanged", () => {
  expect(computeClockOffset(5000, { sentAt: 0, receivedAt: 18_000, serverTime: 5100 })).toBe(5000);
});
