import type { Due } from "@lending/core/account.ts";
import type { AccountCard } from "@lending/core/api/ledger.ts";
import type { Day } from "@lending/core/day.ts";
import { getMaxAmount, subtractAmounts, sumAmounts, ZERO } from "@lending/core/money.ts";
import { getExcess, type MovementTotals } from "@lending/core/movement.ts";
import type { AccountRow, AccountState, Product } from "./product.ts";

export interface StoredPosition extends Pick<
  AccountRow,
  "positionDay" | "nextChangeDay" | "isOpen" | "balance" | "nextDue" | "excess" | "excessCause" | "posted"
> {
  card: AccountCard;
}

/** The columns of `accounts` that a position determines. Home and the operator's views read only these. */
export function toStoredPosition(product: Product, state: AccountState): StoredPosition {
  const { account, day, position } = state;
  const excess = getExcess(position.movements);
  return {
    positionDay: day,
    nextChangeDay: position.nextChangeDay,
    isOpen: position.isOpen,
    balance: position.balance,
    nextDue: getNextDue(position.dues, day),
    card: product.toCard(state),
    excess,
    excessCause: position.excessCause,
    posted: omitZeroTotals({
      ...position.movements,
      excess_payout: account.excessPaidOut,
      overpaid_payout: getMaxAmount(ZERO, subtractAmounts(account.excessPaidOut, excess)),
    }),
  };
}

export function isPositionStale(account: Pick<AccountRow, "nextChangeDay">, today: Day): boolean {
  return account.nextChangeDay !== null && account.nextChangeDay <= today;
}

/** Most movement totals are zero, and storing them in `accounts.posted` would only widen the row. */
function omitZeroTotals(totals: MovementTotals): MovementTotals {
  return Object.fromEntries(Object.entries(totals).filter(([, total]) => total !== 0));
}

/** The oldest due. If it is late, its amount covers every late due. */
function getNextDue(dues: Due[], today: Day): Due | null {
  const [oldestDue] = dues;
  if (!oldestDue) return null;
  const lateAmounts = dues.filter((due) => due.dueDate < today).map((due) => due.amount);
  return lateAmounts.length > 0 ? { ...oldestDue, amount: sumAmounts(lateAmounts) } : oldestDue;
}
