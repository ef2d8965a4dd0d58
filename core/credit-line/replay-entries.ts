// How a purchase, a payment and a refund each change the state of a replay.
import type { ExcessCause, Payment } from "../account.ts";
import { addAmounts, type Centavos, getMinAmount, subtractAmounts, ZERO } from "../money.ts";
import { applyPayment, type PaymentResult } from "./balance.ts";
import { computeRemainingCashback } from "./cashback.ts";
import type { Purchase, Refund } from "./facts.ts";
import { recordInterestCharge } from "./replay-periods.ts";
import type { PurchaseState, ReplayState } from "./replay-state.ts";

export function postPurchase(state: ReplayState, purchase: Purchase): void {
  const { balance, period } = state;
  const cashback = purchase.originalCashback;
  const unpaid = subtractAmounts(purchase.amount, cashback);
  const purchaseState = { purchase, period, unpaid, refunded: ZERO, cashback };
  state.purchases.push(purchaseState);
  state.purchasesById.set(purchase.id, purchaseState);
  period.unpaidPurchases = addAmounts(period.unpaidPurchases, unpaid);
  balance.unbilled = addAmounts(balance.unbilled, unpaid);
}

export function postPayment(state: ReplayState, { id, amount }: Payment): void {
  state.allocations.push({ paymentId: id, ...applyCredit(state, amount, "overpayment") });
  state.paymentAmountsById.set(id, amount);
  state.unbilledPaymentIds.add(id);
}

/** Takes back cashback in proportion, lowers the purchase by the rest, and applies any remainder as a payment. */
export function postRefund(state: ReplayState, refund: Refund): void {
  const target = state.purchasesById.get(refund.creditTxnId);
  if (!target) throw new Error(`A refund precedes its purchase ${refund.creditTxnId}`);
  const previousCashback = target.cashback;
  target.refunded = addAmounts(target.refunded, refund.amount);
  target.cashback = computeRemainingCashback(target.purchase, target.refunded);

  const credit = subtractAmounts(refund.amount, subtractAmounts(previousCashback, target.cashback));
  target.period.refundsOfPurchases = addAmounts(target.period.refundsOfPurchases, credit);
  state.period.refundsPosted = addAmounts(state.period.refundsPosted, credit);

  const reduction = reducePurchase(target, credit);
  const debt = getDebtName(state, target);
  state.balance[debt] = subtractAmounts(state.balance[debt], reduction);
  applyCredit(state, subtractAmounts(credit, reduction), "refund");
}

function applyCredit(state: ReplayState, amount: Centavos, cause: ExcessCause): PaymentResult["covered"] {
  const { balance, covered } = applyPayment(state.balance, amount);
  const hasChargedInterest = balance.accruals.length < state.balance.accruals.length;
  if (hasChargedInterest) recordInterestCharge(state);
  state.balance = balance;
  state.interestPaid = addAmounts(state.interestPaid, covered.interest);
  state.excess = addAmounts(state.excess, covered.excess);
  if (covered.excess > 0) state.excessCause = cause;
  reduceOldestPurchases(state, covered.principal);
  return covered;
}

function reduceOldestPurchases(state: ReplayState, amount: Centavos): void {
  let remaining = amount;
  while (remaining > 0) {
    const oldest = state.purchases[state.oldestUnpaidIndex];
    if (!oldest) throw new Error(`The line's balance exceeds its unpaid purchases by ${remaining} centavos`);
    remaining = subtractAmounts(remaining, reducePurchase(oldest, remaining));
    if (oldest.unpaid === 0) state.oldestUnpaidIndex += 1;
  }
}

/** Lowers what is unpaid of a purchase by at most `maxAmount`, and returns the reduction. */
function reducePurchase(target: PurchaseState, maxAmount: Centavos): Centavos {
  const reduction = getMinAmount(target.unpaid, maxAmount);
  target.unpaid = subtractAmounts(target.unpaid, reduction);
  target.period.unpaidPurchases = subtractAmounts(target.period.unpaidPurchases, reduction);
  return reduction;
}

function getDebtName(
  state: ReplayState,
  { period }: PurchaseState,
): "unbilled" | "billed" | "interestBearing" {
  if (period === state.period) return "unbilled";
  return period === state.closedPeriods.at(-1) ? "billed" : "interestBearing";
}
