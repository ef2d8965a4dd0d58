import { expect, test } from "vitest";
import { summarizeUpcomingDues } from "./upcoming-dues.ts";

test("the window holds late dues and ends on the 60th day", () => {
  const dues = [
    { dueDate: "2026-12-20", amount: 100 },
    { dueDate: "2027-03-11", amount: 20 },
    { dueDate: "2027-03-12", amount: 3 },
  ];
  expect(summarizeUpcomingDues(dues, "2027-01-10")).toMatchObject({ dues: dues.slice(0, 2), total: 120 });
});

test("a payday's total covers everything due on or before it", () => {
  const dues = [
    { dueDate: "2027-01-05", amount: 1000 },
    { dueDate: "2027-01-15", amount: 200 },
    { dueDate: "2027-01-31", amount: 30 },
    { dueDate: "2027-02-01", amount: 4 },
  ];
  expect(summarizeUpcomingDues(dues, "2027-01-10").paydayTotals).toEqual([
    { payday: "2027-01-15", total: 1200 },
    { payday: "2027-01-31", total: 1230 },
  ]);
});

test.each([
  ["2027-01-15", ["2027-01-15", "2027-01-31"]],
  ["2028-02-16", ["2028-02-29", "2028-03-15"]],
  ["2027-12-31", ["2027-12-31", "2028-01-15"]],
])("on %s the next paydays are %j", (today, expected) => {
  expect(summarizeUpcomingDues([], today).paydayTotals.map(({ payday }) => payday)).toEqual(expected);
});
