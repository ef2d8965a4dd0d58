import {
  applyFraction,
  applyRate,
  divideRounded,
  getDayOfMonth,
  RATE_SCALE,
  scaleRate,
  sumBy,
  toDayNumber,
} from "./arithmetic.ts";
import { type CreditLine, type Customer, listCreditedPayments, type Purchase } from "./records.ts";

const CASHBACK_CAP = 1_250_00;

interface Debt {
  unpaid: number;
  /** The statement days that have ended since the purchase. It bears interest after the second. */
  closingCount: number;
}

interface LineState {
  /** Oldest first. */
  debts: Debt[];
  /** Centavo-days times the scaled rate, not yet charged. */
  accrual: bigint;
  chargedInterest: number;
  excess: number;
}

/** Applies the rules of docs/credit-line.md one day and one purchase at a time. */
export function modelCreditLine(line: CreditLine, today: number) {
  const state: LineState = { debts: [], accrual: 0n, chargedInterest: 0, excess: 0 };
  const entriesByDay = Map.groupBy(listEntries(line, state), (entry) => toDayNumber(entry.timeMs));
  let rate = scaleRate(line.openingRate);
  // Starts a month early, so that a rate changed before the first entry takes effect.
  for (let day = Math.min(...entriesByDay.keys()) - 31; day <= today; day++) {
    state.accrual += rate * BigInt(sumBy(state.debts, (debt) => (debt.closingCount >= 2 ? debt.unpaid : 0)));
    for (const entry of entriesByDay.get(day) ?? []) entry.apply();
    if (getDayOfMonth(day) !== line.statementDay || day === today) continue;
    chargeInterest(state);
    for (const debt of state.debts) debt.closingCount += 1;
    rate = scaleRate(
      line.rateChanges.findLast((change) => change.day <= day)?.monthlyRate ?? line.openingRate,
    );
  }
  const balance = state.chargedInterest + sumBy(state.debts, (debt) => debt.unpaid);
  return { balance, payoff: balance + roundAccrual(state), penalties: 0, excess: state.excess };
}

/** Net of refunds, across all of the customer's lines. */
export function sumCashbackThisMonth(customer: Customer, today: number) {
  const purchases = customer.accounts
    .flatMap((account) => (account.kind === "credit_line" ? account.purchases : []))
    .filter((purchase) => toDayNumber(purchase.timeMs) > today - getDayOfMonth(today));
  return sumBy(purchases, (purchase) => getRemainingCashback(purchase));
}

export function computeCashback(customer: Customer, amount: number, cashbackRate: string, today: number) {
  return Math.min(applyRate(amount, cashbackRate), CASHBACK_CAP - sumCashbackThisMonth(customer, today));
}

export function getRemainingCashback(purchase: Purchase, refundCount = purchase.refunds.length) {
  const refunded = sumBy(purchase.refunds.slice(0, refundCount), (refund) => refund.amount);
  return purchase.cashback - applyFraction(purchase.cashback, refunded, purchase.amount);
}

function listEntries(line: CreditLine, state: LineState) {
  const entries = listCreditedPayments(line).map(({ effectiveAtMs, amount }) => ({
    timeMs: effectiveAtMs,
    apply: () => applyPayment(state, amount),
  }));
  for (const purchase of line.purchases) {
    const debt = { unpaid: purchase.amount - purchase.cashback, closingCount: 0 };
    entries.push({ timeMs: purchase.timeMs, apply: () => void state.debts.push(debt) });
    for (const [index, { timeMs, amount }] of purchase.refunds.entries()) {
      const lostCashback = getRemainingCashback(purchase, index) - getRemainingCashback(purchase, index + 1);
      entries.push({ timeMs, apply: () => applyPayment(state, reduceDebt(debt, amount - lostCashback)) });
    }
  }
  return entries.sort((left, right) => left.timeMs - right.timeMs);
}

function applyPayment(state: LineState, amount: number) {
  let remainder = reduceChargedInterest(state, amount);
  for (const debt of state.debts) remainder = reduceDebt(debt, remainder);
  if (remainder === 0) return;
  chargeInterest(state);
  state.excess += reduceChargedInterest(state, remainder);
}

/** Returns what is left of `amount`, as does `reduceChargedInterest`. */
function reduceDebt(debt: Debt, amount: number) {
  const reduction = Math.min(debt.unpaid, amount);
  debt.unpaid -= reduction;
  return amount - reduction;
}

function reduceChargedInterest(state: LineState, amount: number) {
  const reduction = Math.min(state.chargedInterest, amount);
  state.chargedInterest -= reduction;
  return amount - reduction;
}

function chargeInterest(state: LineState) {
  state.chargedInterest += roundAccrual(state);
  state.accrual = 0n;
}

function roundAccrual({ accrual }: LineState) {
  return divideRounded(accrual, 30n * RATE_SCALE);
}
