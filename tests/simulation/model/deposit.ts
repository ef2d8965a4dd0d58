import { addCalendarMonths, divideRounded, RATE_SCALE, scaleRate, sumBy, toDayNumber } from "./arithmetic.ts";
import { type Deposit, listCreditedPayments } from "./records.ts";

/** Applies the rules of docs/deposits.md. `withdrawal` is what a withdrawal pays, and is undefined without funding. */
export function modelDeposit(deposit: Deposit, today: number) {
  const { principal, payout } = deposit;
  const payments = listCreditedPayments(deposit);
  const netPaidIn = sumBy(payments, (payment) => payment.amount) - (payout?.amount ?? 0);
  const funding = payments.find((payment) => payment.amount === principal);
  if (deposit.isDiscarded) return { status: "discarded", balance: 0, excess: netPaidIn };
  if (!funding) return { status: payout ? "withdrawn" : "awaiting_funding", balance: 0, excess: netPaidIn };

  const openingDay = toDayNumber(funding.effectiveAtMs);
  const maturityDay = addCalendarMonths(openingDay, deposit.termMonths);
  const isMatured = (payout?.day ?? today) >= maturityDay;
  const heldDayCount = Math.max(0, (deposit.requestDay ?? today) - openingDay);
  const interest = isMatured
    ? computeNetInterest(principal, deposit.annualRate, maturityDay - openingDay)
    : computeNetInterest(principal, deposit.earlyWithdrawalRate, heldDayCount);
  const withdrawal = principal + interest;
  if (payout) return { status: "withdrawn", balance: 0, excess: netPaidIn + interest, withdrawal };
  const excess = netPaidIn - principal;
  if (isMatured) return { status: "matured", balance: withdrawal, excess, withdrawal };
  return { status: "active", balance: principal, excess, withdrawal };
}

function computeNetInterest(principal: number, annualRate: string, dayCount: number) {
  return divideRounded(BigInt(principal * dayCount) * scaleRate(annualRate) * 80n, RATE_SCALE * 365n * 100n);
}
