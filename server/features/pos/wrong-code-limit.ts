// Stops a leaked store key from guessing customers' codes. The count is in PostgreSQL, so it holds across servers.
import { MINUTE_MS, SECOND_MS } from "@lending/core/day.ts";
import { sql } from "kysely";
import type { Context } from "../../context.ts";
import { RefusalError } from "../../refusal-error.ts";

/** Forty tills could each mistype a code every three minutes and stay within the limit. */
export const MAX_WRONG_CODE_COUNT: number = 200;
const WINDOW_MS = 10 * MINUTE_MS;

/** Runs `operation` unless the store is at its limit, and counts a code that `operation` does not find. */
export async function runWithWrongCodeLimit<Result>(
  context: Context,
  storeId: string,
  operation: () => Promise<Result>,
): Promise<Result> {
  await assertUnderLimit(context, storeId);
  try {
    return await operation();
  } catch (error) {
    const isWrongCode = error instanceof RefusalError && error.refusal.code === "purchase_code_not_found";
    if (isWrongCode) await recordWrongCode(context, storeId);
    throw error;
  }
}

async function assertUnderLimit({ db, clock }: Context, storeId: string): Promise<void> {
  const now = clock.now();
  const fullWindow = await db
    .selectFrom("posCodeFailures")
    .select("windowEndsAt")
    .where("storeId", "=", storeId)
    .where("windowEndsAt", ">", now)
    .where("failureCount", ">=", MAX_WRONG_CODE_COUNT)
    .executeTakeFirst();
  if (!fullWindow) return;
  const retryAfterSeconds = Math.ceil((fullWindow.windowEndsAt.getTime() - now.getTime()) / SECOND_MS);
  throw new RefusalError({ code: "too_many_wrong_codes", retryAfterSeconds }, 429);
}

async function recordWrongCode({ db, clock }: Context, storeId: string): Promise<void> {
  const now = clock.now();
  await db
    .deleteFrom("posCodeFailures")
    .where("storeId", "=", storeId)
    .where("windowEndsAt", "<=", now)
    .execute();
  await db
    .insertInto("posCodeFailures")
    .values({ storeId, windowEndsAt: new Date(now.getTime() + WINDOW_MS), failureCount: 1 })
    .onConflict((conflict) =>
      conflict.column("storeId").doUpdateSet({ failureCount: sql`pos_code_failures.failure_count + 1` }),
    )
    .execute();
}
