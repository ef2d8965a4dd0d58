import { addAmounts, type Centavos, subtractAmounts, ZERO } from "./money.ts";

type LedgerAccount =
  | "cash"
  | "receivables"
  | "owed_by_customers"
  | "deposits"
  | "owed_to_customers"
  | "owed_to_stores"
  | "withholding_tax_payable"
  | "interest_income"
  | "penalty_income"
  | "cashback_expense"
  | "deposit_interest_expense"
  | "write_off_expense";

interface JournalSides {
  debit: LedgerAccount;
  credit: LedgerAccount;
}

export const MOVEMENT_SIDES = {
  /** A loan's amount financed, or credit purchases. */
  disbursement: { debit: "receivables", credit: "owed_to_stores" },
  refund: { debit: "owed_to_stores", credit: "receivables" },
  interest: { debit: "receivables", credit: "interest_income" },
  penalty: { debit: "receivables", credit: "penalty_income" },
  cashback: { debit: "cashback_expense", credit: "receivables" },
  /** Everything paid to a loan or line, including any excess. */
  payment: { debit: "cash", credit: "receivables" },
  excess: { debit: "receivables", credit: "owed_to_customers" },
  /** The part of a written-off loan that has not been recovered. */
  write_off: { debit: "write_off_expense", credit: "receivables" },
  /** Everything paid to a deposit, including any excess. */
  deposit_payment: { debit: "cash", credit: "deposits" },
  /** Negative when a reversal leaves a deposit worth less than was paid out of it. */
  deposit_excess: { debit: "deposits", credit: "owed_to_customers" },
  /** Gross of withholding tax. */
  deposit_interest: { debit: "deposit_interest_expense", credit: "deposits" },
  withholding_tax: { debit: "deposits", credit: "withholding_tax_payable" },
  deposit_payout: { debit: "deposits", credit: "cash" },
  excess_payout: { debit: "owed_to_customers", credit: "cash" },
  /** Money paid out that a later reversal shows was not the customer's. */
  overpaid_payout: { debit: "owed_by_customers", credit: "owed_to_customers" },
} as const satisfies Record<string, JournalSides>;

type MovementKind = keyof typeof MOVEMENT_SIDES;

const MOVEMENT_KINDS = Object.keys(MOVEMENT_SIDES) as MovementKind[];

/** An account's lifetime total of each kind of movement. A missing kind is zero. */
export type MovementTotals = Partial<Record<MovementKind, Centavos>>;

export interface Posting extends JournalSides {
  kind: MovementKind;
  amount: Centavos;
}

/** The postings that take the journal from `posted` to `totals`. A total that fell is posted with its sides swapped. */
export function computePostings(posted: MovementTotals, totals: MovementTotals): Posting[] {
  const postings: Posting[] = [];
  for (const kind of MOVEMENT_KINDS) {
    const { debit, credit } = MOVEMENT_SIDES[kind];
    const before = posted[kind] ?? ZERO;
    const after = totals[kind] ?? ZERO;
    if (after > before) postings.push({ kind, debit, credit, amount: subtractAmounts(after, before) });
    if (after < before)
      postings.push({ kind, debit: credit, credit: debit, amount: subtractAmounts(before, after) });
  }
  return postings;
}

/** All that the account has ever owed back to the customer, paid out or not. */
export function getExcess(totals: MovementTotals): Centavos {
  return addAmounts(totals.excess ?? ZERO, totals.deposit_excess ?? ZERO);
}
