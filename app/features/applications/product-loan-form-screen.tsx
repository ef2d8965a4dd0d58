import { type PlanQuote, type ProductPlan, quotePlan } from "@lending/core/loan/product-plan.ts";
import { MAX_PRODUCT_FINANCED, MIN_FINANCED } from "@lending/core/loan/request.ts";
import { type Centavos, subtractAmounts, ZERO } from "@lending/core/money.ts";
import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useDraftForm } from "../../runtime/use-draft.ts";
import { Button } from "../../ui/button.tsx";
import { ChoiceField } from "../../ui/form/choice-field.tsx";
import { MoneyField, readAmount } from "../../ui/form/money-field.tsx";
import { useDeferredValues } from "../../ui/form/use-deferred-values.ts";
import type { ValidationResult } from "../../ui/form/use-field.ts";
import { ScreenBody } from "../../ui/screen-body.tsx";
import { Screen } from "../../ui/screen.tsx";
import { OfferGate } from "../products/offer-gate.tsx";
import { getPlanKey, PRODUCT_LOAN_DRAFT, type ProductLoanValues } from "./drafts.ts";
import { toPlanOption } from "./plan-option.tsx";

export function ProductLoanFormScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t("common.product.product")}>
      <OfferGate product="product">{(offer) => <ProductLoanForm plans={offer.plans} />}</OfferGate>
    </Screen>
  );
}

function ProductLoanForm({ plans }: { plans: ProductPlan[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useDraftForm(PRODUCT_LOAN_DRAFT);
  const { control, handleSubmit, trigger } = form;
  const { isSubmitted } = form.formState;
  const { priceText, downPaymentText, planKey } = useDeferredValues(form);
  const excess = getExcessPrice(priceText);

  // The fields are valid only in combination, and the form revalidates just the one that was edited.
  useEffect(() => {
    if (isSubmitted) void trigger();
  }, [isSubmitted, trigger, priceText, downPaymentText, planKey]);

  function quoteChosenPlan(values: ProductLoanValues): PlanQuote | undefined {
    const chosenPlan = plans.find((plan) => getPlanKey(plan) === values.planKey);
    return chosenPlan && quoteTypedAmounts(chosenPlan, values);
  }

  function validatePrice(_price: Centavos, values: ProductLoanValues): ValidationResult {
    const planQuote = quoteChosenPlan(values);
    return planQuote && "refusal" in planQuote ? planQuote.refusal : undefined;
  }

  const submitForm = handleSubmit((values) => {
    const planQuote = quoteChosenPlan(values);
    if (!planQuote || "refusal" in planQuote) return;
    const { request } = planQuote;
    if (values.store)
      navigation.navigate("ApplicationReview", { product: "product", request, store: values.store });
    else navigation.navigate("StoreSearch", { request });
  });

  return (
    <ScreenBody footer={<Button requiresConnection label={t("common.continue")} onPress={submitForm} />}>
      <MoneyField
        control={control}
        name="priceText"
        label={t("applications.productForm.price")}
        hint={t("applications.productForm.priceHint", {
          minimum: MIN_FINANCED,
          maximum: MAX_PRODUCT_FINANCED,
        })}
        validate={validatePrice}
        autoFocus={priceText === ""}
      />
      {excess !== undefined && (
        <MoneyField
          isOptional
          control={control}
          name="downPaymentText"
          label={t("applications.productForm.downPayment")}
          hint={t("applications.productForm.downPaymentHint", { excess })}
        />
      )}
      <ChoiceField
        control={control}
        name="planKey"
        label={t("applications.productForm.plan")}
        hint={readAmount(priceText) === undefined ? t("applications.productForm.planHint") : undefined}
        requiredMessage={t("applications.productForm.planRequired")}
        options={plans.map((plan) =>
          toPlanOption(t, plan, quoteTypedAmounts(plan, { priceText, downPaymentText })),
        )}
      />
    </ScreenBody>
  );
}

/** The part of the price that cannot be financed, if there is one. */
function getExcessPrice(priceText: string): Centavos | undefined {
  const price = readAmount(priceText) ?? ZERO;
  return price > MAX_PRODUCT_FINANCED ? subtractAmounts(price, MAX_PRODUCT_FINANCED) : undefined;
}

function quoteTypedAmounts(
  plan: ProductPlan,
  { priceText, downPaymentText }: Pick<ProductLoanValues, "priceText" | "downPaymentText">,
): PlanQuote | undefined {
  const price = readAmount(priceText);
  if (price === undefined) return undefined;
  const isDownPaymentShown = getExcessPrice(priceText) !== undefined;
  return quotePlan(plan, price, isDownPaymentShown ? readAmount(downPaymentText) : undefined);
}
