import type { ExcessCause } from "@lending/core/account.ts";
import type { Home, HomeAccount } from "@lending/core/api/home.ts";
import type { Day } from "@lending/core/day.ts";
import type { Centavos } from "@lending/core/money.ts";
import DataLoader from "dataloader";
import { sql } from "kysely";
import type { Context } from "../../context.ts";

/** An account that is open, or has money owed that no payout has claimed. */
export interface StoredAccount extends HomeAccount {
  isOpen: boolean;
  nextChangeDay: Day | null;
  unclaimed: Centavos;
  excessCause: ExcessCause;
}

/** What the SQL function `read_homes` gives for one customer. */
export interface StoredHome extends Omit<Home, "owedToYou" | "owedCauses"> {
  accounts: StoredAccount[];
}

/** Keyed by user id. */
export type HomeLoader = DataLoader<string, StoredHome>;

/** A larger batch would leave the server idle while one connection does all the work. */
const MAX_BATCH_SIZE = 32;

/** Reads made in one turn of the event loop share a statement. Nothing is cached. */
export function createHomeLoader({ db, clock }: Context): HomeLoader {
  return new DataLoader(
    async (userIds) => {
      const { rows } = await sql<{ customerId: string; home: StoredHome }>`
        select * from read_homes(${userIds}, ${clock.now()})`.execute(db);
      const homesByUser = new Map(rows.map(({ customerId, home }) => [customerId, home]));
      return userIds.map((userId) => homesByUser.get(userId) ?? new Error(`No user has the id ${userId}`));
    },
    { cache: false, batchScheduleFn: setImmediate, maxBatchSize: MAX_BATCH_SIZE },
  );
}
