import type { RepaymentRequest } from "@lending/core/api/repayments.ts";
import { readRepayment } from "@lending/server/features/repayments/read-repayment.ts";
import { settlePayments } from "@lending/server/features/repayments/settle-payments.ts";
import { startRepayment } from "@lending/server/features/repayments/start-repayment.ts";
import { recordOutcome } from "../../payments/routes.ts";
import type { StepContext } from "./step-context.ts";

/** Starts a repayment, has the simulated provider take it, and settles it. */
export async function completePayment(context: StepContext, request: RepaymentRequest): Promise<void> {
  const { userId, devDb, clock } = context;
  const id = await startRepayment(context, userId, request, undefined);
  const { providerRef } = await readRepayment(context, { id, userId });
  const result = await recordOutcome(
    devDb,
    providerRef,
    { outcome: "succeeded", deliver: false },
    clock.now(),
  );
  await settlePayments(context, [result]);
}
