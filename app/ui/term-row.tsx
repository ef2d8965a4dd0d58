import type { ReactNode } from "react";
import { View } from "react-native";
import { Row, type RowProps } from "./row.tsx";
import { Caption } from "./text.tsx";

/** A `Row` for a contract term, with what it means at full width under it. */
export function TermRow({ meaning, ...rowProps }: Omit<RowProps, "hint"> & { meaning: string }): ReactNode {
  return (
    <View accessible>
      <Row isTotal {...rowProps} />
      <Caption>{meaning}</Caption>
    </View>
  );
}
