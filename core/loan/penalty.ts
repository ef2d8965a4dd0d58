import { addDays, type Day } from "../day.ts";
import { type Centavos, multiplyAmount } from "../money.ts";
import { toRatio } from "../rate.ts";
import type { PenaltyTerms } from "./facts.ts";

/** The penalty is charged at 00:00 on this day, before any of the day's payments. */
export function getPenaltyDay(terms: PenaltyTerms, dueDate: Day): Day {
  return addDays(dueDate, 1 + terms.penaltyGraceDays);
}

export function computePenalty(terms: PenaltyTerms, unpaidAmount: Centavos): Centavos {
  return multiplyAmount(unpaidAmount, toRatio(terms.penaltyRate));
}
