import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Stack } from "./layout.tsx";
import { Caption } from "./text.tsx";
import { useTheme } from "./theme.tsx";
import { RADIUS } from "./tokens.ts";

interface ProgressProps {
  value: number;
  max: number;
  /** The same progress in words: "4 of 12 paid". */
  label: string;
  color?: "action" | "positive";
}

export function Progress({ value, max, label, color = "action" }: ProgressProps): ReactNode {
  const { colors } = useTheme();
  const percent = max > 0 ? Math.round(Math.min(Math.max(value / max, 0), 1) * 100) : 0;
  return (
    <Stack
      gap="sm"
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <View style={[styles.track, { backgroundColor: colors.hairline }]}>
        <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[color] }]} />
      </View>
      <Caption>{label}</Caption>
    </Stack>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: RADIUS.full, overflow: "hidden" },
  bar: { height: "100%", borderRadius: RADIUS.full },
});
