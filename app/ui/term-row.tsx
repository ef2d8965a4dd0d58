import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Row, type RowProps } from "./row.tsx";
import { Caption } from "./text.tsx";
import { useTheme } from "./theme.tsx";
import { SPACE } from "./tokens.ts";

/** A `Row` for a contract term, with what it means at full width under it. */
export function TermRow({ meaning, ...rowProps }: Omit<RowProps, "hint"> & { meaning: string }): ReactNode {
  const { isStacked } = useTheme();
  return (
    <View accessible style={isStacked && styles.stacked}>
      <Row isTotal {...rowProps} />
      <Caption>{meaning}</Caption>
    </View>
  );
}

const styles = StyleSheet.create({
  stacked: { paddingVertical: SPACE.sm },
});
