import type { Receipt, Repayment } from "@lending/core/api/repayments.ts";
import type { Selectable } from "kysely";
import type { Context } from "../../context.ts";
import type { Database } from "../../db/database.ts";
import type { Repayments } from "../../db/schema.generated.ts";
import type { OwnedRow } from "../../feature.ts";
import { createNotFoundError } from "../../refusal-error.ts";
import { readAccount } from "../ledger/read-account.ts";
import { getPaymentPageUrl } from "./checkout.ts";
import { ACCOUNT_KIND_BY_TARGET } from "./target-account.ts";

export type RepaymentRow = Selectable<Repayments>;

export function loadRepaymentRow(db: Database, { id, userId }: OwnedRow): Promise<RepaymentRow> {
  return db
    .selectFrom("repayments")
    .selectAll()
    .where("id", "=", id)
    .where("userId", "=", userId)
    .executeTakeFirstOrThrow(createNotFoundError);
}

export async function readRepayment(context: Context, key: OwnedRow): Promise<Repayment> {
  const repayment = await loadRepaymentRow(context.db, key);
  return {
    ...repayment,
    createdAt: repayment.createdAt.toISOString(),
    checkoutUrl: getPaymentPageUrl(context.config, repayment.id),
    receipt: repayment.status === "succeeded" ? await readReceipt(context, repayment) : null,
  };
}

/** Computed on each read, because late confirmation of an earlier payment changes what this one covered. */
async function readReceipt(context: Context, repayment: RepaymentRow): Promise<Receipt | null> {
  const product = context.products[ACCOUNT_KIND_BY_TARGET[repayment.targetType]];
  const { payments, position } = await readAccount(context, product, {
    id: repayment.accountId,
    userId: repayment.userId,
  });
  const payment = payments.find(({ id }) => id === repayment.id);
  const covered = position.allocations.find(({ paymentId }) => paymentId === repayment.id);
  // A payment that the operator recorded is not a fact until due work credits it.
  if (!payment || !covered) return null;
  return {
    effectiveDate: payment.day,
    covered,
    lifted: { penalty: repayment.liftedPenalty, interest: repayment.liftedInterest },
    nextDue: position.dues[0] ?? null,
  };
}
