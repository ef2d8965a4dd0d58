import { addMonths, HOUR_MS } from "@lending/core/day.ts";
import { expect, test } from "vitest";
import { createLocalization } from "../../i18n/localization.ts";
import { planReminders } from "./reminders.ts";

const SERVER_TIME = { now: Date.parse("2027-01-15T10:00+08:00"), clockOffsetMs: 0 };
const DUE = {
  accountId: "loan",
  product: "product",
  targetId: "installment",
  dueDate: "2027-02-15",
  amount: 212_000,
};

const { i18n } = await createLocalization(
  () => "en",
  () => "2027-01-15",
);

function planTriggers(dues, serverTime = SERVER_TIME) {
  return planReminders(i18n.t, dues, serverTime).map((reminder) => reminder.triggerAt);
}

test("a due is reminded at 09:00 in Manila, 3 days before and on the day", () => {
  expect(planTriggers([DUE])).toEqual([
    new Date("2027-02-12T09:00+08:00"),
    new Date("2027-02-15T09:00+08:00"),
  ]);
});

test.each([
  ["2027-02-12T08:59+08:00", 2],
  ["2027-02-12T09:00+08:00", 1],
  ["2027-02-15T09:00+08:00", 0],
])("at %s, %i reminders remain", (now, expectedCount) => {
  expect(planTriggers([DUE], { ...SERVER_TIME, now: Date.parse(now) })).toHaveLength(expectedCount);
});

test("on a phone whose clock is 2 hours slow, the trigger is at 07:00 by that clock", () => {
  const [triggerAt] = planTriggers([DUE], { ...SERVER_TIME, clockOffsetMs: 2 * HOUR_MS });
  expect(triggerAt).toEqual(new Date("2027-02-12T07:00+08:00"));
});

test("only the nearest 60 reminders are kept", () => {
  const dues = Array.from({ length: 36 }, (_, index) => ({ ...DUE, dueDate: addMonths(DUE.dueDate, index) }));
  const triggers = planTriggers(dues.reverse());
  expect(triggers).toHaveLength(60);
  expect(triggers.at(-1)).toEqual(new Date("2029-07-15T09:00+08:00"));
});

test("reminders of dues that share a day or a target have distinct ids", () => {
  const dues = [DUE, { ...DUE, targetId: "line" }, { ...DUE, targetId: "line", dueDate: "2027-03-15" }];
  const ids = planReminders(i18n.t, dues, SERVER_TIME).map((reminder) => reminder.id);
  expect(new Set(ids).size).toBe(6);
});

test("a reminder names the product and the day, but no amount", () => {
  const body = "Product loan, due Feb\u00a015. Tap to see it or pay.";
  expect(planReminders(i18n.t, [DUE], SERVER_TIME)).toMatchObject([
    { title: "Payment due in 3 days", body },
    { title: "Payment due today", body },
  ]);
});
