import type { Home, OwedCause } from "@lending/core/api/home.ts";
import { toManilaDay } from "@lending/core/day.ts";
import type { Context } from "../../context.ts";
import { runTransaction } from "../../db/transaction.ts";
import { sumMoneyOwed } from "../ledger/money-owed.ts";
import { refreshAccounts } from "../ledger/refresh-accounts.ts";
import { isPositionStale } from "../ledger/stored-position.ts";
import type { HomeLoader, StoredAccount, StoredHome } from "./stored-home.ts";

/** One statement, unless due work has yet to reach one of the customer's accounts. */
export async function readHome(context: Context, homeLoader: HomeLoader, userId: string): Promise<Home> {
  const stored = await homeLoader.load(userId);
  const today = toManilaDay(context.clock.now());
  const staleKeys = stored.accounts
    .filter((account) => isPositionStale(account, today))
    .map(({ id }) => ({ id, userId }));
  if (staleKeys.length === 0) return toHome(stored);
  await runTransaction(context, (tx) => refreshAccounts(tx, staleKeys));
  return toHome(await homeLoader.load(userId));
}

function toHome(stored: StoredHome): Home {
  const owedCauses = stored.accounts.filter((account) => account.unclaimed !== 0).map(toOwedCause);
  return {
    ...stored,
    accounts: stored.accounts.filter((account) => account.isOpen),
    owedToYou: sumMoneyOwed(owedCauses.map((cause) => cause.amount)),
    owedCauses,
  };
}

function toOwedCause({ id, card, unclaimed, excessCause }: StoredAccount): OwedCause {
  return {
    accountId: id,
    product: card.product,
    cause: unclaimed > 0 ? excessCause : "reversed_payment",
    amount: unclaimed,
  };
}
