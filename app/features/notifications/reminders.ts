import type { AccountDue } from "@lending/core/api/home.ts";
import { addDays, type Day, getStartOfDay, HOUR_MS } from "@lending/core/day.ts";
import type { TFunction } from "i18next";
import type { Reminder } from "../../device.ts";
import { getAccountDestination } from "../../navigation/destination.ts";

/** iOS keeps at most 64 scheduled notifications for an app. */
const MAX_REMINDER_COUNT = 60;
const REMINDER_HOUR = 9;
export const ADVANCE_NOTICE_DAYS = 3;

interface ServerTime {
  /** Epoch milliseconds. */
  now: number;
  /** The server's time minus the phone's. */
  clockOffsetMs: number;
}

/** The nearest future reminders: at 09:00 in Manila, `ADVANCE_NOTICE_DAYS` before each due and on its day. */
export function planReminders(
  t: TFunction,
  dues: AccountDue[],
  { now, clockOffsetMs }: ServerTime,
): Reminder[] {
  return dues
    .flatMap((due) =>
      [ADVANCE_NOTICE_DAYS, 0].map((daysBefore) => ({
        due,
        daysBefore,
        time: getReminderTime(due.dueDate, daysBefore),
      })),
    )
    .filter(({ time }) => time > now)
    .sort((left, right) => left.time - right.time)
    .slice(0, MAX_REMINDER_COUNT)
    .map(({ due, daysBefore, time }) => ({
      // Every statement of a credit line has the same targetId.
      id: `${due.targetId}.${due.dueDate}.${daysBefore}`,
      title:
        daysBefore === 0
          ? t("notifications.reminder.today")
          : t("notifications.reminder.soon", { count: daysBefore }),
      body: t("notifications.reminder.body", {
        product: t(`common.product.${due.product}`),
        dueDate: due.dueDate,
      }),
      link: JSON.stringify(getAccountDestination(due)),
      triggerAt: new Date(time - clockOffsetMs),
    }));
}

function getReminderTime(dueDate: Day, daysBefore: number): number {
  return getStartOfDay(addDays(dueDate, -daysBefore)).getTime() + REMINDER_HOUR * HOUR_MS;
}
