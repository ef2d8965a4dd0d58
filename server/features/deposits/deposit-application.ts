// A deposit's application has the deposit's id. It needs no decision, so it only mirrors the deposit.
import type { DepositTerms } from "@lending/core/deposit/terms.ts";
import { isAnyOf } from "../../db/bulk.ts";
import type { Transaction } from "../../db/transaction.ts";
import type { OwnedRow } from "../../feature.ts";

export async function insertDepositApplication(
  tx: Transaction,
  deposit: OwnedRow & DepositTerms,
  issuerId: string,
): Promise<void> {
  await tx.db
    .insertInto("applications")
    .values({
      id: deposit.id,
      accountId: deposit.id,
      userId: deposit.userId,
      issuerId,
      product: "deposit",
      status: "approved",
      amount: deposit.principal,
      termMonths: deposit.termMonths,
      createdAt: tx.now,
      decidedAt: tx.now,
    })
    .execute();
}

/** An application closes once: it stays `converted` if the funding is reversed. */
export async function closeDepositApplications(
  tx: Transaction,
  depositIds: string[],
  status: "converted" | "cancelled",
): Promise<void> {
  if (depositIds.length === 0) return;
  const applications = await tx.db
    .updateTable("applications")
    .set({ status, closedAt: tx.now })
    .where(isAnyOf("id", depositIds))
    .where("status", "=", "approved")
    .returning(["id", "userId"])
    .execute();
  for (const application of applications) tx.liveEvents.push({ ...application, type: "application", status });
}
