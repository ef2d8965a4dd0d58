import type { Due } from "../account.ts";
import { addDays, compareDays, type Day, getLaterDay } from "../day.ts";
import { DUE_WINDOW_DAY_COUNT } from "./installment.ts";
import { getLastFreeDay } from "./interest.ts";
import { getPenaltyDay } from "./penalty.ts";
import type { LoanState } from "./state.ts";

/** Grace is shorter than a month, so only the installments on either side of `today` can change next. */
export function findNextChangeDay(state: LoanState, dues: readonly Due[], today: Day): Day | null {
  if (state.closedOn) return null;
  const pastCount = state.installments.filter(({ facts }) => facts.dueDate <= today).length;
  const previous = state.installments[pastCount - 1];
  const next = state.installments[pastCount];

  const changeDays: Day[] = [];
  if (previous && !previous.paidOn) {
    changeDays.push(addDays(previous.facts.dueDate, 1), getPenaltyDay(state.facts, previous.facts.dueDate));
  }
  if (next) changeDays.push(next.facts.dueDate);
  if (next && !next.paidOn) changeDays.push(addDays(next.facts.dueDate, -DUE_WINDOW_DAY_COUNT));
  // When the late installments ask for the whole payoff, they grow with each day's interest.
  if (state.runningMonth && dues.every((due) => due.dueDate < today)) {
    changeDays.push(addDays(getLaterDay(today, getLastFreeDay(state.runningMonth)), 1));
  }
  return changeDays.filter((day) => day > today).sort(compareDays)[0] ?? null;
}
