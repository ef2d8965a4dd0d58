import type { Payment } from "../account.ts";
import { type Centavos, subtractAmounts, sumAmounts, ZERO } from "../money.ts";
import { getPeriodStart } from "./cycle.ts";
import type { IssuedStatement, Purchase, Refund } from "./facts.ts";
import type { StatementPosition } from "./replay-periods.ts";

/** `totalDue` = previousBalance + purchases − cashback − refunds + cashbackReversed − payments + interest + adjustments. */
export interface StatementSummary {
  previousBalance: Centavos;
  purchases: Centavos;
  cashback: Centavos;
  refunds: Centavos;
  cashbackReversed: Centavos;
  payments: Centavos;
  interest: Centavos;
  /** Signed: overpayments moved to money owed, reversed payments, and interest that a late confirmation lifted. */
  adjustments: Centavos;
}

export interface StatementEntries {
  purchases: Pick<Purchase, "amount" | "originalCashback">[];
  refunds: Pick<Refund, "amount">[];
  payments: Payment[];
}

/** The statement of the period just before. Undefined if that period closed with nothing owed. */
export function findPreviousStatement(
  statements: IssuedStatement[],
  { periodEnd }: IssuedStatement,
): IssuedStatement | undefined {
  return statements.find(({ dueDate }) => dueDate === periodEnd);
}

/** The payments that a statement lists, including any that the previous statement was issued too early to count. */
export function listStatementPayments(
  statement: IssuedStatement,
  previous: IssuedStatement | undefined,
  payments: Payment[],
): Payment[] {
  const included = payments.filter(({ id }) => statement.paymentIds.includes(id));
  // With no previous statement, earlier payments are already part of the zero opening balance.
  return previous ? included : included.filter(({ day }) => day >= getPeriodStart(statement.periodEnd));
}

export function summarizeStatement(
  { issued, netRefunds }: StatementPosition,
  previous: IssuedStatement | undefined,
  entries: StatementEntries,
): StatementSummary {
  const { interest, totalDue } = issued;
  const previousBalance = previous?.totalDue ?? ZERO;
  const purchases = sumAmounts(entries.purchases.map(({ amount }) => amount));
  const cashback = sumAmounts(entries.purchases.map(({ originalCashback }) => originalCashback));
  const refunds = sumAmounts(entries.refunds.map(({ amount }) => amount));
  const payments = sumAmounts(entries.payments.map(({ amount }) => amount));
  const cashbackReversed = subtractAmounts(refunds, netRefunds);

  const debits = sumAmounts([previousBalance, purchases, cashbackReversed, interest]);
  const credits = sumAmounts([cashback, refunds, payments]);
  const adjustments = subtractAmounts(totalDue, subtractAmounts(debits, credits));
  return { previousBalance, purchases, cashback, refunds, cashbackReversed, payments, interest, adjustments };
}
