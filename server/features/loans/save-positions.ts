import type { InstallmentPosition } from "@lending/core/loan/installment.ts";
import type { LoanPosition } from "@lending/core/loan/position.ts";
import type { Selectable } from "kysely";
import { updateRows } from "../../db/bulk.ts";
import type { Installments } from "../../db/schema.generated.ts";
import type { Transaction } from "../../db/transaction.ts";
import type { AccountState } from "../ledger/product.ts";
import { addNotifications, type NewNotification } from "../notifications/add-notifications.ts";
import type { StoredLoan } from "./load-facts.ts";

type LoanAccountState = AccountState<StoredLoan, LoanPosition>;

interface InstallmentPair {
  stored: Selectable<Installments>;
  computed: InstallmentPosition;
}

const POSITION_COLUMNS = ["status", "amountDue", "amountPaid", "penalty", "paidOn"] as const;

export async function savePositions(tx: Transaction, states: LoanAccountState[]): Promise<void> {
  const loanRows = states
    .filter(hasStatusChanged)
    .map(({ facts, position }) => ({ id: facts.id, status: position.status }));
  const installmentRows: Pick<InstallmentPosition, "id" | (typeof POSITION_COLUMNS)[number]>[] = [];
  const notifications: NewNotification[] = [];
  for (const state of states) {
    for (const { stored, computed } of pairInstallments(state).filter(hasInstallmentChanged)) {
      const { id, status, amountDue, amountPaid, penalty, paidOn } = computed;
      installmentRows.push({ id, status, amountDue, amountPaid, penalty, paidOn });
      if (stored.status === "upcoming" && status === "due")
        notifications.push(...toDueNotifications(state, id));
    }
  }
  await updateRows(tx.db, "loans", loanRows);
  await updateRows(tx.db, "installments", installmentRows);
  await addNotifications(tx, notifications);
}

export function hasUnsavedChanges(state: LoanAccountState): boolean {
  return hasStatusChanged(state) || pairInstallments(state).some(hasInstallmentChanged);
}

export function pairInstallments({ facts, position }: LoanAccountState): InstallmentPair[] {
  return facts.installments.map((stored, index) => {
    const computed = position.installments[index];
    if (!computed) throw new Error(`The position of loan ${facts.id} lacks installment ${stored.seq}`);
    return { stored, computed };
  });
}

function hasStatusChanged({ facts, position }: LoanAccountState): boolean {
  return facts.status !== position.status;
}

function hasInstallmentChanged({ stored, computed }: InstallmentPair): boolean {
  return POSITION_COLUMNS.some((column) => stored[column] !== computed[column]);
}

function toDueNotifications({ facts, position }: LoanAccountState, installmentId: string): NewNotification[] {
  const { id: accountId, userId, type: product } = facts;
  return position.dues
    .filter((due) => due.targetId === installmentId)
    .map(({ amount, dueDate }) => ({
      userId,
      event: { type: "installment_due", accountId, product, amount, dueDate },
    }));
}
