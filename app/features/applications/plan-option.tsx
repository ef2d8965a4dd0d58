import type { PlanQuote, ProductPlan } from "@lending/core/loan/product-plan.ts";
import type { TFunction } from "i18next";
import { describeRefusal } from "../../i18n/describe-refusal.ts";
import type { ChoiceOption } from "../../ui/choice.tsx";
import { Text } from "../../ui/text.tsx";
import { getPlanKey } from "./drafts.ts";
import { MonthlyAmount, QuoteTotals } from "./quote-figures.tsx";

/** `planQuote` is undefined until a price is entered. */
export function toPlanOption(t: TFunction, plan: ProductPlan, planQuote?: PlanQuote): ChoiceOption<string> {
  const { termMonths, monthlyRate, downPaymentRate } = plan;
  const option = {
    value: getPlanKey(plan),
    label: t("common.months", { count: termMonths }),
    description: t("applications.productForm.planRates", { monthlyRate, downPaymentRate }),
  };
  if (!planQuote) return option;
  if ("refusal" in planQuote) {
    return {
      ...option,
      isDisabled: true,
      details: <Text variant="caption">{describeRefusal(t, planQuote.refusal)}</Text>,
    };
  }
  return {
    ...option,
    trailing: <MonthlyAmount amount={planQuote.quote.monthlyPayment} />,
    details: <QuoteTotals quote={planQuote.quote} downPayment={planQuote.request.downPayment} />,
  };
}
