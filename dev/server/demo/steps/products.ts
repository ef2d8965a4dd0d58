import type { ApplicationRequest } from "@lending/core/api/applications.ts";
import type { RouteOutput } from "@lending/core/api/routes.ts";
import type { LoanRequest } from "@lending/core/loan/request.ts";
import type { Centavos } from "@lending/core/money.ts";
import { runTransaction, type Transaction } from "@lending/server/db/transaction.ts";
import { submitApplication } from "@lending/server/features/applications/submit-application.ts";
import { issueCreditCode } from "@lending/server/features/credit-line/credit-codes.ts";
import { createDeposit } from "@lending/server/features/deposits/create-deposit.ts";
import { confirmSale } from "@lending/server/features/pos/confirm-sale.ts";
import { v7 as uuidv7 } from "uuid";
import { findDemoStoreId, type StoreCategory } from "../stores.ts";
import { applyOperatorDecision, type OperatorArguments } from "./operator.ts";
import { completePayment } from "./payments.ts";
import type { StepContext } from "./step-context.ts";

/** Leaves the application approved, with a live purchase code. */
export async function approveLoan(
  context: StepContext,
  category: StoreCategory,
  request: LoanRequest,
): Promise<void> {
  const storeId = await findDemoStoreId(context.db, category);
  await runTransaction(context, (tx) =>
    createApprovedApplication(tx, context.userId, toApplicationRequest(request, storeId)),
  );
}

/** One transaction, because a running server would expire a backdated code before the store confirmed it. */
export async function startLoan(
  context: StepContext,
  category: StoreCategory,
  request: LoanRequest,
): Promise<void> {
  const storeId = await findDemoStoreId(context.db, category);
  await runTransaction(context, async (tx) => {
    const applicationId = await createApprovedApplication(
      tx,
      context.userId,
      toApplicationRequest(request, storeId),
    );
    await confirmCode(tx, { codeId: applicationId, storeId });
  });
}

export async function openCreditLine(context: StepContext, limitInPesos: number): Promise<void> {
  await runTransaction(context, (tx) =>
    createApprovedApplication(tx, context.userId, { product: "credit" }, { creditLimit: limitInPesos }),
  );
}

export async function makePurchase(
  context: StepContext,
  category: StoreCategory,
  amount: Centavos,
): Promise<void> {
  const storeId = await findDemoStoreId(context.db, category);
  const codeId = uuidv7();
  await runTransaction(context, async (tx) => {
    await issueCreditCode(tx, { id: codeId, userId: context.userId }, amount);
    await confirmCode(tx, { codeId, storeId });
  });
}

export async function openDeposit(
  context: StepContext,
  terms: RouteOutput<"POST /deposits", "body">,
): Promise<void> {
  const id = uuidv7();
  await runTransaction(context, (tx) => createDeposit(tx, { id, userId: context.userId }, terms));
  await completePayment(context, { targetType: "deposit_funding", targetId: id, amount: terms.principal });
}

function toApplicationRequest({ product, ...terms }: LoanRequest, storeId: string): ApplicationRequest {
  return product === "product" ? { ...terms, product, storeId } : { ...terms, product };
}

async function createApprovedApplication(
  tx: Transaction,
  userId: string,
  request: ApplicationRequest,
  approvedTerms: OperatorArguments = {},
): Promise<string> {
  const id = uuidv7();
  await submitApplication(tx, { id, userId }, request);
  await applyOperatorDecision(tx, userId, "approve_application", { id, ...approvedTerms });
  return id;
}

/** Confirms a sale for the code's whole amount. */
async function confirmCode(
  tx: Transaction,
  { codeId, storeId }: { codeId: string; storeId: string },
): Promise<void> {
  const request = await tx.db
    .selectFrom("purchaseCodes")
    .select(["code", "amount"])
    .where("id", "=", codeId)
    .executeTakeFirstOrThrow();
  await confirmSale(tx, { id: uuidv7(), storeId }, request);
}
