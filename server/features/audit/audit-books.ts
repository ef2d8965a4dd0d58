import type { Context } from "../../context.ts";
import { isAnyOf } from "../../db/bulk.ts";
import type { Database } from "../../db/database.ts";
import type { Products } from "../ledger/product.ts";
import { checkCashback } from "./check-cashback.ts";
import { checkJournal } from "./check-journal.ts";
import { checkPayouts } from "./check-payouts.ts";
import { checkPositions } from "./check-positions.ts";
import { checkRepayments } from "./check-repayments.ts";
import type { Discrepancy } from "./discrepancy.ts";

const CUSTOMERS_PER_PAGE = 200;

/** The audit stops at this count, so that its memory is bounded even if every account is wrong. */
export const MAX_DISCREPANCIES: number = 1000;

/**
 * Compares the facts, the stored positions, the journal and the money received and paid out. It takes no locks:
 * each commit leaves a customer's books consistent, so one snapshot for each page is enough while servers run.
 */
export async function auditBooks({ db, products }: Pick<Context, "db" | "products">): Promise<Discrepancy[]> {
  const discrepancies: Discrepancy[] = [];
  let userIds = await listUserIds(db);
  while (userIds.length > 0 && discrepancies.length < MAX_DISCREPANCIES) {
    const pageDiscrepancies = await db
      .transaction()
      .setIsolationLevel("repeatable read")
      .setAccessMode("read only")
      .execute((snapshot) => auditPage(snapshot, products, userIds));
    discrepancies.push(...pageDiscrepancies);
    userIds = await listUserIds(db, userIds.at(-1));
  }
  return discrepancies.slice(0, MAX_DISCREPANCIES);
}

async function listUserIds(db: Database, afterId?: string): Promise<string[]> {
  const firstPage = db.selectFrom("users").select("id").orderBy("id").limit(CUSTOMERS_PER_PAGE);
  const users = await (afterId ? firstPage.where("id", ">", afterId) : firstPage).execute();
  return users.map((user) => user.id);
}

/**
 * An operator's change is a fact at once, and reaches the position only through the inbox. Its customer is skipped
 * until then, unless due work has failed to apply it.
 */
async function auditPage(db: Database, products: Products, userIds: string[]): Promise<Discrepancy[]> {
  const messages = await db.selectFrom("inbox").selectAll().where(isAnyOf("userId", userIds)).execute();
  const failures = messages
    .filter((message) => message.failureCount > 0)
    .map(({ userId, topic, subjectId }): Discrepancy => ({
      subject: `customer ${userId}`,
      check: "inbox",
      detail: `due work failed to apply ${topic} to ${subjectId}`,
    }));
  const skippedUserIds = new Set(messages.map((message) => message.userId));
  const auditedUserIds = userIds.filter((userId) => !skippedUserIds.has(userId));
  return [...failures, ...(await auditCustomers(db, products, auditedUserIds))];
}

async function auditCustomers(db: Database, products: Products, userIds: string[]): Promise<Discrepancy[]> {
  const accounts = await db.selectFrom("accounts").selectAll().where(isAnyOf("userId", userIds)).execute();
  return [
    ...(await checkPositions(db, products, accounts)),
    ...(await checkJournal(db, accounts)),
    ...(await checkRepayments(db, accounts)),
    ...(await checkPayouts(db, userIds, accounts)),
    ...(await checkCashback(db, userIds)),
  ];
}
