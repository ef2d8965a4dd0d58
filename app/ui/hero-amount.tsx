import type { Centavos } from "@lending/core/money.ts";
import type { ReactNode } from "react";
import { Split, Stack } from "./layout.tsx";
import { Money } from "./money.tsx";
import { Caption } from "./text.tsx";
import { useTheme } from "./theme.tsx";

interface HeroAmountProps {
  label: string;
  amount: Centavos;
  chip?: ReactNode;
}

/** A screen's main amount, under its label and status. */
export function HeroAmount({ label, amount, chip }: HeroAmountProps): ReactNode {
  const { isStacked } = useTheme();
  return (
    <Stack gap="xs">
      <Split>
        <Caption>{label}</Caption>
        {!isStacked && chip}
      </Split>
      <Money variant="figure" amount={amount} />
      {isStacked && chip}
    </Stack>
  );
}
