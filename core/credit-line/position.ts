import type { AccountPosition, TimedPayment } from "../account.ts";
import { addDays, type Day } from "../day.ts";
import { addAmounts, type Centavos, getMaxAmount, sumAmounts, ZERO } from "../money.ts";
import { getPayoff, getUsed, type LineBalance } from "./balance.ts";
import { getNoticeDay } from "./cycle.ts";
import type { LineFacts, RateChange } from "./facts.ts";
import { computeInterest } from "./interest.ts";
import { getAvailable, type LineStatus } from "./purchase.ts";
import { settleStatements, type StatementPosition } from "./replay-periods.ts";
import { replayFacts } from "./replay.ts";
import { computeDues } from "./statement.ts";

type FreezeReason = "operator" | "overdue";

export interface LinePosition extends AccountPosition {
  status: LineStatus;
  freezeReason: FreezeReason | null;
  limit: Centavos;
  available: Centavos;
  /** What is left of every statement's minimum: the total of `dues`. */
  minimumDue: Centavos;
  /** What is left of the latest statement, and at least `minimumDue`. */
  statementBalance: Centavos;
  lineBalance: LineBalance;
  /** A rate that applies from the next period. */
  nextRate: RateChange | null;
  /** Oldest first. Those beyond the statements in the facts are newly issued, and the caller stores them. */
  statements: StatementPosition[];
}

export function computeLinePosition(facts: LineFacts, payments: TimedPayment[], today: Day): LinePosition {
  const state = replayFacts(facts, payments, today);
  const { balance, purchases } = state;
  const used = getUsed(balance);
  const payoff = getPayoff(balance);
  const statements = settleStatements(state, today);
  const dues = computeDues(facts.id, statements);
  const minimumDue = sumAmounts(dues.map((due) => due.amount));
  const interestCharged = addAmounts(state.interestPaid, balance.chargedInterest);
  const { status, freezeReason } = getStatus(facts, statements);
  return {
    status,
    freezeReason,
    // A reversed payment can leave a debt on a closed line, which then returns to Home until it is paid.
    isOpen: facts.closedAt === null || payoff > 0,
    limit: facts.limit,
    balance: used,
    available: getAvailable(status, facts.limit, used),
    payoff,
    minimumDue,
    statementBalance: getMaxAmount(statements.at(-1)?.unpaid ?? ZERO, minimumDue),
    lineBalance: balance,
    nextRate: findNextRate(facts, balance),
    statements,
    dues,
    allocations: state.allocations,
    charges: { penalty: ZERO, interest: addAmounts(interestCharged, computeInterest(balance)) },
    movements: {
      disbursement: sumAmounts(facts.purchases.map((purchase) => purchase.amount)),
      cashback: sumAmounts(purchases.map((purchase) => purchase.cashback)),
      refund: sumAmounts(facts.refunds.map((refund) => refund.amount)),
      interest: interestCharged,
      payment: sumAmounts(payments.map((payment) => payment.amount)),
      excess: state.excess,
    },
    excessCause: state.excessCause,
    nextChangeDay: payoff === 0 ? null : getNextChangeDay(balance.periodEnd, statements, today),
  };
}

function getStatus(
  facts: LineFacts,
  statements: StatementPosition[],
): Pick<LinePosition, "status" | "freezeReason"> {
  if (facts.closedAt !== null) return { status: "closed", freezeReason: null };
  if (facts.isFrozenByOperator) return { status: "frozen", freezeReason: "operator" };
  if (statements.some(({ status }) => status === "overdue"))
    return { status: "frozen", freezeReason: "overdue" };
  return { status: "active", freezeReason: null };
}

function findNextRate(
  { rateChanges }: LineFacts,
  { periodEnd, monthlyRate }: LineBalance,
): RateChange | null {
  const change = rateChanges.find(({ effectiveFrom }) => effectiveFrom > periodEnd);
  return change && change.monthlyRate !== monthlyRate ? change : null;
}

/** An open statement is due on `periodEnd`, so it turns overdue on the day that the next one is issued. */
function getNextChangeDay(periodEnd: Day, statements: StatementPosition[], today: Day): Day {
  const noticeDay = getNoticeDay(periodEnd);
  return statements.at(-1)?.status === "open" && today < noticeDay ? noticeDay : addDays(periodEnd, 1);
}
