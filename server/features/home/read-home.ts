import type { ExcessCause } from "@lending/core/account.ts";
import type { Home, HomeAccount, OwedCause } from "@lending/core/api/home.ts";
import { type Day, toManilaDay } from "@lending/core/day.ts";
import type { Centavos } from "@lending/core/money.ts";
import { sql } from "kysely";
import type { Context } from "../../context.ts";
import type { Database } from "../../db/database.ts";
import { runTransaction } from "../../db/transaction.ts";
import { sumMoneyOwed } from "../ledger/money-owed.ts";
import { refreshAccounts } from "../ledger/refresh-accounts.ts";
import { isPositionStale } from "../ledger/stored-position.ts";

/** An account that is open, or has money owed that no payout has claimed. */
interface StoredAccount extends HomeAccount {
  isOpen: boolean;
  nextChangeDay: Day | null;
  unclaimed: Centavos;
  excessCause: ExcessCause;
}

/** The result of the SQL function `read_home`. */
interface StoredHome extends Omit<Home, "owedToYou" | "owedCauses"> {
  accounts: StoredAccount[];
}

/** One statement, unless due work has yet to reach one of the customer's accounts. */
export async function readHome(context: Context, userId: string): Promise<Home> {
  const now = context.clock.now();
  const today = toManilaDay(now);
  const stored = await loadStoredHome(context.db, userId, now);
  const staleKeys = stored.accounts
    .filter((account) => isPositionStale(account, today))
    .map(({ id }) => ({ id, userId }));
  if (staleKeys.length === 0) return toHome(stored);
  await runTransaction(context, (tx) => refreshAccounts(tx, staleKeys));
  return toHome(await loadStoredHome(context.db, userId, now));
}

async function loadStoredHome(db: Database, userId: string, now: Date): Promise<StoredHome> {
  const { home } = await db
    .selectNoFrom(sql<StoredHome>`read_home(${userId}, ${now})`.as("home"))
    .executeTakeFirstOrThrow();
  return home;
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
