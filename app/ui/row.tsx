import type { Centavos } from "@lending/core/money.ts";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Split } from "./layout.tsx";
import { Money } from "./money.tsx";
import { Caption, Text } from "./text.tsx";
import { useTheme } from "./theme.tsx";

export interface RowProps {
  label: string;
  /** A second line under the label. */
  hint?: string;
  value: Centavos | string | ReactElement;
  /** Emphasises the label of a total. */
  isTotal?: boolean;
}

/** A label and its value. */
export function Row({ label, hint, value, isTotal = false }: RowProps): ReactNode {
  return (
    // A screen reader reads plain values with their label. An element may be a control, and stays separate.
    <Split accessible={typeof value !== "object"}>
      <View style={styles.label}>
        <Text variant={isTotal ? "strong" : "body"} color={isTotal ? "text" : "textMuted"}>
          {label}
        </Text>
        {hint !== undefined && <Caption>{hint}</Caption>}
      </View>
      <RowValue value={value} />
    </Split>
  );
}

export function RowValue({ value }: Pick<RowProps, "value">): ReactNode {
  const { isStacked } = useTheme();
  if (typeof value === "number") return <Money amount={value} />;
  if (typeof value === "object") return value;
  return (
    <Text variant="strong" align={isStacked ? undefined : "right"}>
      {value}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 1, minWidth: "35%" },
});
