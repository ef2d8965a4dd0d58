import { expect, test } from "vitest";
import { getScheduleWindow } from "./schedule-window.ts";

function listVisibleSeqs(countsByStatus) {
  const installments = Object.entries(countsByStatus)
    .flatMap(([status, count]) => Array.from({ length: count }, () => status))
    .map((status, index) => ({ seq: index + 1, status }));
  return getScheduleWindow(installments).map(({ seq }) => seq);
}

test("a short schedule is shown whole", () => {
  expect(listVisibleSeqs({ paid: 2, upcoming: 1 })).toEqual([1, 2, 3]);
});

test("a long schedule starts at the last paid installment", () => {
  expect(listVisibleSeqs({ paid: 10, upcoming: 26 })).toEqual([10, 11, 12, 13, 14, 15]);
});

test("the window grows to include every late and due installment", () => {
  expect(listVisibleSeqs({ late: 7, due: 1, upcoming: 4 })).toEqual([1, 2, 3, 4, 5, 6, 7, 8]);
});

test("a paid loan's schedule starts at its first installment", () => {
  expect(listVisibleSeqs({ paid: 36 })).toEqual([1, 2, 3, 4, 5, 6]);
});
