import { toLoanTerms } from "@lending/core/loan/request.ts";
import type { Centavos } from "@lending/core/money.ts";
import { v7 as uuidv7 } from "uuid";
import type { Database } from "../../db/database.ts";
import type { Transaction } from "../../db/transaction.ts";
import { RefusalError } from "../../refusal-error.ts";
import { startLoan } from "../loans/start-loan.ts";
import type { PurchaseCode } from "../purchase-codes/redeem-code.ts";
import {
  closeApplication,
  isLoanApplication,
  loadApplicationRow,
  type LoanApplicationRow,
} from "./application-row.ts";
import { assertStoreCanConfirm } from "./store-eligibility.ts";

/** The application behind a live loan code, if the store may confirm it. */
export async function lookUpLoanSale(
  db: Database,
  purchaseCode: PurchaseCode,
  storeId: string,
): Promise<LoanApplicationRow> {
  const application = await loadApplicationRow(db, {
    id: purchaseCode.subjectId,
    userId: purchaseCode.userId,
  });
  if (!isLoanApplication(application)) throw new Error(`Application ${application.id} is not for a loan`);
  await assertStoreCanConfirm(db, application, storeId);
  return application;
}

/** Starts the loan for a code that `tx` has redeemed, and returns the loan's id. */
export async function convertApplication(
  tx: Transaction,
  purchaseCode: PurchaseCode,
  sale: { storeId: string; amount: Centavos },
): Promise<string> {
  const application = await lookUpLoanSale(tx.db, purchaseCode, sale.storeId);
  const { userId, issuerId, amount, downPayment, penaltyRate, penaltyGraceDays } = application;
  if (sale.amount !== amount) throw new RefusalError({ code: "amount_mismatch", expectedAmount: amount });

  const loanId = uuidv7();
  await startLoan(tx, {
    ...toLoanTerms(application),
    id: loanId,
    userId,
    issuerId,
    storeId: sale.storeId,
    downPayment,
    penaltyRate,
    penaltyGraceDays,
  });
  await closeApplication(tx, application, { status: "converted", accountId: loanId });
  return loanId;
}
