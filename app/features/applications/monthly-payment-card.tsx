import { explainMonthlyPayment } from "@lending/core/loan/explanations.ts";
import { type LoanRequest, toLoanTerms } from "@lending/core/loan/request.ts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { HeroCard } from "../../ui/card.tsx";
import { ExplainedFigure } from "../../ui/explained.tsx";
import { Money } from "../../ui/money.tsx";
import { Caption, Text } from "../../ui/text.tsx";
import { describeMonthlyPayment } from "../loans/explanations.ts";

interface MonthlyPaymentCardProps {
  label: string;
  request: LoanRequest;
  children?: ReactNode;
}

export function MonthlyPaymentCard({ label, request, children }: MonthlyPaymentCardProps): ReactNode {
  const { t } = useTranslation();
  const parts = explainMonthlyPayment(toLoanTerms(request));
  return (
    <HeroCard>
      <View>
        <Caption>{label}</Caption>
        <ExplainedFigure explanation={describeMonthlyPayment(t, parts)}>
          <Money variant="figure" amount={parts.monthlyPayment} />
        </ExplainedFigure>
        <Text>
          {t("applications.termAndRate", { termMonths: request.termMonths, rate: request.monthlyRate })}
        </Text>
      </View>
      {children}
    </HeroCard>
  );
}
