import type { FastifyInstance } from "fastify";
import type { Context } from "./context.ts";
import type { DB } from "./db/schema.generated.ts";
import type { Transaction } from "./db/transaction.ts";

/** A row and the customer whose lock guards it. */
export interface OwnedRow {
  id: string;
  userId: string;
}

/** Processes the rows of a table whose `attention_at` has passed. */
export interface DueJob {
  /** Has the columns `id`, `user_id`, `attention_at` and `failure_count`. */
  table: keyof DB;
  batchSize: number;
  /**
   * Runs with the rows' customers locked, and must advance or clear each `attention_at`.
   * Another server may have just processed a row, so read it again before acting on it.
   */
  processRows(tx: Transaction, rows: OwnedRow[]): Promise<unknown>;
  /** Runs after the commit, so that no lock is held while a provider answers. */
  callProviders?(context: Context, rows: OwnedRow[]): Promise<void>;
}

/** Completes an operator's change to the row `subject`, with its customer locked. */
type InboxHandler = (tx: Transaction, subject: OwnedRow) => Promise<unknown>;

/** What a feature contributes to the server. */
export interface Feature {
  addRoutes?: (server: FastifyInstance, context: Context) => void | Promise<void>;
  dueJobs?: DueJob[];
  /** Due work that belongs to no customer. Runs beside the jobs, on any number of servers at once. */
  runGlobalDueWork?: (context: Context, now: Date) => Promise<void>;
  /** Keyed by the topic given to the `add_to_inbox` trigger. */
  inboxHandlers?: Record<string, InboxHandler>;
}
