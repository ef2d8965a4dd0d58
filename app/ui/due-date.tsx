import { countDaysBetween, type Day } from "@lending/core/day.ts";
import Calendar from "lucide-react-native/icons/calendar";
import Clock from "lucide-react-native/icons/clock";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useToday } from "../api/use-server-time.ts";
import { describeDueDate, DUE_SOON_DAYS } from "../i18n/describe-due-date.ts";
import { Chip } from "./chip.tsx";

/** The due date of an unpaid amount, as a chip whose tone rises as the date nears and passes. */
export function DueDate({ day }: { day: Day }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const remainingDays = countDaysBetween(today, day);
  const label = describeDueDate(t, day, today);
  if (remainingDays < 0) return <Chip tone="danger" icon={TriangleAlert} label={label} />;
  if (remainingDays <= DUE_SOON_DAYS) return <Chip tone="caution" icon={Clock} label={label} />;
  return <Chip tone="neutral" icon={Calendar} label={label} />;
}
