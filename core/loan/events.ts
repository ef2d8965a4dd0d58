import type { Payment } from "../account.ts";
import { compareDays, type Day, getEarlierDay } from "../day.ts";
import { getPenaltyDay } from "./penalty.ts";
import type { InstallmentState, LoanState } from "./state.ts";

export interface ScheduleEvent {
  type: "month_end" | "penalty" | "month_start";
  day: Day;
  installment: InstallmentState;
}

export interface PaymentEvent {
  type: "payment";
  day: Day;
  payment: Payment;
}

type LoanEvent = ScheduleEvent | PaymentEvent;

/** A month starts at the end of its opening day, so that the day's payments can lower its interest. */
const ORDER_WITHIN_DAY: Record<LoanEvent["type"], number> = {
  month_end: 0,
  penalty: 1,
  payment: 2,
  month_start: 3,
};

/** Every event up to and including today's payments, in the order that they happen. */
export function listEvents(state: LoanState, payments: readonly Payment[], today: Day): LoanEvent[] {
  // A payment dated after `today`, by a clock that is slightly ahead, still counts.
  const events: LoanEvent[] = payments.map((payment) => ({
    type: "payment",
    day: getEarlierDay(payment.day, today),
    payment,
  }));
  let openingDay = state.facts.startDate;
  for (const installment of state.installments) {
    if (openingDay >= today) break;
    const { dueDate } = installment.facts;
    const penaltyDay = getPenaltyDay(state.facts, dueDate);
    events.push({ type: "month_start", day: openingDay, installment });
    if (dueDate <= today) events.push({ type: "month_end", day: dueDate, installment });
    if (penaltyDay <= today) events.push({ type: "penalty", day: penaltyDay, installment });
    openingDay = dueDate;
  }
  return events.sort(
    (left, right) =>
      compareDays(left.day, right.day) || ORDER_WITHIN_DAY[left.type] - ORDER_WITHIN_DAY[right.type],
  );
}
