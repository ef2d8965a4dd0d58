import { addDays, toManilaDay } from "@lending/core/day.ts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useToday } from "../api/use-server-time.ts";
import { useFormat } from "../i18n/use-format.ts";
import { Heading } from "./text.tsx";
import { SPACE } from "./tokens.ts";

interface DayHeadingProps {
  instant: string;
  /** That of the row above. */
  previousInstant: string | undefined;
}

/** Goes above each row of a `PagedList`, and renders only above the first row of a Manila day. */
export function DayHeading({ instant, previousInstant }: DayHeadingProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const day = toManilaDay(new Date(instant));
  if (previousInstant !== undefined && toManilaDay(new Date(previousInstant)) === day) return null;

  function describeDay(): string {
    if (day === today) return t("common.today");
    return day === addDays(today, -1) ? t("common.yesterday") : format.day(day);
  }

  return (
    <Heading variant="label" color="textMuted" style={styles.heading}>
      {describeDay()}
    </Heading>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.md },
});
