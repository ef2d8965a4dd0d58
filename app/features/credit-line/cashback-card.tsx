import type { CreditLine } from "@lending/core/api/credit-line.ts";
import { MONTHLY_CASHBACK_CAP } from "@lending/core/credit-line/cashback.ts";
import Coins from "lucide-react-native/icons/coins";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "../../ui/card.tsx";
import { Chip } from "../../ui/chip.tsx";
import { Split } from "../../ui/layout.tsx";
import { Progress } from "../../ui/progress.tsx";
import { Text } from "../../ui/text.tsx";

export function CashbackCard({ line }: { line: CreditLine }): ReactNode {
  const { t } = useTranslation();
  const { cashbackRate: rate, cashbackThisMonth: earned } = line;
  if (rate === "0" && earned === 0) return null;
  return (
    <Card background="rewardTint">
      <Split>
        <Text variant="strong">{t("creditLine.cashback")}</Text>
        <Chip tone="reward" icon={Coins} label={t("creditLine.cashbackMonth.rate", { rate })} />
      </Split>
      <Progress
        color="positive"
        value={earned}
        max={MONTHLY_CASHBACK_CAP}
        label={t("creditLine.cashbackMonth.progress", { earned, cap: MONTHLY_CASHBACK_CAP })}
      />
      {earned === MONTHLY_CASHBACK_CAP && (
        <Text variant="caption">{t("creditLine.cashbackMonth.capReached")}</Text>
      )}
    </Card>
  );
}
