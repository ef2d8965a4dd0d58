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
  const installmentRows = states
    .flatMap(findChangedInstallments)
    .map(({ computed: { id, status, amountDue, amountPaid, penalty, paidOn } }) => ({
      id,
      status,
      amountDue,
      amountPaid,
      penalty,
      paidOn,
    }));
  await updateRows(tx.db, "loans", loanRows);
  await updateRows(tx.db, "installments", installmentRows);
  await addNotifications(tx, states.flatMap(listDueNotifications));
}

export function hasUnsavedChanges(state: LoanAccountState): boolean {
  return hasStatusChanged(state) || findChangedInstallments(state).length > 0;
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

function findChangedInstallments(state: LoanAccountState): InstallmentPair[] {
  return pairInstallments(state).filter(({ stored, computed }) =>
    POSITION_COLUMNS.some((column) => stored[column] !== computed[column]),
  );
}

function listDueNotifications(state: LoanAccountState): NewNotification[] {
  const { id: accountId, userId, type: product } = state.facts;
  const newlyDueIds = pairInstallments(state)
    .filter(({ stored, computed }) => stored.status === "upcoming" && computed.status === "due")
    .map(({ stored }) => stored.id);
  return state.position.dues
    .filter((due) => newlyDueIds.includes(due.targetId))
    .map(({ amount, dueDate }) => ({
      userId,
      event: { type: "installment_due", accountId, product, amount, dueDate },
    }));
}
