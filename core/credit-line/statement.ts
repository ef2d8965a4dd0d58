import type { Due } from "../account.ts";
import type { Day } from "../day.ts";
import {
  type Centavos,
  fromPesos,
  getMaxAmount,
  getMinAmount,
  multiplyAmount,
  subtractAmounts,
  sumAmounts,
  ZERO,
} from "../money.ts";
import { type Rate, toRate, toRatio } from "../rate.ts";
import type { IssuedStatement } from "./facts.ts";

/** A minimum includes the larger of `MINIMUM_DUE_FLOOR` and `MINIMUM_DUE_RATE` of the unpaid purchases. */
export const MINIMUM_DUE_FLOOR: Centavos = fromPesos(500);
export const MINIMUM_DUE_RATE: Rate = toRate("0.05");

type StatementStatus = "open" | "paid" | "overdue";

export type MinimumDueInputs = Pick<
  IssuedStatement,
  "totalDue" | "carriedMinimum" | "closingInterest" | "unpaidPurchases"
>;

/** How far an issued statement has been paid. */
export interface Settlement {
  paid: Centavos;
  unpaid: Centavos;
  unpaidMinimum: Centavos;
  status: StatementStatus;
}

export function computePurchaseMinimum(unpaidPurchases: Centavos): Centavos {
  return getMaxAmount(MINIMUM_DUE_FLOOR, multiplyAmount(unpaidPurchases, toRatio(MINIMUM_DUE_RATE)));
}

export function computeMinimumDue(inputs: MinimumDueInputs): Centavos {
  const { totalDue, carriedMinimum, closingInterest, unpaidPurchases } = inputs;
  const uncapped = sumAmounts([carriedMinimum, closingInterest, computePurchaseMinimum(unpaidPurchases)]);
  return getMinAmount(uncapped, totalDue);
}

/**
 * `credited` is the payments that the statement was issued without, plus later refunds of purchases that it billed.
 * `owed` is what remains of the purchases and interest that it billed, which a late confirmation can make smaller.
 */
export function settleStatement(
  { totalDue, minimumDue, dueDate }: IssuedStatement,
  { credited, owed }: { credited: Centavos; owed: Centavos },
  today: Day,
): Settlement {
  const paid = getMinAmount(credited, totalDue);
  const unpaid = getMinAmount(subtractAmounts(totalDue, paid), owed);
  const unpaidMinimum = getMinAmount(getMaxAmount(ZERO, subtractAmounts(minimumDue, paid)), unpaid);
  return { paid, unpaid, unpaidMinimum, status: getStatus(unpaid, unpaidMinimum, today > dueDate) };
}

function getStatus(unpaid: Centavos, unpaidMinimum: Centavos, isPastDueDate: boolean): StatementStatus {
  if (isPastDueDate) return unpaidMinimum === 0 ? "paid" : "overdue";
  return unpaid === 0 ? "paid" : "open";
}

/** A payment counts toward every unpaid minimum at once, so each due is what its minimum adds to the earlier ones. */
export function computeDues(lineId: string, statements: (Settlement & { issued: IssuedStatement })[]): Due[] {
  const dues: Due[] = [];
  let earlierTotal = ZERO;
  for (const { issued, unpaidMinimum } of statements) {
    if (unpaidMinimum <= earlierTotal) continue;
    const amount = subtractAmounts(unpaidMinimum, earlierTotal);
    dues.push({ targetType: "credit_line", targetId: lineId, dueDate: issued.dueDate, amount });
    earlierTotal = unpaidMinimum;
  }
  return dues;
}
