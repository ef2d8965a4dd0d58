import type { Charges, TimedPayment } from "@lending/core/account.ts";
import { getMaxAmount, subtractAmounts, ZERO } from "@lending/core/money.ts";
import { updateRows } from "../../db/bulk.ts";
import type { Transaction } from "../../db/transaction.ts";
import type { OwnedRow } from "../../feature.ts";
import type { AccountState } from "../ledger/product.ts";
import { addNotifications } from "../notifications/add-notifications.ts";

/** Records and announces the charges that new payments removed by counting from before today. */
export async function recordLiftedCharges(
  tx: Transaction,
  states: AccountState[],
  newPaymentIds: Set<string>,
): Promise<void> {
  const lifts: (OwnedRow & Charges)[] = [];
  for (const state of states) {
    const { userId } = state.account;
    const backdatedPayments = state.payments.filter(
      ({ id, day }) => newPaymentIds.has(id) && day < state.day,
    );
    for (const payment of backdatedPayments) {
      const lifted = computeLiftedCharges(tx, state, payment);
      if (lifted.penalty > 0 || lifted.interest > 0) lifts.push({ id: payment.id, userId, ...lifted });
    }
  }
  await updateRows(
    tx.db,
    "repayments",
    lifts.map(({ id, penalty, interest }) => ({ id, liftedPenalty: penalty, liftedInterest: interest })),
  );
  await addNotifications(
    tx,
    lifts.map(({ id, userId, penalty, interest }) => ({
      userId,
      event: { type: "charges_lifted", repaymentId: id, penalty, interest },
    })),
  );
}

/** How much more the account would have been charged if `payment` counted only from today. */
function computeLiftedCharges(tx: Transaction, state: AccountState, payment: TimedPayment): Charges {
  const otherPayments = state.payments.filter(({ id }) => id !== payment.id);
  const { charges } = tx.products[state.account.kind].computePosition(
    state.facts,
    [...otherPayments, { ...payment, day: state.day, effectiveAt: tx.now }],
    state.day,
  );
  return {
    penalty: getMaxAmount(ZERO, subtractAmounts(charges.penalty, state.position.charges.penalty)),
    interest: getMaxAmount(ZERO, subtractAmounts(charges.interest, state.position.charges.interest)),
  };
}
