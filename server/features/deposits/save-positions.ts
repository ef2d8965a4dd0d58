import type { DepositPosition } from "@lending/core/deposit/position.ts";
import type { Centavos } from "@lending/core/money.ts";
import type { Selectable } from "kysely";
import { updateRows } from "../../db/bulk.ts";
import type { TimeDeposits } from "../../db/schema.generated.ts";
import type { Transaction } from "../../db/transaction.ts";
import type { AccountState } from "../ledger/product.ts";
import { addNotifications, type NewNotification } from "../notifications/add-notifications.ts";
import { awardRaffleEntries, type EarnedEntry } from "../raffle/award-entries.ts";
import { closeDepositApplications } from "./deposit-application.ts";

export type DepositRow = Selectable<TimeDeposits>;
export type DepositState = AccountState<DepositRow, DepositPosition>;

export function hasUnsavedChanges(state: DepositState): boolean {
  const { facts, position } = state;
  return (
    facts.status !== position.status ||
    facts.openedAt !== position.openedAt ||
    facts.maturesAt !== position.maturesAt ||
    facts.requestedAmount !== getRequestedAmount(state)
  );
}

export async function savePositions(tx: Transaction, states: DepositState[]): Promise<void> {
  const changed = states.filter(hasUnsavedChanges);
  const rows = changed.map((state) => {
    const { status, openedAt, maturesAt } = state.position;
    return { id: state.facts.id, status, openedAt, maturesAt, requestedAmount: getRequestedAmount(state) };
  });
  await updateRows(tx.db, "timeDeposits", rows);

  const funded = changed.filter(
    ({ facts, position }) => facts.openedAt === null && position.openedAt !== null,
  );
  const fundedIds = funded.map(({ facts }) => facts.id);
  await closeDepositApplications(tx, fundedIds, "converted");
  await awardRaffleEntries(tx, funded.flatMap(toRaffleEntries));

  const matured = changed.filter(
    ({ facts, position }) => facts.status !== "matured" && position.status === "matured",
  );
  await addNotifications(tx, matured.map(toMaturityNotification));
}

function getRequestedAmount({ facts, position }: DepositState): Centavos | null {
  const isRequested = facts.withdrawalRequestedOn !== null && facts.paidOutOn === null;
  return isRequested && position.withdrawal ? position.withdrawal.total : null;
}

/** The entry is earned when the funding counts from, however late it is confirmed. */
function toRaffleEntries({ facts, payments, position }: DepositState): EarnedEntry[] {
  return payments
    .filter((payment) => payment.id === position.fundingPaymentId)
    .map(({ effectiveAt }) => ({
      userId: facts.userId,
      reason: "new_product",
      sourceId: facts.id,
      earnedAt: effectiveAt,
    }));
}

function toMaturityNotification({ facts, position }: DepositState): NewNotification {
  return {
    userId: facts.userId,
    event: { type: "deposit_matured", depositId: facts.id, amount: position.balance },
  };
}
