import { countDaysBetween, type Day } from "@lending/core/day.ts";
import type { TFunction } from "i18next";

export const DUE_SOON_DAYS = 7;

export function describeDueDate(t: TFunction, day: Day, today: Day): string {
  const remainingDays = countDaysBetween(today, day);
  if (remainingDays < 0) return t("common.due.late", { count: -remainingDays, day });
  if (remainingDays === 0) return t("common.due.today");
  if (remainingDays === 1) return t("common.due.tomorrow", { day });
  if (remainingDays <= DUE_SOON_DAYS) return t("common.due.soon", { count: remainingDays, day });
  return t("common.due.later", { day });
}
