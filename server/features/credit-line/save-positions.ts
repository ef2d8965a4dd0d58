import { getNoticeDay } from "@lending/core/credit-line/cycle.ts";
import type { LinePosition } from "@lending/core/credit-line/position.ts";
import type { StatementPosition } from "@lending/core/credit-line/replay-periods.ts";
import { addDays, getStartOfDay } from "@lending/core/day.ts";
import type { Insertable } from "kysely";
import { v7 as uuidv7 } from "uuid";
import { insertRows, updateRows } from "../../db/bulk.ts";
import type { Statements } from "../../db/schema.generated.ts";
import type { Transaction } from "../../db/transaction.ts";
import type { OwnedRow } from "../../feature.ts";
import type { AccountState } from "../ledger/product.ts";
import { addNotifications, type NewNotification } from "../notifications/add-notifications.ts";
import type { StoredLine, StoredStatement } from "./load-facts.ts";

export type LineState = AccountState<StoredLine, LinePosition>;

const POSITION_COLUMNS = ["paid", "unpaid", "unpaidMinimum", "status", "isNoticeSent"] as const;

interface LineChanges {
  lineUpdates: Pick<StoredLine, "id" | "used" | "status">[];
  newStatements: Insertable<Statements>[];
  statementUpdates: Pick<StoredStatement, "id" | (typeof POSITION_COLUMNS)[number]>[];
  notifications: NewNotification[];
}

export async function saveLinePositions(tx: Transaction, states: LineState[]): Promise<void> {
  const changes = listChanges(states);
  await updateRows(tx.db, "creditLines", changes.lineUpdates);
  await insertRows(tx.db, "statements", changes.newStatements);
  await updateRows(tx.db, "statements", changes.statementUpdates);
  await addNotifications(tx, changes.notifications);
}

export function hasUnsavedLineChanges(state: LineState): boolean {
  const { lineUpdates, newStatements, statementUpdates } = listChanges([state]);
  return lineUpdates.length + newStatements.length + statementUpdates.length > 0;
}

function listChanges(states: LineState[]): LineChanges {
  const changes: LineChanges = {
    lineUpdates: [],
    newStatements: [],
    statementUpdates: [],
    notifications: [],
  };
  for (const state of states) {
    const { facts, position } = state;
    if (facts.used !== position.balance || facts.status !== position.status) {
      changes.lineUpdates.push({ id: facts.id, used: position.balance, status: position.status });
    }
    addStatementChanges(changes, state);
  }
  return changes;
}

function addStatementChanges(changes: LineChanges, { account, facts, position, day }: LineState): void {
  for (const [index, statement] of position.statements.entries()) {
    const { issued, paid, unpaid, unpaidMinimum, status } = statement;
    const stored = facts.statements[index];
    const wasNoticeSent = stored?.isNoticeSent ?? false;
    const needsNotice = !wasNoticeSent && status !== "paid" && day >= getNoticeDay(issued.dueDate);
    if (needsNotice) changes.notifications.push(toDueNotice(account, statement));

    const columns = { paid, unpaid, unpaidMinimum, status, isNoticeSent: wasNoticeSent || needsNotice };
    if (!stored) {
      const closedAt = getStartOfDay(addDays(issued.periodEnd, 1));
      changes.newStatements.push({
        ...issued,
        ...columns,
        id: uuidv7(),
        creditLineId: facts.id,
        closedAt,
      });
    } else if (POSITION_COLUMNS.some((column) => stored[column] !== columns[column])) {
      changes.statementUpdates.push({ ...columns, id: stored.id });
    }
  }
}

/** Once the minimum is paid, the notice names the rest, which starts to bear interest after the due date. */
function toDueNotice(
  { id, userId }: OwnedRow,
  { issued, unpaid, unpaidMinimum }: StatementPosition,
): NewNotification {
  const amount = unpaidMinimum > 0 ? unpaidMinimum : unpaid;
  return {
    userId,
    event: { type: "installment_due", accountId: id, product: "credit", amount, dueDate: issued.dueDate },
  };
}
