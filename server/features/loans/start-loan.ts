import type { LoanTerms, PenaltyTerms } from "@lending/core/loan/facts.ts";
import { quoteLoan } from "@lending/core/loan/quote.ts";
import { addDueDates, getRowAmount } from "@lending/core/loan/schedule.ts";
import type { Centavos } from "@lending/core/money.ts";
import { v7 as uuidv7 } from "uuid";
import { insertRows } from "../../db/bulk.ts";
import type { Transaction } from "../../db/transaction.ts";
import type { OwnedRow } from "../../feature.ts";
import { openAccount } from "../ledger/open-account.ts";
import { awardRaffleEntries } from "../raffle/award-entries.ts";

export interface NewLoan extends OwnedRow, LoanTerms, PenaltyTerms {
  issuerId: string;
  storeId: string;
  downPayment: Centavos;
}

/** Starts a loan today. The caller holds the customer's lock. */
export async function startLoan(tx: Transaction, { issuerId, ...loan }: NewLoan): Promise<void> {
  const { id, userId } = loan;
  const { schedule, monthlyPayment, monthlyEir } = quoteLoan(loan);
  const installments = addDueDates(schedule, tx.today).map((row) => ({
    ...row,
    id: uuidv7(),
    loanId: id,
    amountDue: getRowAmount(row),
  }));
  await openAccount(tx, { id, userId, issuerId, kind: "loan" }, async () => {
    await tx.db
      .insertInto("loans")
      .values({ ...loan, monthlyPayment, monthlyEir, startDate: tx.today, createdAt: tx.now })
      .execute();
    await insertRows(tx.db, "installments", installments);
  });
  await awardRaffleEntries(tx, [{ userId, reason: "new_product", sourceId: id, earnedAt: tx.now }]);
}
