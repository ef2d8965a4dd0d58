import { DAY_MS, splitDay } from "@lending/core/day.ts";
import { v7 as uuidv7 } from "uuid";
import type { Transaction } from "../../db/transaction.ts";
import type { OwnedRow } from "../../feature.ts";
import { openCreditLine } from "../credit-line/open-credit-line.ts";
import { addNotifications } from "../notifications/add-notifications.ts";
import { issueCode } from "../purchase-codes/issue-code.ts";
import {
  type ApplicationRow,
  closeApplication,
  isLoanApplication,
  loadApplicationRow,
  type LoanApplicationRow,
} from "./application-row.ts";

const LOAN_CODE_LIFETIME_MS = DAY_MS;
const MAX_STATEMENT_DAY = 28;

/** Applies what follows from the operator's decision, unless the customer has cancelled since. */
export async function applyDecision(tx: Transaction, key: OwnedRow): Promise<void> {
  const application = await loadApplicationRow(tx.db, key);
  const { id, userId, product, status } = application;
  if (status !== "approved" && status !== "rejected") return;

  await tx.db
    .updateTable("applications")
    .set({ decidedAt: tx.now, closedAt: status === "rejected" ? tx.now : null })
    .where("id", "=", id)
    .execute();
  tx.liveEvents.push({ userId, type: "application", id, status });
  await addNotifications(tx, [
    { userId, event: { type: "application_decision", applicationId: id, product, status } },
  ]);

  if (status === "rejected") return;
  if (isLoanApplication(application)) await issueLoanCode(tx, application);
  else await convertCreditApplication(tx, application);
}

/** An application has at most one code, which shares its id. */
async function issueLoanCode(tx: Transaction, { id, userId, amount }: LoanApplicationRow): Promise<void> {
  const expiresAt = new Date(tx.now.getTime() + LOAN_CODE_LIFETIME_MS);
  await issueCode(tx, { id, userId, kind: "loan", subjectId: id, amount, expiresAt });
  await tx.db.updateTable("applications").set({ attentionAt: expiresAt }).where("id", "=", id).execute();
}

async function convertCreditApplication(tx: Transaction, application: ApplicationRow): Promise<void> {
  const { userId, issuerId, creditLimit: limit, monthlyRate } = application;
  if (limit === null || monthlyRate === null) {
    throw new Error(`Approved application ${application.id} lacks creditLimit or monthlyRate`);
  }
  const accountId = uuidv7();
  const statementDay = application.statementDay ?? Math.min(splitDay(tx.today).dayOfMonth, MAX_STATEMENT_DAY);
  await openCreditLine(tx, { id: accountId, userId, issuerId, limit, monthlyRate, statementDay });
  await closeApplication(tx, application, { status: "converted", accountId });
}
