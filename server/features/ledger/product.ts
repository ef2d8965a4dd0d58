import type { AccountPosition, TimedPayment } from "@lending/core/account.ts";
import type { AccountCard } from "@lending/core/api/ledger.ts";
import type { Refusal } from "@lending/core/api/refusal.ts";
import type { RepaymentRequest } from "@lending/core/api/repayments.ts";
import type { Day } from "@lending/core/day.ts";
import type { Centavos } from "@lending/core/money.ts";
import type { Selectable } from "kysely";
import type { Database } from "../../db/database.ts";
import type { AccountKind, Accounts } from "../../db/schema.generated.ts";
import type { Transaction } from "../../db/transaction.ts";

export type AccountRow = Selectable<Accounts>;

/** The columns that a position is computed and journaled from. A refresh overwrites most others unread. */
export const STATE_COLUMNS = [
  "id",
  "userId",
  "issuerId",
  "kind",
  "createdAt",
  "positionDay",
  "nextChangeDay",
  "excessPaidOut",
  "revision",
  "posted",
] as const;

/** An account as it was loaded, and the position computed from it. */
export interface AccountState<Facts = unknown, Position extends AccountPosition = AccountPosition> {
  account: Pick<AccountRow, (typeof STATE_COLUMNS)[number]>;
  facts: Facts;
  payments: TimedPayment[];
  /** The day that `position` is for. */
  day: Day;
  position: Position;
}

/** What a product supplies to the ledger. A method that takes a set uses a fixed number of statements. */
export interface Product<Facts = unknown, Position extends AccountPosition = AccountPosition> {
  kind: AccountKind;
  /** Each account's facts other than payments, with the stored rows that `savePositions` compares against. */
  loadFacts(db: Database, accountIds: string[]): Promise<Map<string, Facts>>;
  computePosition(facts: Facts, payments: TimedPayment[], today: Day): Position;
  toCard(state: AccountState<Facts, Position>): AccountCard;
  /** Writes the product's rows that differ from each position, and the notifications that follow. */
  savePositions(tx: Transaction, states: AccountState<Facts, Position>[]): Promise<void>;
  /** For the audit: whether `savePositions` would write anything. */
  hasUnsavedChanges(state: AccountState<Facts, Position>): boolean;
  /** The account that a payment target belongs to. The caller checks ownership. */
  findTargetAccountId(
    db: Database,
    target: Pick<RepaymentRequest, "targetType" | "targetId">,
  ): Promise<string | undefined>;
  /** Whether a payment of `amount` may start. */
  checkPayment(
    db: Database,
    state: AccountState<Facts, Position>,
    amount: Centavos,
  ): Promise<Refusal | undefined>;
}

export type Products = Record<AccountKind, Product>;
