import type { EventCounter } from "../support/event-counter.ts";
import type { Random } from "../support/random.ts";
import type { World } from "../support/world.ts";
import type { Account } from "./accounts.ts";
import type { ClusterNode } from "./cluster.ts";

/** Money that the provider took, as recorded outside the servers. */
export interface TakenPayment {
  id: string;
  accountId: string;
  amount: number;
  /** Whether a server has answered its webhook with success. */
  isAcknowledged: boolean;
}

export interface CrashRun extends EventCounter {
  world: World;
  nodes: ClusterNode[];
  accounts: Account[];
  random: Random;
  takenPayments: TakenPayment[];
  /** One for each idempotency key sent. */
  repaymentIds: Set<string>;
}
