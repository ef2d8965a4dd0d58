import type { PenaltyTerms } from "@lending/core/loan/facts.ts";
import type { LoanRequest } from "@lending/core/loan/request.ts";
import type { Rate } from "@lending/core/rate.ts";
import type { Selectable } from "kysely";
import type { Database } from "../../db/database.ts";
import type { Applications, ApplicationStatus } from "../../db/schema.generated.ts";
import type { Transaction } from "../../db/transaction.ts";
import type { OwnedRow } from "../../feature.ts";
import { createNotFoundError } from "../../refusal-error.ts";

export type ApplicationRow = Selectable<Applications>;
export type LoanApplicationRow = ApplicationRow & LoanRequest & PenaltyTerms & { requestedRate: Rate };

export const OPEN_STATUSES: ApplicationStatus[] = ["submitted", "approved"];

/** The `loan_terms` constraint guarantees that a loan's application has all of its terms. */
export function isLoanApplication(application: ApplicationRow): application is LoanApplicationRow {
  return application.product === "product" || application.product === "moto";
}

export function loadApplicationRow(db: Database, { id, userId }: OwnedRow): Promise<ApplicationRow> {
  return db
    .selectFrom("applications")
    .selectAll()
    .where("id", "=", id)
    .where("userId", "=", userId)
    .executeTakeFirstOrThrow(createNotFoundError);
}

export function loadOpenApplications(db: Database, userId: string): Promise<ApplicationRow[]> {
  return db
    .selectFrom("applications")
    .selectAll()
    .where("userId", "=", userId)
    .where("status", "in", OPEN_STATUSES)
    .execute();
}

export async function closeApplication(
  tx: Transaction,
  { id, userId }: OwnedRow,
  outcome: { status: "cancelled" } | { status: "converted"; accountId: string },
): Promise<void> {
  await tx.db
    .updateTable("applications")
    .set({ ...outcome, closedAt: tx.now, attentionAt: null })
    .where("id", "=", id)
    .execute();
  tx.liveEvents.push({ userId, type: "application", id, status: outcome.status });
}
