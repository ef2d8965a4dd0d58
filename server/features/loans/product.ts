import { computeLoanPosition, type LoanPosition } from "@lending/core/loan/position.ts";
import { checkLoanPayment } from "@lending/core/loan/repay-options.ts";
import type { Product } from "../ledger/product.ts";
import { loadFacts, type StoredLoan } from "./load-facts.ts";
import { hasUnsavedChanges, savePositions } from "./save-positions.ts";

export const loanProduct: Product<StoredLoan, LoanPosition> = {
  kind: "loan",
  loadFacts,
  computePosition: computeLoanPosition,
  savePositions,
  hasUnsavedChanges,

  toCard: ({ facts: { type, storeName, termMonths }, position: { status, paidCount, unpaidPenalty } }) => ({
    product: type,
    status,
    storeName,
    paidCount,
    termMonths,
    unpaidPenalty,
  }),

  findTargetAccountId: async (db, { targetId }) => {
    const installment = await db
      .selectFrom("installments")
      .select("loanId")
      .where("id", "=", targetId)
      .executeTakeFirst();
    return installment?.loanId;
  },

  checkPayment: async (_db, { position }, amount) => checkLoanPayment(position, amount),
};
