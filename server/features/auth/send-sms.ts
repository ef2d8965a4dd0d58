import { type Day, toManilaDay } from "@lending/core/day.ts";
import type { Context } from "../../context.ts";
import { runWithTimeout } from "../../timeout.ts";

/** A message that timed out may still be delivered and billed. */
type SmsOutcome = "sent" | "failed" | "timed_out";

/** Sends nothing once the day's ceiling is reached. */
export async function sendSms(context: Context, phone: string, text: string): Promise<SmsOutcome> {
  const { config, logger, smsSender } = context;
  const today = toManilaDay(context.clock.now());
  if (!(await reserveQuota(context, today))) {
    logger.error({ limit: config.smsDailyLimit }, "SMS_DAILY_LIMIT reached");
    return "failed";
  }
  let hasTimedOut = false;
  try {
    await runWithTimeout(config.providerTimeoutMs, (signal) => {
      signal.addEventListener("abort", () => (hasTimedOut = true));
      return smsSender.sendMessage({ phone, text }, signal);
    });
    return "sent";
  } catch {
    // The error is not logged, because a gateway's message can quote the number and the text.
    logger.error({ hasTimedOut }, "Failed to send an SMS");
    if (hasTimedOut) return "timed_out";
    await releaseQuota(context, today);
    return "failed";
  }
}

async function reserveQuota({ db, config }: Context, day: Day): Promise<boolean> {
  const reservation = await db
    .insertInto("smsDailyCounts")
    .values({ day, messageCount: 1 })
    .onConflict((conflict) =>
      conflict
        .column("day")
        .doUpdateSet((eb) => ({ messageCount: eb("smsDailyCounts.messageCount", "+", 1) }))
        .where("smsDailyCounts.messageCount", "<", config.smsDailyLimit),
    )
    .returning("day")
    .executeTakeFirst();
  return reservation !== undefined;
}

async function releaseQuota({ db }: Context, day: Day): Promise<void> {
  await db
    .updateTable("smsDailyCounts")
    .set((eb) => ({ messageCount: eb("messageCount", "-", 1) }))
    .where("day", "=", day)
    .execute();
}
