import { addDays, getStartOfDay, HOUR_MS, toManilaDay } from "@lending/core/day.ts";
import type { Database } from "@lending/server/db/database.ts";
import type { Transaction } from "@lending/server/db/transaction.ts";
import { lockCustomers } from "@lending/server/features/customers/lock-customers.ts";
import { createInboxJob } from "@lending/server/features/due-work/inbox-job.ts";
import { features } from "@lending/server/features/registry.ts";
import { sql } from "kysely";

/** Keyed by the SQL parameter's name in camelCase. */
export type OperatorArguments = Record<string, unknown>;

export const RAFFLE_DURATION_DAYS: number = 120;
const RAFFLE_DRAW_TIME_MS = 18 * HOUR_MS;

export async function callOperatorFunction(
  db: Database,
  functionName: string,
  namedArguments: OperatorArguments,
): Promise<void> {
  const argumentList = Object.entries(namedArguments).map(
    ([name, value]) => sql`${sql.id(name)} => ${value}`,
  );
  await sql`select ${sql.id("ops", functionName)}(${sql.join(argumentList)})`.execute(db);
}

/** Processes the decision's inbox rows in `tx`, because a running server would date them by the shared clock. */
export async function applyOperatorDecision(
  tx: Transaction,
  userId: string,
  functionName: string,
  namedArguments: OperatorArguments,
): Promise<void> {
  await lockCustomers(tx, [userId]);
  await callOperatorFunction(tx.db, functionName, namedArguments);
  const inboxRows = await tx.db
    .selectFrom("inbox")
    .select(["id", "userId"])
    .where("userId", "=", userId)
    .execute();
  await createInboxJob(features).processRows(tx, inboxRows);
}

export function startDemoRaffle(db: Database, startsAt: Date): Promise<void> {
  const drawDay = addDays(toManilaDay(startsAt), RAFFLE_DURATION_DAYS);
  return callOperatorFunction(db, "start_raffle", {
    startsAt,
    drawAt: new Date(getStartOfDay(drawDay).getTime() + RAFFLE_DRAW_TIME_MS),
    prizes: ["₱100,000 cash jackpot", "A smartphone", "₱5,000 cash", "₱2,000 cash", "₱1,000 cash"],
    permitNumber: "DEMO-DTI-0001",
  });
}
