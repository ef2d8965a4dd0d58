import { formatMoney } from "@lending/core/money-text.ts";
import { type Centavos, fromPesos } from "@lending/core/money.ts";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { describeAmount } from "../i18n/describe-amount.ts";
import { Text, type TextProps } from "./text.tsx";
import { useTheme } from "./theme.tsx";

/** The least amount that is too wide for the `figure` variant and an icon at large text. */
const MIN_WIDE_AMOUNT = fromPesos(100_000);

interface MoneyProps extends Pick<TextProps, "variant" | "color" | "align"> {
  amount: Centavos;
  /** Money gained, such as cashback: "+₱25.00" in the positive colour. */
  isGain?: boolean;
}

export const Money = memo(function Money({
  amount,
  isGain = false,
  variant = "strong",
  color,
  align,
}: MoneyProps): ReactNode {
  const { t } = useTranslation();
  const { isStacked } = useTheme();
  const isTooWide = variant === "figure" && isStacked && amount >= MIN_WIDE_AMOUNT;
  const sign = isGain ? "+" : "";
  return (
    <Text
      aria-label={sign + describeAmount(t, amount)}
      variant={isTooWide ? "title" : variant}
      color={color ?? (isGain ? "positive" : "text")}
      align={align}
      style={styles.amount}
    >
      {sign + formatMoney(amount)}
    </Text>
  );
});

const styles = StyleSheet.create({
  amount: { flexShrink: 0, fontVariant: ["tabular-nums"] },
});
