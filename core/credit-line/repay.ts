// What the Repay screen needs. Each function takes the server's position or the API's CreditLine alike.
import type { Due } from "../account.ts";
import type { Day } from "../day.ts";
import { addAmounts, type Centavos, getMaxAmount, subtractAmounts, ZERO } from "../money.ts";
import { checkPaymentAmount, type PaymentAmountRefusal } from "../payment.ts";
import {
  accrueInterest,
  applyPayment,
  chargeInterest,
  getPayoff,
  getUsed,
  type LineBalance,
  type PaymentResult,
  startNextPeriod,
} from "./balance.ts";
import { computeInterest } from "./interest.ts";
import type { LinePosition } from "./position.ts";
import { getAvailable } from "./purchase.ts";

export type LineSummary = Pick<
  LinePosition,
  "status" | "limit" | "payoff" | "minimumDue" | "statementBalance" | "dues" | "lineBalance" | "nextRate"
>;

export interface LineRepayOption {
  kind: "overdue" | "minimum" | "statement" | "payoff";
  amount: Centavos;
}

/** The interest that the statement closing on `periodEnd` would charge, with nothing more paid or bought. */
interface InterestForecast {
  periodEnd: Day;
  interest: Centavos;
}

/** The line as it would be just after a payment. */
export interface LinePaymentPreview extends Pick<
  LinePosition,
  "available" | "payoff" | "minimumDue" | "statementBalance"
> {
  covered: PaymentResult["covered"];
  used: Centavos;
  nextDue: Due | null;
  nextStatement: InterestForecast;
  /** What is left of an open statement is free until the next one closes, so its cost first appears here. */
  followingStatement: InterestForecast;
}

/** The least payment that leaves no statement overdue, and so unfreezes the line. */
export function getOverdueAmount({ dues, lineBalance }: LineSummary): Centavos {
  return accumulateDues(dues).findLast((due) => due.dueDate < lineBalance.day)?.amount ?? ZERO;
}

/** Smallest first, omitting zero amounts. Of options with the same amount, the one that settles more is kept. */
export function listLineRepayOptions(line: LineSummary): LineRepayOption[] {
  const options: LineRepayOption[] = [
    { kind: "overdue", amount: getOverdueAmount(line) },
    { kind: "minimum", amount: line.minimumDue },
    { kind: "statement", amount: line.statementBalance },
    { kind: "payoff", amount: line.payoff },
  ];
  return options.filter(({ amount }, index) => amount > 0 && amount !== options[index + 1]?.amount);
}

export function checkLinePayment(line: LineSummary, amount: Centavos): PaymentAmountRefusal | undefined {
  const dueAmounts = [...line.dues, ...accumulateDues(line.dues)].map((due) => due.amount);
  return checkPaymentAmount(amount, line.payoff, [...dueAmounts, line.statementBalance]);
}

export function previewLinePayment(line: LineSummary, amount: Centavos): LinePaymentPreview {
  const { balance, covered } = applyPayment(line.lineBalance, amount);
  const used = getUsed(balance);
  const uncoveredDue = accumulateDues(line.dues).find((due) => due.amount > amount);
  const nextClosing = accrueToPeriodEnd(balance);
  const followingRate = line.nextRate?.monthlyRate ?? balance.monthlyRate;
  const followingClosing = accrueToPeriodEnd(startNextPeriod(chargeInterest(nextClosing), followingRate));
  return {
    covered,
    used,
    available: getAvailable(line.status, line.limit, used),
    payoff: getPayoff(balance),
    minimumDue: getMaxAmount(ZERO, subtractAmounts(line.minimumDue, amount)),
    statementBalance: getMaxAmount(ZERO, subtractAmounts(line.statementBalance, amount)),
    nextDue: uncoveredDue ? { ...uncoveredDue, amount: subtractAmounts(uncoveredDue.amount, amount) } : null,
    nextStatement: { periodEnd: nextClosing.periodEnd, interest: computeInterest(nextClosing) },
    followingStatement: {
      periodEnd: followingClosing.periodEnd,
      interest: computeInterest(followingClosing),
    },
  };
}

function accrueToPeriodEnd(balance: LineBalance): LineBalance {
  return accrueInterest(balance, balance.periodEnd);
}

/** Each due, with its amount replaced by the total through it. */
function accumulateDues(dues: Due[]): Due[] {
  let total = ZERO;
  return dues.map((due) => {
    total = addAmounts(total, due.amount);
    return { ...due, amount: total };
  });
}
