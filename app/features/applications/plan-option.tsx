import type { PlanQuote, ProductPlan } from "@lending/core/loan/product-plan.ts";
import type { LoanRequestRefusal } from "@lending/core/loan/request.ts";
import { subtractAmounts } from "@lending/core/money.ts";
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
      details: <Text variant="caption">{describePlanRefusal(t, planQuote.refusal)}</Text>,
    };
  }
  return {
    ...option,
    trailing: <MonthlyAmount amount={planQuote.quote.monthlyPayment} />,
    details: <QuoteTotals quote={planQuote.quote} downPayment={planQuote.request.downPayment} />,
  };
}

/** The usual reason repeats on most plans, so it is shorter here than as a field's error. */
function describePlanRefusal(t: TFunction, refusal: LoanRequestRefusal): string {
  if (refusal.code !== "financed_over_maximum") return describeRefusal(t, refusal);
  const { financed, maximum } = refusal;
  return t("applications.productForm.overLimit", { excess: subtractAmounts(financed, maximum), maximum });
}
